import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { loadBrowserServices } from "./browser/browserServices";
import { applyStoredFontScale } from "./browser/fontScale";
import { deviceServices } from "../src/api/device/deviceServices";
import type { Services } from "../src/api/services";
import { AppRoot } from "../src/components/AppRoot";

function startApp(services: Services): void {
  registerRootComponent(() => <AppRoot services={services} />);
}

if (Platform.OS === "web") {
  applyStoredFontScale();
  loadBrowserServices().then(startApp, console.error);
} else {
  startApp(deviceServices);
}
