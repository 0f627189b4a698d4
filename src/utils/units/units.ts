export const MM_PER_INCH = 25.4;

export const UNITS = ["mm", "in"] as const;
export type Units = (typeof UNITS)[number];

/** Completes "in …". */
export const UNIT_NAMES: Record<Units, string> = { mm: "mm", in: "inches" };

export const INCH_FORMATS = ["decimal", "1/16", "1/32"] as const;
export type InchFormat = (typeof INCH_FORMATS)[number];

/** How lengths are displayed. `inchFormat` has no effect in millimeters. */
export interface LengthFormat {
  units: Units;
  inchFormat: InchFormat;
}

export function convertToMm(value: number, units: Units): number {
  return units === "in" ? value * MM_PER_INCH : value;
}

export function convertFromMm(lengthMm: number, units: Units): number {
  return units === "in" ? lengthMm / MM_PER_INCH : lengthMm;
}
