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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
