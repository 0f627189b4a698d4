import { getBoundsSize } from "./bounds";
import type { Layout } from "./layout";

/** The ends count as near when their gap is at most this fraction of the part's longer side. */
const NEAR_GAP_RATIO = 0.2;

/** The distance between the two centerline ends, or null when they are not near each other. */
export function findEndGapMm({ marks, bounds, endPoint }: Layout): number | null {
  const { widthMm, heightMm } = getBoundsSize(bounds);
  const gapMm = Math.hypot(endPoint.x, endPoint.y);
  return marks.length > 0 && gapMm <= NEAR_GAP_RATIO * Math.max(widthMm, heightMm) ? gapMm : null;
}
