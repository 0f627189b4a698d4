import { expect, test } from "@playwright/test";

import { getFingerPair, moveTwoFingers } from "../../dev/automation/gestures";
import { openPreview } from "../../dev/automation/preview";
import { createSampleProject, createSpiralSegments } from "../../dev/sampleLibrary";
import { getCanvasPalette, LIGHT_COLORS } from "../../src/components/theme/colors";
import { getDistance } from "../../src/utils/geometry/point";
import { buildElbowProject } from "../builders/project";

/** The middle of the elbow's arc: (200 + 157.08 / 2) / 657.08 of its centerline. */
const ARC_FRACTION = 0.4239;

async function openEditor(page, project = buildElbowProject()) {
  await openPreview(page, { projects: [project] }, `/projects/${project.id}`);
  await getTube(page).waitFor();
}

function getTube(page) {
  const { tube, plainTube } = getCanvasPalette(LIGHT_COLORS);
  return page
    .getByRole("img", { name: /^Schematic/ })
    .locator(`path[stroke="${tube}"], path[stroke="${plainTube}"]`);
}

function getTubeLength(page) {
  return getTube(page).evaluate((path) => path.getTotalLength());
}

function getTubePoint(page, fraction) {
  return getTube(page).evaluate((path, lengthFraction) => {
    const { x, y } = path
      .getPointAtLength(path.getTotalLength() * lengthFraction)
      .matrixTransform(path.getScreenCTM());
    return { x, y };
  }, fraction);
}

function getRow(page, segmentNumber) {
  return page.getByRole("button", { name: new RegExp(`^Segment ${segmentNumber},`) });
}

/** Spreads two fingers from 100 to 250 px apart. The first 50 px or so only activate the pinch. */
async function spreadFingers(page, center) {
  const fittedLength = await getTubeLength(page);
  await moveTwoFingers(
    page,
    Array.from({ length: 76 }, (_, index) => getFingerPair(center, 100 + 2 * index)),
  );
  await expect.poll(() => getTubeLength(page)).toBeGreaterThan(1.2 * fittedLength);
}

test("a pinch enlarges the part", async ({ page }) => {
  await openEditor(page);
  const fittedLength = await getTubeLength(page);

  await spreadFingers(page, await getTubePoint(page, ARC_FRACTION));

  await expect.poll(() => getTubeLength(page)).toBeGreaterThan(1.5 * fittedLength);
  expect(await getTubeLength(page)).toBeLessThan(2.55 * fittedLength);
});

test("a pinch keeps the point between the fingers stationary", async ({ page }) => {
  await openEditor(page);
  const focus = await getTubePoint(page, ARC_FRACTION);

  await spreadFingers(page, focus);

  expect(getDistance(await getTubePoint(page, ARC_FRACTION), focus)).toBeLessThan(6);
});

test("a label has its original size after a pinch", async ({ page }) => {
  await openEditor(page);
  const label = page.locator("svg text", { hasText: /^2$/ });
  const getHeight = async () => (await label.boundingBox()).height;
  const expectedHeight = await getHeight();

  await spreadFingers(page, await getTubePoint(page, ARC_FRACTION));

  await expect.poll(getHeight).toBeCloseTo(expectedHeight, 1);
});

test("a pinch selects nothing", async ({ page }) => {
  await openEditor(page);

  await spreadFingers(page, await getTubePoint(page, ARC_FRACTION));

  await expect(getRow(page, 2)).toHaveAttribute("aria-selected", "false");
});

test("a two-finger drag pans the part", async ({ page }) => {
  await openEditor(page);
  const start = await getTubePoint(page, ARC_FRACTION);

  await moveTwoFingers(
    page,
    Array.from({ length: 21 }, (_, index) =>
      getFingerPair({ x: start.x - 4 * index, y: start.y }, 100),
    ),
  );

  const getShift = async () => start.x - (await getTubePoint(page, ARC_FRACTION)).x;
  await expect.poll(getShift).toBeGreaterThan(55);
  expect(await getShift()).toBeLessThan(85);
});

test("a double tap fits the part again", async ({ page }) => {
  await openEditor(page);
  const fittedLength = await getTubeLength(page);
  await spreadFingers(page, await getTubePoint(page, ARC_FRACTION));

  await page.touchscreen.tap(360, 80);
  await page.touchscreen.tap(360, 80);

  await expect.poll(() => getTubeLength(page)).toBeCloseTo(fittedLength, 1);
});

test("a tap near the arc selects the bend", async ({ page }) => {
  await openEditor(page);
  const { x, y } = await getTubePoint(page, ARC_FRACTION);

  await page.touchscreen.tap(x + 14, y + 14);

  await expect(getRow(page, 2)).toHaveAttribute("aria-selected", "true");
});

test("a tap selects the segment where the zoomed part shows it", async ({ page }) => {
  await openEditor(page);
  await spreadFingers(page, await getTubePoint(page, ARC_FRACTION));
  const { x, y } = await getTubePoint(page, 0.15);

  await page.touchscreen.tap(x, y);

  await expect(getRow(page, 1)).toHaveAttribute("aria-selected", "true");
});

test("a tap on a far segment scrolls to its row", async ({ page }) => {
  await openEditor(
    page,
    createSampleProject("coil", 0, { name: "Coil", segments: createSpiralSegments(199) }),
  );
  const { x, y } = await getTubePoint(page, 0.99);

  await page.touchscreen.tap(x, y - 5);

  await expect(getRow(page, 199)).toBeInViewport({ timeout: 15_000 });
});
