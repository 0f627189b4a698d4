import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard, Platform, StyleSheet, TextInput, View } from "react-native";

import { FieldFrame, INPUT_STYLE } from "./FieldFrame";
import type { NumberFieldController } from "../../hooks/numberField";
import { clamp } from "../../utils/clamp";
import { useColors } from "../theme/theme";
import { createNumberStyle, MAX_FONT_SCALE, useFontScale } from "../theme/typography";
import { AppText } from "../ui/AppText";

const NO_BREAK_SPACE = "\u00a0";
const FONT = createNumberStyle(22);
/** Font size times character count that fits a narrow field beside its unit. */
const NARROW_TEXT_CAPACITY = 112;
const MIN_FONT_SIZE = 13;

interface Props {
  field: NumberFieldController;
  isNarrow: boolean;
}

/** A real input, for paste, hardware keyboards and screen readers, that opens no soft keyboard. */
export function NumberField({ field, isNarrow }: Props): ReactNode {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const { label, unit, text, isSelected, isActive, error } = field;
  const narrowFontSize =
    clamp(NARROW_TEXT_CAPACITY / text.length, MIN_FONT_SIZE, FONT.fontSize) / useFontScale();
  const fontSize = isNarrow ? narrowFontSize : FONT.fontSize;

  useEffect(() => {
    if (!isActive) return;
    const input = inputRef.current;
    // Android leaves the keyboard of a text field open when the focus moves here.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    return () => input?.blur();
  }, [isActive]);

  // After every render, since an invalid value stays active although another field took the focus.
  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  });

  return (
    <FieldFrame label={label} isActive={isActive} hasError={error !== null} isNarrow={isNarrow}>
      {/* An invisible copy of the text gives the field its height and puts the unit after it. */}
      <View aria-hidden style={styles.unitRow}>
        <AppText numberOfLines={1} style={[styles.textCopy, { fontSize }]}>
          {text || NO_BREAK_SPACE}
        </AppText>
        <AppText variant={unit === "°" ? "input" : "secondary"} color="onSurfaceVariant">
          {unit}
        </AppText>
      </View>
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? unit}
        value={text}
        selection={isActive ? { start: isSelected ? 0 : text.length, end: text.length } : undefined}
        onChangeText={field.changeText}
        onFocus={isActive ? undefined : field.activate}
        onPress={field.activate}
        onSubmitEditing={field.submit}
        submitBehavior="submit"
        showSoftInputOnFocus={false}
        autoCorrect={false}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        cursorColor={colors.primary}
        // iOS derives the caret and a translucent highlight from this; Android paints it opaque.
        selectionColor={Platform.OS === "ios" ? colors.primary : colors.primaryContainer}
        style={[StyleSheet.absoluteFill, styles.input, { fontSize, color: colors.onSurface }]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  unitRow: {
    ...INPUT_STYLE,
    flexDirection: "row",
    alignItems: "baseline",
    gap: 4,
    overflow: "hidden",
  },
  textCopy: { ...FONT, opacity: 0, flexShrink: 0 },
  input: {
    ...INPUT_STYLE,
    fontFamily: FONT.fontFamily,
    fontVariant: FONT.fontVariant,
    width: "100%",
    paddingRight: 2,
  },
});
