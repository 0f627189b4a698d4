import type { Bounds, SegmentLayout } from "./layout";
import { getDistanceAlong, getHeadingDeg, movePoint, type Point } from "./point";
import { getOutwardHeadingDeg, getSegment } from "./segmentPoints";
import { computeSetbackMm, getMeasuredRadiusMm, isMeasuredToCrown } from "./setback";
import type { LengthReference } from "../project/schema";

/** A measurement between two points of a part, taken at right angles to `sideDeg`. */
export interface Dimension {
  from: Point;
  to: Point;
  /** The heading from the part to the dimension line. */
  sideDeg: number;
  /** The point of the part that the dimension line keeps its distance from. */
  anchor: Point;
}

export const SIDES_DEG = { right: 0, above: 90, left: 180, below: 270 } as const;

export function getDimensionLengthMm({ from, to, sideDeg }: Dimension): number {
  return Math.abs(getDistanceAlong(from, to, sideDeg + 90));
}

export function createWidthDimension({ minX, maxX, minY }: Bounds): Dimension {
  const from = { x: minX, y: minY };
  return { from, to: { x: maxX, y: minY }, sideDeg: SIDES_DEG.below, anchor: from };
}

export function createHeightDimension({ maxX, minY, maxY }: Bounds): Dimension {
  const from = { x: maxX, y: minY };
  return { from, to: { x: maxX, y: maxY }, sideDeg: SIDES_DEG.right, anchor: from };
}

interface StraightEnd {
  tangentPoint: Point;
  /** Points out of the straight, toward `neighbor`. */
  headingDeg: number;
  neighbor: SegmentLayout | undefined;
}

function getMeasuredPoint(
  { tangentPoint, headingDeg, neighbor }: StraightEnd,
  reference: LengthReference,
  halfDiameterMm: number,
): Point {
  if (neighbor?.type !== "bend") return tangentPoint;
  const setbackMm = computeSetbackMm(neighbor, reference, halfDiameterMm);
  if (isMeasuredToCrown(neighbor.angleDeg, reference)) {
    return movePoint(neighbor.center, headingDeg, setbackMm);
  }
  const radiusMm = getMeasuredRadiusMm(neighbor.radiusMm, reference, halfDiameterMm);
  const faceTangentPoint = movePoint(
    neighbor.center,
    getHeadingDeg(neighbor.center, tangentPoint),
    radiusMm,
  );
  return movePoint(faceTangentPoint, headingDeg, setbackMm);
}

/** The dimension of the straight at `index`, between the points that `reference` measures to. */
export function createStraightDimension(
  segments: readonly SegmentLayout[],
  index: number,
  reference: LengthReference,
  halfDiameterMm: number,
): Dimension {
  const { startPoint, endPoint, startHeadingDeg } = getSegment(segments, index);
  const start = {
    tangentPoint: startPoint,
    headingDeg: startHeadingDeg + 180,
    neighbor: segments[index - 1],
  };
  const end = {
    tangentPoint: endPoint,
    headingDeg: startHeadingDeg,
    neighbor: segments[index + 1],
  };
  const sideDeg = getOutwardHeadingDeg(segments, index) + (reference === "inside" ? 180 : 0);
  return {
    from: getMeasuredPoint(start, reference, halfDiameterMm),
    to: getMeasuredPoint(end, reference, halfDiameterMm),
    sideDeg,
    anchor: movePoint(startPoint, sideDeg, halfDiameterMm),
  };
}
