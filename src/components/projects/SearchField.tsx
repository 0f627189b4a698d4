import type { ReactNode } from "react";
import { TextInput, View } from "react-native";

import { createStyleHook, useColors } from "../theme/theme";
import { RADII, SPACING, TOUCH_TARGET } from "../theme/tokens";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../theme/typography";
import { AppIcon } from "../ui/AppIcon";
import { IconAction } from "../ui/IconAction";

/** Each word becomes a condition of the query, and SQLite limits their number. */
const MAX_SEARCH_LENGTH = 200;

export function SearchField({
  text,
  onChangeText,
}: {
  text: string;
  onChangeText(text: string): void;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <AppIcon name="magnify" size={22} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label="Search projects"
        placeholder="Search name, material or notes"
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {text !== "" && (
        <IconAction
          icon="close"
          label="Clear search"
          color="onSurfaceVariant"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const { fontFamily, fontSize } = TYPOGRAPHY.body;

const useStyles = createStyleHook((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    paddingHorizontal: 10,
    fontFamily,
    fontSize,
    color: colors.onSurface,
  },
}));
