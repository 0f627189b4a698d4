import type { BendLayout, Bounds, SegmentLayout } from "./layout";
import { getUnitVector, type Point } from "./point";

function includePoint(bounds: Bounds, x: number, y: number): void {
  if (x < bounds.minX) bounds.minX = x;
  if (x > bounds.maxX) bounds.maxX = x;
  if (y < bounds.minY) bounds.minY = y;
  if (y > bounds.maxY) bounds.maxY = y;
}

function includeCrossSection(
  bounds: Bounds,
  { x, y }: Point,
  tangent: Point,
  halfDiameterMm: number,
): void {
  if (halfDiameterMm === 0) return includePoint(bounds, x, y);
  includePoint(bounds, x - halfDiameterMm * tangent.y, y + halfDiameterMm * tangent.x);
  includePoint(bounds, x + halfDiameterMm * tangent.y, y - halfDiameterMm * tangent.x);
}

/** Between its ends, an arc has an extreme wherever its heading is a multiple of 90°. */
function includeArcExtremes(bounds: Bounds, bend: BendLayout, halfDiameterMm: number): void {
  const isLeft = bend.direction === "L";
  const leftMm = isLeft ? bend.radiusMm : -bend.radiusMm;
  const minHeadingDeg = isLeft ? bend.startHeadingDeg : bend.endHeadingDeg;
  const maxHeadingDeg = minHeadingDeg + bend.angleDeg;
  for (
    let headingDeg = Math.ceil(minHeadingDeg / 90) * 90;
    headingDeg < maxHeadingDeg;
    headingDeg += 90
  ) {
    const tangent = getUnitVector(headingDeg);
    const point = { x: bend.center.x + leftMm * tangent.y, y: bend.center.y - leftMm * tangent.x };
    includeCrossSection(bounds, point, tangent, halfDiameterMm);
  }
}

/** The exact bounds of a square-cut tube; of its centerline when `halfDiameterMm` is 0. */
export function computeTubeBounds(
  segments: readonly SegmentLayout[],
  halfDiameterMm: number,
): Bounds {
  // Every part starts at the origin.
  const bounds = { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  const [first] = segments;
  if (first) {
    includeCrossSection(
      bounds,
      first.startPoint,
      getUnitVector(first.startHeadingDeg),
      halfDiameterMm,
    );
  }
  segments.forEach((segment) => {
    includeCrossSection(bounds, segment.endPoint, segment.endTangent, halfDiameterMm);
    if (segment.type === "bend") includeArcExtremes(bounds, segment, halfDiameterMm);
  });
  return bounds;
}

/** The smallest bounds that contain `bounds` and every point. */
export function extendBounds(bounds: Bounds, points: readonly Point[]): Bounds {
  const extendedBounds = { ...bounds };
  for (const point of points) includePoint(extendedBounds, point.x, point.y);
  return extendedBounds;
}

export function getBoundsSize(bounds: Bounds): { widthMm: number; heightMm: number } {
  return { widthMm: bounds.maxX - bounds.minX, heightMm: bounds.maxY - bounds.minY };
}
