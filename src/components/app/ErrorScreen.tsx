import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { MessageScreen } from "./MessageScreen";
import { AppThemeProvider } from "../theme/AppThemeProvider";

/** Replaces the app after a rendering error, which may have happened behind the splash screen. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppThemeProvider themeSetting="system">
      <MessageScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        text="Your saved projects are safe."
        actionLabel="Try again"
        onAction={retry}
      />
    </AppThemeProvider>
  );
}
