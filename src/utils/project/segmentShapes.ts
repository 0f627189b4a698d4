import type { BendShape, Direction, LengthReference, SegmentShape, StraightShape } from "./schema";
import type { Part } from "../geometry/layout";

export function createStraight(lengthMm: number, lengthReference: LengthReference): StraightShape {
  return { type: "straight", lengthMm, lengthReference };
}

export function createBend(radiusMm: number, angleDeg: number, direction: Direction): BendShape {
  return { type: "bend", radiusMm, angleDeg, direction };
}

/** A part without allowances, for an illustration. */
export function createPart(segments: readonly SegmentShape[], outerDiameterMm: number): Part {
  return { segments, outerDiameterMm, startAllowanceMm: 0, endAllowanceMm: 0 };
}
