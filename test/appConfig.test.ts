import type { ExpoConfig } from "expo/config";

import easConfig from "../eas.json";

const INTERNET = "android.permission.INTERNET";

function loadAndroidConfig(variant: string | undefined): ExpoConfig["android"] {
  jest.replaceProperty(process, "env", { ...process.env, APP_VARIANT: variant });
  jest.resetModules();
  return jest.requireActual<{ default: ExpoConfig }>("../app.config").default.android;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each([undefined, "production", "development"])("with APP_VARIANT=%s", (variant) => {
  it("blocks the storage and overlay permissions", () => {
    expect(loadAndroidConfig(variant)?.blockedPermissions).toEqual(
      expect.arrayContaining([
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ]),
    );
  });

  it("turns off Android's cloud backup", () => {
    expect(loadAndroidConfig(variant)?.allowBackup).toBe(false);
  });
});

describe("the INTERNET permission", () => {
  it.each([undefined, "preview", "production"])("is blocked with APP_VARIANT=%s", (variant) => {
    expect(loadAndroidConfig(variant)?.blockedPermissions).toContain(INTERNET);
  });

  it("stays in the development variant, which loads from Metro", () => {
    expect(loadAndroidConfig("development")?.blockedPermissions).not.toContain(INTERNET);
  });

  it.each(["preview", "production"] as const)(
    "is not restored by the %s build profile",
    (profile) => {
      expect(easConfig.build[profile]).not.toHaveProperty("env.APP_VARIANT", "development");
    },
  );
});
