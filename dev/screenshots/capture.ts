// Captures every scene on every device into screenshots/<device>-<theme>/<scene>.png.

import { test, type Page } from "@playwright/test";

import { FORM_SCENES } from "./formScenes";
import { LIBRARY_SCENES } from "./libraryScenes";
import { PROJECT_SCENES } from "./projectScenes";
import { openPreview, tapControls } from "../automation/preview";

/** Covers a sheet's animation and the autosave delay. */
const SETTLE_TIME_MS = 650;

interface Device {
  name: string;
  viewport: { width: number; height: number };
  insets: { top?: number; bottom?: number; left?: number; right?: number };
  themes: readonly ("light" | "dark")[];
  fontScale?: number;
}

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24 } };

const DEVICES: readonly Device[] = [
  {
    name: "phone",
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    themes: ["light", "dark"],
  },
  { name: "small", ...SMALL_PHONE, themes: ["light", "dark"] },
  { name: "large-text", ...SMALL_PHONE, themes: ["light"], fontScale: 1.3 },
  {
    name: "landscape",
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
    themes: ["dark"],
  },
  {
    name: "tablet",
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
    themes: ["light"],
  },
];

/** A browser has no system text size, so this scales each text except the icons. */
async function scaleTexts(page: Page, fontScale: number): Promise<void> {
  await page
    .locator("[dir=auto], [dir=auto] span, input, textarea")
    .evaluateAll((elements, scale) => {
      const styles = elements.map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
      for (const { element, fontFamily, fontSize, lineHeight } of styles) {
        if (!fontFamily.includes("Barlow")) continue;
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }, fontScale);
}

for (const { name: deviceName, viewport, insets, themes, fontScale } of DEVICES) {
  for (const colorScheme of themes) {
    const directoryName = `${deviceName}-${colorScheme}`;
    test.describe(directoryName, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: 2 });
      for (const [sceneName, scene] of Object.entries({
        ...LIBRARY_SCENES,
        ...PROJECT_SCENES,
        ...FORM_SCENES,
      })) {
        test(sceneName, async ({ page, context }) => {
          const devTools = await context.newCDPSession(page);
          await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
          if (fontScale) await page.addInitScript(`localStorage.fontScale = ${fontScale}`);
          await openPreview(page, scene, scene.path);
          for (const step of scene.steps ?? []) {
            await (typeof step === "function" ? step(page) : tapControls(page, step));
          }
          await page.getByRole("heading").first().waitFor();
          if (fontScale) await scaleTexts(page, fontScale);
          await page.waitForTimeout(SETTLE_TIME_MS);
          await page.screenshot({ path: `screenshots/${directoryName}/${sceneName}.png` });
        });
      }
    });
  }
}
