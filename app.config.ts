import type { ExpoConfig } from "expo/config";

const CANVAS_COLOR = "#14285E";
const DARK_CANVAS_COLOR = "#0F1E47";

const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = isDevelopment ? "app.bendmark.dev" : "app.bendmark";

const config: ExpoConfig = {
  name: isDevelopment ? "Bendmark Dev" : "Bendmark",
  slug: "bendmark",
  version: "1.0.0",
  scheme: "bendmark",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: CANVAS_COLOR,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      // A development build loads its JavaScript from Metro over the network.
      ...(isDevelopment ? [] : ["android.permission.INTERNET"]),
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/adaptive-icon.png",
        imageWidth: 240,
        backgroundColor: CANVAS_COLOR,
        dark: { image: "./assets/adaptive-icon.png", backgroundColor: DARK_CANVAS_COLOR },
      },
    ],
  ],
};

export default config;
