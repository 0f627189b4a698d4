import { StyleSheet } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from "react-native-paper";

import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";
import { TYPOGRAPHY } from "./typography";

type AppTheme = MD3Theme & { colors: Colors };

/** Sets every Paper color, so that none of its default purple shows. */
function createTheme(baseTheme: MD3Theme, colors: Colors, inverseColors: Colors): AppTheme {
  const { surface, onSurface, onSurfaceVariant, primary, onPrimary, primaryContainer } = colors;
  return {
    ...baseTheme,
    // The font files carry the weight; Android falls back to a system font for any other.
    fonts: configureFonts({
      config: { fontFamily: TYPOGRAPHY.body.fontFamily, fontWeight: "normal", letterSpacing: 0 },
    }),
    colors: {
      ...colors,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: colors.selection,
      onTertiary: colors.onSelection,
      tertiaryContainer: colors.selectionContainer,
      onTertiaryContainer: onSurface,
      onBackground: onSurface,
      onError: surface,
      onErrorContainer: colors.error,
      outline: onSurfaceVariant,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: onSurfaceVariant,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: inverseColors.primary,
      backdrop: colors.scrim,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS);

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
