import { tanDeg } from "./angle";
import { isFaceReference, type Bend, type LengthReference } from "../project/schema";

/** The radius of the line that `reference` measures along: the centerline or a face of the tube. */
export function getMeasuredRadiusMm(
  radiusMm: number,
  reference: LengthReference,
  halfDiameterMm: number,
): number {
  if (reference === "outside") return radiusMm + halfDiameterMm;
  if (reference === "inside") return Math.max(radiusMm - halfDiameterMm, 0);
  return radiusMm;
}

/**
 * Whether the tape stops at the crown of a bend instead of at the intersection of its legs. A
 * face has a crown from 90° on; the legs of a 180° bend never intersect.
 */
export function isMeasuredToCrown(angleDeg: number, reference: LengthReference): boolean {
  return isFaceReference(reference) ? angleDeg >= 90 : reference === "apex" && angleDeg === 180;
}

/** The distance along a straight from the tangent point of `bend` to the point measured to. */
export function computeSetbackMm(
  { radiusMm, angleDeg }: Pick<Bend, "radiusMm" | "angleDeg">,
  reference: LengthReference,
  halfDiameterMm: number,
): number {
  if (reference !== "apex" && !isFaceReference(reference)) return 0;
  const measuredRadiusMm = getMeasuredRadiusMm(radiusMm, reference, halfDiameterMm);
  if (isMeasuredToCrown(angleDeg, reference)) return measuredRadiusMm;
  return measuredRadiusMm * tanDeg(angleDeg / 2);
}
