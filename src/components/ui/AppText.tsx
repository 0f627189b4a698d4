import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/theme";
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from "../theme/typography";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = "body",
  color = "onSurface",
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  // With a fixed line height, iOS can find that no size fits and shrink the text to 4 pt.
  const fittingStyle = textProps.adjustsFontSizeToFit && { lineHeight: undefined };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style, fittingStyle]}
      {...textProps}
    />
  );
}
