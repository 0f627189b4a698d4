import type { BendPlan } from "./bendPlan";
import type { BendLayout, Part, SegmentLayout } from "../geometry/layout";
import { createBend, createStraight } from "../project/segmentShapes";

/**
 * The tube after the first `bentCount` steps, with the other bends still straight. Its segments
 * keep their indexes, and the bent ones keep their orientation in the finished part.
 */
export function createPartialPart({ project, layout, steps }: BendPlan, bentCount: number): Part {
  const bentIndexes = new Set(steps.slice(0, bentCount).map((step) => step.bendIndex));
  const isBent = (segment: SegmentLayout): segment is BendLayout =>
    segment.type === "bend" && bentIndexes.has(segment.bendIndex);
  return {
    ...project,
    viewRotationDeg: layout.segments.find(isBent)?.startHeadingDeg ?? 0,
    segments: layout.segments.map((segment) =>
      isBent(segment)
        ? createBend(segment.radiusMm, segment.angleDeg, segment.direction)
        : createStraight(segment.endPosMm - segment.startPosMm, "tangent"),
    ),
  };
}
