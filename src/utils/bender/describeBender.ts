import { describeTube } from "../project/describeProject";
import { joinDetails } from "../text";
import type { Bender } from "./schema";
import { formatLengthWithUnit } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

/** Returns "Ø 42.4 mm · Radius 100.0 mm". */
export function describeDie({ outerDiameterMm, radiusMm }: Bender, format: LengthFormat): string {
  return joinDetails([
    describeTube({ outerDiameterMm, wallMm: null }, format),
    `Radius ${formatLengthWithUnit(radiusMm, format)}`,
  ]);
}
