import { countSteps, type RoundingMode } from "./rounding";
import { convertFromMm, type LengthFormat } from "./units";

const DECIMAL_COUNTS = { mm: 1, in: 3 } as const;
const DENOMINATORS = { "1/16": 16, "1/32": 32 } as const;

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
  { units, inchFormat }: LengthFormat,
  mode: RoundingMode = "nearest",
): string {
  const value = convertFromMm(lengthMm, units);
  if (units === "in" && inchFormat !== "decimal") {
    const denominator = DENOMINATORS[inchFormat];
    return formatFraction(countSteps(value, denominator, mode), denominator);
  }
  const decimalCount = DECIMAL_COUNTS[units];
  const scale = 10 ** decimalCount;
  return (countSteps(value, scale, mode) / scale).toFixed(decimalCount);
}

export function formatLengthWithUnit(
  lengthMm: number,
  format: LengthFormat,
  mode: RoundingMode = "nearest",
): string {
  return `${formatLength(lengthMm, format, mode)} ${format.units}`;
}

/** The format of outer diameters and walls, which stay decimal: a 0.120 in wall is not 1/8 in. */
export function getTubeSizeFormat({ units }: LengthFormat): LengthFormat {
  return { units, inchFormat: "decimal" };
}
