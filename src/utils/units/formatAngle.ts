import { formatDecimal } from "./rounding";

export const ANGLE_DECIMAL_COUNT = 2;

/** Formats an angle with its degree sign: "22.5°". */
export function formatAngle(angleDeg: number): string {
  return `${formatDecimal(angleDeg, ANGLE_DECIMAL_COUNT)}°`;
}
