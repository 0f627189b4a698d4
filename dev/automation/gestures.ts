import { setTimeout } from "node:timers/promises";

import type { Page } from "@playwright/test";

import type { Point } from "../../src/utils/geometry/point";

/** A touch screen samples at about 120 Hz. */
const TOUCH_INTERVAL_MS = 8;

type FingerPair = readonly [Point, Point];

/** Touches with two fingers at the first pair of points, moves through the others and lifts. */
export async function moveTwoFingers(page: Page, positions: readonly FingerPair[]): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  // As from a real screen, the events arrive at a fixed rate however slow the page is.
  const dispatches: Promise<unknown>[] = [];
  for (const [index, fingers] of positions.entries()) {
    const touchPoints = fingers.map((point, id) => ({ ...point, id }));
    dispatches.push(
      devTools.send("Input.dispatchTouchEvent", {
        type: index === 0 ? "touchStart" : "touchMove",
        touchPoints,
      }),
    );
    await setTimeout(TOUCH_INTERVAL_MS);
  }
  await Promise.all(dispatches);
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Two fingers `spread` apart, level with `center`. */
export function getFingerPair({ x, y }: Point, spread: number): FingerPair {
  return [
    { x: x - spread / 2, y },
    { x: x + spread / 2, y },
  ];
}
