import { isFaceReference, type Bend, type LengthReference } from "../project/schema";
import { RADIANS_PER_DEGREE } from "./angle";

/** The distance along a straight from the tangent point of `bend` to the point measured to. */
export function computeSetbackMm(
  { radiusMm, angleDeg }: Pick<Bend, "radiusMm" | "angleDeg">,
  reference: LengthReference,
  halfDiameterMm: number,
): number {
  const halfAngleRad = (angleDeg * RADIANS_PER_DEGREE) / 2;
  if (reference === "apex") {
    // The legs of a 180° bend never intersect, so it is measured to the crown of its centerline.
    return angleDeg === 180 ? radiusMm : radiusMm * Math.tan(halfAngleRad);
  }
  if (!isFaceReference(reference)) return 0;

  const faceRadiusMm =
    reference === "outside" ? radiusMm + halfDiameterMm : Math.max(radiusMm - halfDiameterMm, 0);
  // From 90° on, a tape reaches the crown of the face instead of the intersection of the legs.
  return angleDeg >= 90 ? faceRadiusMm : faceRadiusMm * Math.tan(halfAngleRad);
}
