import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, AppState, BackHandler } from "react-native";

import type { SystemService } from "../services";

export const systemService: SystemService = {
  setTheme(theme) {
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  },

  setWindowColor(color) {
    setBackgroundColorAsync(color).catch(console.warn);
  },

  keepScreenAwake(tag) {
    // Both calls reject on Android once the activity is gone.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      deactivateKeepAwake(tag).catch(console.warn);
    };
  },

  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  addInactiveListener(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") listener();
    });
    return () => subscription.remove();
  },
};
