import { RADIANS_PER_DEGREE } from "./angle";
import type { BendLayout, Bounds, SegmentLayout } from "./layout";
import type { Point } from "./point";
import { getArcPoint } from "./segmentPoints";

function createEmptyBounds(): Bounds {
  return { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
}

function includeBox(bounds: Bounds, { x, y }: Point, halfWidth: number, halfHeight: number): void {
  if (x - halfWidth < bounds.minX) bounds.minX = x - halfWidth;
  if (x + halfWidth > bounds.maxX) bounds.maxX = x + halfWidth;
  if (y - halfHeight < bounds.minY) bounds.minY = y - halfHeight;
  if (y + halfHeight > bounds.maxY) bounds.maxY = y + halfHeight;
}

function includeCrossSection(
  bounds: Bounds,
  point: Point,
  headingDeg: number,
  halfDiameterMm: number,
): void {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  const halfWidthMm = Math.abs(halfDiameterMm * Math.sin(headingRad));
  const halfHeightMm = Math.abs(halfDiameterMm * Math.cos(headingRad));
  includeBox(bounds, point, halfWidthMm, halfHeightMm);
}

/** Between its ends, an arc has an extreme wherever its heading is a multiple of 90°. */
function includeArcExtremes(bounds: Bounds, bend: BendLayout, halfDiameterMm: number): void {
  const minHeadingDeg = Math.min(bend.startHeadingDeg, bend.endHeadingDeg);
  const maxHeadingDeg = minHeadingDeg + bend.angleDeg;
  const firstHeadingDeg = (Math.floor(minHeadingDeg / 90) + 1) * 90;
  for (let headingDeg = firstHeadingDeg; headingDeg < maxHeadingDeg; headingDeg += 90) {
    includeCrossSection(bounds, getArcPoint(bend, headingDeg), headingDeg, halfDiameterMm);
  }
}

/** The exact bounds of a square-cut tube; of its centerline when `halfDiameterMm` is 0. */
export function computeTubeBounds(
  segments: readonly SegmentLayout[],
  halfDiameterMm: number,
): Bounds {
  const firstSegment = segments[0];
  if (!firstSegment) return { minX: 0, minY: 0, maxX: 0, maxY: 0 };

  const bounds = createEmptyBounds();
  includeCrossSection(
    bounds,
    firstSegment.startPoint,
    firstSegment.startHeadingDeg,
    halfDiameterMm,
  );
  for (const segment of segments) {
    includeCrossSection(bounds, segment.endPoint, segment.endHeadingDeg, halfDiameterMm);
    if (segment.type === "bend") includeArcExtremes(bounds, segment, halfDiameterMm);
  }
  return bounds;
}

/** The smallest bounds that contain `bounds` and every point. */
export function extendBounds(bounds: Bounds, points: readonly Point[]): Bounds {
  const extendedBounds = { ...bounds };
  for (const point of points) includeBox(extendedBounds, point, 0, 0);
  return extendedBounds;
}

export function getBoundsSize(bounds: Bounds): { widthMm: number; heightMm: number } {
  return { widthMm: bounds.maxX - bounds.minX, heightMm: bounds.maxY - bounds.minY };
}
