import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";
import { createStyleHook } from "../theme/theme";
import { SPACING, TOUCH_TARGET } from "../theme/tokens";

const HEIGHT = 36;
/** Extends a chip to a full touch target. A row of chips leaves this much room above and below. */
export const CHIP_HIT_SLOP = (TOUCH_TARGET - HEIGHT) / 2;

interface Props {
  label: string;
  isSelected?: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,

  isSelected,
  leadingIcon,
  trailingIcon,
  onPress,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "primary" : "onSurface";
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP, left: 2, right: 2 }}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {leadingIcon && <AppIcon name={leadingIcon} size={16} color={color} />}
      <AppText variant="secondaryStrong" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <AppIcon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    height: HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
}));
