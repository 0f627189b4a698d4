import type { BendLayout, SegmentLayout, StraightLayout } from "./layout";
import { clamp } from "../clamp";
import { cosDeg } from "./angle";
import { getDistance, getDistanceAlong, movePoint, type Point } from "./point";
import { getMiddleHeadingDeg, TURN_SIGNS } from "./segmentPoints";

function getDistanceToStraight(
  point: Point,
  { startPoint, startHeadingDeg, tangentLengthMm }: StraightLayout,
): number {
  const positionMm = clamp(
    getDistanceAlong(startPoint, point, startHeadingDeg),
    0,
    tangentLengthMm,
  );
  return getDistance(point, movePoint(startPoint, startHeadingDeg, positionMm));
}

function getDistanceToBend(point: Point, bend: BendLayout): number {
  const centerDistanceMm = getDistance(bend.center, point);
  const bisectorDeg = getMiddleHeadingDeg(bend) - 90 * TURN_SIGNS[bend.direction];
  const isWithinSweep =
    getDistanceAlong(bend.center, point, bisectorDeg) >=
    centerDistanceMm * cosDeg(bend.angleDeg / 2);
  return isWithinSweep
    ? Math.abs(centerDistanceMm - bend.radiusMm)
    : Math.min(getDistance(point, bend.startPoint), getDistance(point, bend.endPoint));
}

/** The index of the segment nearest to `point`, or null when none is within `maxDistanceMm`. */
export function findNearestSegmentIndex(
  segments: readonly SegmentLayout[],
  point: Point,
  maxDistanceMm: number,
): number | null {
  const distances = segments.map((segment) =>
    segment.type === "bend"
      ? getDistanceToBend(point, segment)
      : getDistanceToStraight(point, segment),
  );
  const minDistanceMm = Math.min(...distances);
  return minDistanceMm <= maxDistanceMm ? distances.indexOf(minDistanceMm) : null;
}
