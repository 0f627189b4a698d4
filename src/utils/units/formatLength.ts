import { countSteps, type RoundingMode } from "./rounding";
import { convertFromMm, convertToMm, type LengthFormat } from "./units";

const STEPS_PER_MM = 10;
const STEPS_PER_INCH = { decimal: 1000, "1/16": 16, "1/32": 32 } as const;
const DECIMAL_COUNTS = { mm: 1, in: 3 } as const;

function getStepsPerUnit({ units, inchFormat }: LengthFormat): number {
  return units === "mm" ? STEPS_PER_MM : STEPS_PER_INCH[inchFormat];
}

export function isFractional({ units, inchFormat }: LengthFormat): boolean {
  return units === "in" && inchFormat !== "decimal";
}

/** Formats `stepCount / denominator` as a reduced mixed number. `denominator` is a power of two. */
function formatFraction(stepCount: number, denominator: number): string {
  if (stepCount < 0) return `-${formatFraction(-stepCount, denominator)}`;
  if (denominator === 1) return String(stepCount);
  if (stepCount % 2 === 0) return formatFraction(stepCount / 2, denominator / 2);
  const wholePart = Math.floor(stepCount / denominator);
  const fraction = `${stepCount % denominator}/${denominator}`;
  return wholePart === 0 ? fraction : `${wholePart} ${fraction}`;
}

/** Formats a length without its unit. The exact value is converted first and rounded once. */
export function formatLength(
  lengthMm: number,
  format: LengthFormat,
  mode: RoundingMode = "nearest",
): string {
  const stepsPerUnit = getStepsPerUnit(format);
  const stepCount = countSteps(convertFromMm(lengthMm, format.units), stepsPerUnit, mode);
  if (isFractional(format)) return formatFraction(stepCount, stepsPerUnit);
  return (stepCount / stepsPerUnit).toFixed(DECIMAL_COUNTS[format.units]);
}

export function formatLengthWithUnit(
  lengthMm: number,
  format: LengthFormat,
  mode: RoundingMode = "nearest",
): string {
  return `${formatLength(lengthMm, format, mode)} ${format.units}`;
}

/** The smallest length of at least `lengthMm` that `format` displays exactly. */
export function roundLengthUp(lengthMm: number, format: LengthFormat): number {
  const stepsPerUnit = getStepsPerUnit(format);
  const stepCount = countSteps(convertFromMm(lengthMm, format.units), stepsPerUnit, "up");
  return convertToMm(stepCount / stepsPerUnit, format.units);
}

/** The format of outer diameters and walls, which stay decimal: a 0.120 in wall is not 1/8 in. */
export function getTubeSizeFormat({ units }: LengthFormat): LengthFormat {
  return { units, inchFormat: "decimal" };
}
