import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./dev/automation/chromium";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 60_000,
  use: {
    baseURL: "http://localhost:4173",
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
  },
  // A production build of the browser preview.
  webServer: {
    command: "npm run preview:build && npm run preview:serve",
    port: 4173,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
  projects: [
    { name: "browser", testDir: "test/browser" },
    { name: "screenshots", testDir: "dev/screenshots", testMatch: "capture.ts" },
    { name: "benchmarks", testDir: "dev/benchmarks", testMatch: "*.bench.ts", timeout: 600_000 },
  ],
});
