import { cosDeg } from "./angle";
import { getBoundsSize } from "./bounds";
import type { Layout } from "./layout";
import { getDistanceAlong } from "./point";
import { LENGTH_TOLERANCE_MM } from "./tolerance";

/** The ends count as near when their gap is at most this fraction of the part's longer side. */
const NEAR_GAP_RATIO = 0.2;
const MAX_ALIGNED_DEG = 15;

/** The distance between the two centerline ends, or null when they are not near each other. */
export function findEndGapMm({ marks, bounds, endPoint }: Layout): number | null {
  const { widthMm, heightMm } = getBoundsSize(bounds);
  const gapMm = Math.hypot(endPoint.x, endPoint.y);
  return marks.length > 0 && gapMm <= NEAR_GAP_RATIO * Math.max(widthMm, heightMm) ? gapMm : null;
}

/** Whether the end of the tube runs past its start, in line with it, as in a frame that is too long. */
export function doEndsOverlap({ segments, endPoint }: Layout): boolean {
  const first = segments[0];
  const last = segments.at(-1);
  if (!first || !last) return false;
  const overlapMm = getDistanceAlong(first.startPoint, endPoint, first.startHeadingDeg);
  const sidewaysMm = getDistanceAlong(first.startPoint, endPoint, first.startHeadingDeg + 90);
  const areAligned = cosDeg(last.endHeadingDeg - first.startHeadingDeg) > cosDeg(MAX_ALIGNED_DEG);
  return areAligned && overlapMm > Math.abs(sidewaysMm) + LENGTH_TOLERANCE_MM;
}
