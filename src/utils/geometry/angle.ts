export const RADIANS_PER_DEGREE = Math.PI / 180;

export function sinDeg(angleDeg: number): number {
  return Math.sin(angleDeg * RADIANS_PER_DEGREE);
}

export function cosDeg(angleDeg: number): number {
  return Math.cos(angleDeg * RADIANS_PER_DEGREE);
}

export function tanDeg(angleDeg: number): number {
  return Math.tan(angleDeg * RADIANS_PER_DEGREE);
}

/** The equal angle from 0° up to 360°. */
export function normalizeDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.floor(angleDeg / 360);
}
