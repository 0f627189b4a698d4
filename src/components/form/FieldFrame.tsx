import { use, useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RevealFieldContext } from "./RevealFieldContext";
import { useColors } from "../theme/theme";
import { RADII, SPACING } from "../theme/tokens";
import { TYPOGRAPHY, useFontScale } from "../theme/typography";
import { AppText } from "../ui/AppText";

/** The input fills the whole frame, under the label, so that a tap anywhere focuses it. */
export const INPUT_STYLE = {
  paddingHorizontal: SPACING.md,
  paddingTop: 25,
  paddingBottom: 7,

  includeFontPadding: false,
} as const;

interface Props {
  label: string;
  isActive: boolean;
  hasError: boolean;
  isNarrow?: boolean;
  children: ReactNode;
}

/** The border and the label of a text or number field. */
export function FieldFrame({ label, isActive, hasError, isNarrow, children }: Props): ReactNode {
  const colors = useColors();
  const frameRef = useRef<View>(null);
  const revealField = use(RevealFieldContext);
  useEffect(() => {
    if (!isActive) return;
    revealField?.(frameRef.current);
    return () => revealField?.(null);
  }, [isActive, revealField]);

  // The label keeps its line above the input at a larger text size, and in a narrow field its size.
  const fontScale = useFontScale();
  const { fontSize, lineHeight } = TYPOGRAPHY.caption;
  const labelStyle = {
    top: INPUT_STYLE.paddingTop - 2 - lineHeight * fontScale,
    fontSize: isNarrow ? fontSize / fontScale : fontSize,
  };
  const isEmphasized = isActive || hasError;
  const emphasisColor = hasError ? "error" : "primary";
  const borderStyle = isEmphasized
    ? { borderWidth: 2, borderColor: colors[emphasisColor] }
    : { borderWidth: 1, borderColor: colors.outlineVariant };
  return (
    <View ref={frameRef} collapsable={false}>
      <View style={[StyleSheet.absoluteFill, styles.border, borderStyle]} />
      <AppText
        aria-hidden
        variant="caption"
        color={isEmphasized ? emphasisColor : "onSurfaceVariant"}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.label, labelStyle]}
      >
        {label}
      </AppText>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  border: { borderRadius: RADII.field },
  label: { position: "absolute", left: SPACING.md, right: 2 },
});
