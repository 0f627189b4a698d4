import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { MessageScreen } from "./MessageScreen";
import { AppStoresContext, openAppStores, useSettings } from "../../hooks/useAppStores";
import { useServices } from "../../hooks/useServices";
import { AppThemeProvider } from "../theme/AppThemeProvider";
import { FONT_ASSETS } from "../theme/typography";
import { OverlayHost } from "../ui/OverlayHost";

function ThemedApp({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <AppThemeProvider themeSetting={useSettings((settings) => settings.theme)}>
        <OverlayHost>{children}</OverlayHost>
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}

/** Opens the database and loads the fonts behind the splash screen, then provides both. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [stores, setStores] = useState(() => openAppStores(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (!stores) {
    return (
      <AppThemeProvider themeSetting="system">
        <MessageScreen
          icon="database-alert-outline"
          title="Your projects could not be opened"
          text="Nothing has been deleted. Free some storage, restart the phone or update Bendmark, then retry."
          actionLabel="Retry"
          onAction={() => setStores(openAppStores(services))}
        />
      </AppThemeProvider>
    );
  }
  return (
    <AppStoresContext value={stores}>
      <ThemedApp>{children}</ThemedApp>
    </AppStoresContext>
  );
}
