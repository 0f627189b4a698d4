import type { Direction } from "../project/schema";
import type { BendLayout, SegmentLayout } from "./layout";
import { getMidpoint, movePoint, type Point } from "./point";

/** The sign of a bend's change of heading: Left turns counterclockwise. */
export const TURN_SIGNS: Record<Direction, number> = { L: 1, R: -1 };

/** The point of the centerline of `bend` at which the tube runs along `headingDeg`. */
export function getArcPoint(bend: BendLayout, headingDeg: number): Point {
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
