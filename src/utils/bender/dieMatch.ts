import { LENGTH_TOLERANCE_MM } from "../geometry/tolerance";
import type { Bender } from "./schema";

const DIE_TOLERANCE_MM = 0.1;

/** Whether a bend can be made on the bender's die. Any other bend gets no correction. */
export function matchesDieRadius(bender: Bender, radiusMm: number): boolean {
  return Math.abs(radiusMm - bender.radiusMm) <= DIE_TOLERANCE_MM + LENGTH_TOLERANCE_MM;
}
