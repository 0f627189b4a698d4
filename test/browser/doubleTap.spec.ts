import { expect, test } from "@playwright/test";

import { openPreview, tapControls } from "../../dev/automation/preview";
import { HANDRAIL } from "../../dev/sampleLibrary";

// The sheet is then under the finger at once.
test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Taps one point twice. The page's clock stands still, so the interval is short on any machine. */
async function doubleTap(page, name) {
  const button = page.getByRole("button", { name, exact: true });
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.evaluate(
    "{ const timeMs = performance.now() + 1000; performance.now = () => timeMs; 0 }",
  );
  await page.touchscreen.tap(x + width / 2 - 20, y + height / 2);
  await page.waitForTimeout(300);
  await page.touchscreen.tap(x + width / 2 - 20, y + height / 2);
}

test("a double tap on a row types nothing on the keypad that opens", async ({ page }) => {
  await openPreview(page, { projects: [HANDRAIL] }, "/projects/handrail");

  await doubleTap(page, /^Segment 4,/);

  await expect(page.getByRole("textbox", { name: "Angle from straight" })).toHaveValue("45");
});

test("a double tap on a key types it twice", async ({ page }) => {
  await openPreview(page, { projects: [HANDRAIL] }, "/projects/handrail");
  await tapControls(page, /^Segment 1,/);

  await doubleTap(page, "5");

  await expect(page.getByRole("textbox", { name: "Length" })).toHaveValue("55");
});

test("a double tap on Next skips no step", async ({ page }) => {
  await openPreview(page, { projects: [HANDRAIL] }, "/projects/handrail/steps");

  await doubleTap(page, "Next: mark");

  await expect(page.getByText("Step 2 of 6")).toBeVisible();
});
