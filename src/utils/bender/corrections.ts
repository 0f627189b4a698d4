import type { Bender } from "./schema";
import { tanDeg } from "../geometry/angle";
import type { Bend } from "../project/schema";

/** How far the machine mark lies past the start of a bend, in the feed direction. */
export function computeMarkShiftMm(
  { markType, markOffsetMm }: Pick<Bender, "markType" | "markOffsetMm">,
  { radiusMm, angleDeg }: Pick<Bend, "radiusMm" | "angleDeg">,
): number {
  // The angle scale of a hand bender ends at 90°.
  const cornerShiftMm = markType === "apex" ? radiusMm * tanDeg(Math.min(angleDeg, 90) / 2) : 0;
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
