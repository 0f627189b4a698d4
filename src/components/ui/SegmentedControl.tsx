import type { ReactNode } from "react";
import { View } from "react-native";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";
import { createStyleHook } from "../theme/theme";
import { RADII, SPACING, TOUCH_TARGET } from "../theme/tokens";

const TRACK_PADDING = 3;

export interface SegmentedOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly SegmentedOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChecked = option.value === value;
        const color = isChecked ? "onPrimary" : "onSurfaceVariant";
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChecked}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChecked && styles.checkedOption]}
          >
            {option.icon && <AppIcon name={option.icon} size={18} color={color} />}
            <AppText
              variant="bodyStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: "row",
    minHeight: TOUCH_TARGET,
    padding: TRACK_PADDING,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field - TRACK_PADDING,
  },
  checkedOption: { backgroundColor: colors.primary },
  label: { fontSize: 15, flexShrink: 1 },
}));
