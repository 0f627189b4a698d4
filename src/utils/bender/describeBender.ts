import { describeTube } from "../project/describeProject";
import { joinDetails } from "../text";
import type { Bender } from "./schema";
import { formatLength, formatLengthWithUnit, getTubeSizeFormat } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

/** A radius between two tape marks stays decimal: the nearest fraction would not match the die. */
export function formatDieRadius({ radiusMm }: Bender, format: LengthFormat): string {
  const isExact = formatLength(radiusMm, format, "down") === formatLength(radiusMm, format, "up");
  return formatLengthWithUnit(radiusMm, isExact ? format : getTubeSizeFormat(format));
}

/** Returns "Ø 42.4 mm · Radius 100.0 mm". */
export function describeDie(bender: Bender, format: LengthFormat): string {
  return joinDetails([
    describeTube({ ...bender, wallMm: null }, format),
    `Radius ${formatDieRadius(bender, format)}`,
  ]);
}
