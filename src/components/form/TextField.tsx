import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { FieldFrame, INPUT_STYLE } from "./FieldFrame";
import { truncateText } from "../../utils/text";
import { useColors } from "../theme/theme";
import { SPACING } from "../theme/tokens";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../theme/typography";
import { InlineMessage } from "../ui/InlineMessage";

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  maxLength: number;
  error?: string | null;
  onFocus?(): void;
}

export function TextField({
  label,
  error = null,
  maxLength,
  onChangeText,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline } = inputProps;

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={styles.container}>
      <FieldFrame label={label} isActive={isFocused} hasError={error !== null}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}

          // The native `maxLength` counts UTF-16 units, where the schema counts code points.
          onChangeText={(text) => onChangeText?.(truncateText(text, maxLength))}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            multiline && styles.multiline,
            value === "" && styles.placeholder,
            { color: colors.onSurface },
          ]}
          {...inputProps}
        />
      </FieldFrame>
      {error !== null && <InlineMessage tone="error" text={error} />}
      {isFocused && Array.from(value).length >= maxLength && (
        <InlineMessage tone="info" text={`The limit is ${maxLength} characters.`} />
      )}
    </View>
  );
}

const { fontFamily, fontSize } = TYPOGRAPHY.input;

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  input: { ...INPUT_STYLE, fontFamily, fontSize, minHeight: 58 },
  placeholder: { fontFamily: TYPOGRAPHY.body.fontFamily },
  // Scrolled text would run through the label if the input reached under it.
  multiline: {
    marginTop: INPUT_STYLE.paddingTop,
    marginBottom: SPACING.sm,
    paddingTop: 2,
    paddingBottom: 0,
    minHeight: 46,
    maxHeight: 140,
    textAlignVertical: "top",
  },
});
