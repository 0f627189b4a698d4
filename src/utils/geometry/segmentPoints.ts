import type { BendLayout, SegmentLayout } from "./layout";
import { getMidpoint, movePoint, type Point } from "./point";
import type { Direction } from "../project/schema";

/** The sign of a bend's change of heading: Left turns counterclockwise. */
export const TURN_SIGNS: Record<Direction, number> = { L: 1, R: -1 };

/** The point of the centerline of `bend` at which the tube runs along `headingDeg`. */
function getArcPoint(bend: BendLayout, headingDeg: number): Point {
  return movePoint(bend.center, headingDeg - 90 * TURN_SIGNS[bend.direction], bend.radiusMm);
}

export function getMiddleHeadingDeg(segment: SegmentLayout): number {
  return (segment.startHeadingDeg + segment.endHeadingDeg) / 2;
}

export function getMiddlePoint(segment: SegmentLayout): Point {
  return segment.type === "bend"
    ? getArcPoint(segment, getMiddleHeadingDeg(segment))
    : getMidpoint(segment.startPoint, segment.endPoint);
}

export function getSegment(segments: readonly SegmentLayout[], index: number): SegmentLayout {
  const segment = segments[index];
  if (!segment) throw new RangeError(`index ${index} is outside ${segments.length} segments`);
  return segment;
}

/** The heading from the middle of a segment to the outside of its own bend or an adjacent one. */
export function getOutwardHeadingDeg(segments: readonly SegmentLayout[], index: number): number {
  const segment = getSegment(segments, index);
  const bend = [segment, segments[index - 1], segments[index + 1]].find(
    (candidate) => candidate?.type === "bend",
  );
  return getMiddleHeadingDeg(segment) - 90 * TURN_SIGNS[bend?.direction ?? "L"];
}
