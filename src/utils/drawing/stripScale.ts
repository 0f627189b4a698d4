import { clamp } from "../clamp";
import type { BendStep } from "../marks/bendSteps";
import type { MarkOrigin } from "../project/schema";

/** Blank space at each end of the strip, in dp. */
const STRIP_MARGIN = 16;
const MIN_BEND_SPACING = 32;
const MAX_STRIP_WIDTH = 20_000;
const MAX_DP_PER_MM = 50;

/** The part of the strip that one drawing covers. A strip wider than the screen takes several. */
export interface StripWindow {
  stripWidth: number;
  windowLeft: number;
  windowWidth: number;
}

export interface StripScale extends StripWindow {
  /** The tape readings at the two ends of the blank. */
  minTapeMm: number;
  maxTapeMm: number;
  dpPerMm: number;
}

export function createStripScale(
  blankMm: number,
  origin: MarkOrigin,
  stripWindow: StripWindow,
): StripScale {
  const minTapeMm = origin === "middle" ? -blankMm / 2 : 0;
  const blankWidth = Math.max(stripWindow.stripWidth - 2 * STRIP_MARGIN, 1);
  return {
    ...stripWindow,
    minTapeMm,
    maxTapeMm: minTapeMm + blankMm,
    dpPerMm: Math.min(blankWidth / blankMm, MAX_DP_PER_MM),
  };
}

/** Converts a tape reading to an x coordinate in the window. */
export function convertToStripX(
  tapeMm: number,
  { minTapeMm, dpPerMm, windowLeft }: StripScale,
): number {
  return STRIP_MARGIN + (tapeMm - minTapeMm) * dpPerMm - windowLeft;
}

/** The width at which no two bend labels collide, and at least `screenWidth`. */
export function computeStripWidth(
  steps: readonly BendStep[],
  blankMm: number,
  screenWidth: number,
): number {
  const centers = steps.map((step) => step.centerMm).sort((first, second) => first - second);
  const gaps = centers.map((centerMm, index) => (centers[index + 1] ?? Infinity) - centerMm);
  const minGapMm = Math.max(Math.min(...gaps), Number.MIN_VALUE);
  return clamp(
    (blankMm / minGapMm) * MIN_BEND_SPACING + 2 * STRIP_MARGIN,
    screenWidth,
    MAX_STRIP_WIDTH,
  );
}

/** Divides the strip into adjacent windows of at most `maxWindowWidth`. */
export function splitStrip(stripWidth: number, maxWindowWidth: number): StripWindow[] {
  return Array.from({ length: Math.ceil(stripWidth / maxWindowWidth) }, (_, index) => {
    const windowLeft = index * maxWindowWidth;
    return {
      stripWidth,
      windowLeft,
      windowWidth: Math.min(maxWindowWidth, stripWidth - windowLeft),
    };
  });
}
