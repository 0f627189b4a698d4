import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Button } from "react-native-paper";

import { AppIcon, type IconName } from "./AppIcon";
import { ignoreDoubleTap } from "./ignoreDoubleTap";
import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/theme";
import { RADII, SPACING, TOUCH_TARGET } from "../theme/tokens";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../theme/typography";

export type ButtonTone = "primary" | "tonal" | "selection" | "danger" | "text";

const TONES: Record<ButtonTone, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "primaryContainer", foreground: "primary" },
  selection: { background: "selection", foreground: "onSelection" },
  danger: { background: "errorContainer", foreground: "error" },
  text: { foreground: "primary" },
};

const SIZES = {
  small: { minHeight: TOUCH_TARGET, font: TYPOGRAPHY.secondaryStrong },
  regular: { minHeight: 52, font: TYPOGRAPHY.bodyStrong },
  large: { minHeight: 68, font: TYPOGRAPHY.heading },
};

interface Props {
  label: string;
  /** Spoken instead of `label`. */
  accessibilityLabel?: string;
  onPress(): void;
  tone?: ButtonTone;
  size?: keyof typeof SIZES;
  /** Before the label, except for the forward arrow. */
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Takes a share of the spare width of a row. */
  fillsRow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  accessibilityLabel = label,
  onPress,
  tone = "primary",
  size = "regular",
  icon,
  isBusy,
  isDisabled,
  fillsRow,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  const { minHeight, font } = SIZES[size];
  return (
    <Button
      compact
      mode={background ? "contained" : "text"}
      accessibilityLabel={accessibilityLabel}
      buttonColor={background && colors[background]}
      textColor={colors[foreground]}
      icon={
        icon &&
        (() => (
          <AppIcon name={icon} size={20} color={isDisabled ? "onSurfaceVariant" : foreground} />
        ))
      }
      loading={isBusy}
      disabled={isDisabled}
      onPress={ignoreDoubleTap(onPress)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.button, fillsRow && styles.filling, style]}
      contentStyle={[
        { minHeight },
        !fillsRow && styles.padded,
        icon === "arrow-right" && styles.reversed,
      ]}
      labelStyle={font}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.button },
  filling: { flexGrow: 1, flexShrink: 1 },
  padded: { paddingHorizontal: SPACING.sm },
  reversed: { flexDirection: "row-reverse" },
});
