import { DefaultTheme, ThemeProvider, type Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { DARK_THEME, LIGHT_THEME } from "./theme";
import { useServices } from "../../hooks/useServices";
import type { Settings } from "../../utils/settings/schema";

interface Props {
  themeSetting: Settings["theme"];
  children: ReactNode;
}

/** Applies the theme to Paper, the navigators, the status bar and the native window. */
export function AppThemeProvider({ themeSetting, children }: Props): ReactNode {
  const { system } = useServices();
  const systemScheme = useColorScheme();
  const theme =
    (themeSetting === "system" ? systemScheme : themeSetting) === "dark" ? DARK_THEME : LIGHT_THEME;

  useLayoutEffect(() => system.setTheme(themeSetting), [system, themeSetting]);
  useLayoutEffect(() => system.setWindowColor(theme.colors.background), [system, theme]);

  const navigationTheme = useMemo((): Theme => {
    const { primary, background, surface, onSurface, outlineVariant, error } = theme.colors;
    return {
      ...DefaultTheme,
      dark: theme.dark,
      colors: {
        primary,
        background,
        card: surface,
        text: onSurface,
        border: outlineVariant,
        notification: error,
      },
    };
  }, [theme]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </ThemeProvider>
  );
}
