/** "down" and "up" keep a displayed limit inside the accepted range. */
export type RoundingMode = "nearest" | "down" | "up";

/** Absorbs floating-point error, in steps: 0.75 × 25.4 is 19.049999999999997, not 19.05. */
const STEP_TOLERANCE = 1e-6;

/** Returns `value` as a whole number of steps of size `1 / stepsPerUnit`. Ties round up. */
export function countSteps(value: number, stepsPerUnit: number, mode: RoundingMode): number {
  const stepCount = value * stepsPerUnit;
  switch (mode) {
    case "nearest":
      return Math.floor(stepCount + 0.5 + STEP_TOLERANCE);
    case "down":
      return Math.floor(stepCount + STEP_TOLERANCE);
    case "up":
      return Math.ceil(stepCount - STEP_TOLERANCE);
  }
}

/** Formats `value` with at most `maxDecimalCount` decimals and no trailing zeros. */
export function formatDecimal(value: number, maxDecimalCount: number): string {
  const scale = 10 ** maxDecimalCount;
  return String(countSteps(value, scale, "nearest") / scale);
}
