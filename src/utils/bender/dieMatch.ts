import type { Bender } from "./schema";
import { LENGTH_TOLERANCE_MM } from "../geometry/tolerance";

const DIE_TOLERANCE_MM = 0.1 + LENGTH_TOLERANCE_MM;

/** Whether a bend can be made on the bender's die. Any other bend gets no correction. */
export function matchesDieRadius(bender: Bender, radiusMm: number): boolean {
  return Math.abs(radiusMm - bender.radiusMm) <= DIE_TOLERANCE_MM;
}

export function matchesDieDiameter(bender: Bender, outerDiameterMm: number): boolean {
  return Math.abs(outerDiameterMm - bender.outerDiameterMm) <= DIE_TOLERANCE_MM;
}

/** The bender whose corrections apply to a bend of `radiusMm`, or null. */
export function getApplicableBender(
  bender: Bender | null | undefined,
  radiusMm: number,
): Bender | null {
  return bender && matchesDieRadius(bender, radiusMm) ? bender : null;
}
