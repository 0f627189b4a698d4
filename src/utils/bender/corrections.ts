import type { Bender } from "./schema";
import { tanDeg } from "../geometry/angle";
import type { Bend } from "../project/schema";

/** Where a bend starts relative to its mark: the sign of the mark offset. */
export type BendStart = "before" | "after";

export function getBendStart(markOffsetMm: number): BendStart {
  return markOffsetMm < 0 ? "before" : "after";
}

/** The graduation that a hand bender's mark is lined up with. Its scale ends at 90°. */
export function getGraduationDeg(angleDeg: number): number {
  return Math.min(angleDeg, 90);
}

/** How much less tube than its centerline arc a 90° bend consumes. */
export function computeRightAngleStretchMm({
  arcLengthFactor,
  radiusMm,
}: Pick<Bender, "arcLengthFactor" | "radiusMm">): number {
  return ((1 - arcLengthFactor) * radiusMm * Math.PI) / 2;
}

/** How far the machine mark lies past the start of a bend, in the feed direction. */
export function computeMarkShiftMm(
  { markType, markOffsetMm }: Pick<Bender, "markType" | "markOffsetMm">,
  { radiusMm, angleDeg }: Pick<Bend, "radiusMm" | "angleDeg">,
): number {
  const cornerShiftMm = markType === "apex" ? radiusMm * tanDeg(getGraduationDeg(angleDeg) / 2) : 0;
  return cornerShiftMm - markOffsetMm;
}

/** The angle to bend to, so that the tube springs back to `angleDeg`. */
export function computeBendToDeg(
  { springbackRatio, springbackOffsetDeg }: Pick<Bender, "springbackRatio" | "springbackOffsetDeg">,
  angleDeg: number,
): number {
  return angleDeg * (1 + springbackRatio) + springbackOffsetDeg;
}

/** Names the corrections that `bender` applies, in the user's words. */
export function listCorrections(bender: Bender): string[] {
  const corrections = {
    "corner marks": bender.markType === "apex",
    "mark offset": bender.markOffsetMm !== 0,
    stretch: bender.arcLengthFactor !== 1,
    springback: bender.springbackRatio !== 0 || bender.springbackOffsetDeg !== 0,
  };
  return Object.entries(corrections).flatMap(([name, isApplied]) => (isApplied ? [name] : []));
}
