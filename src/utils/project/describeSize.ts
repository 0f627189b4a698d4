import { getBoundsSize } from "../geometry/bounds";
import { doEndsOverlap, findEndGapMm } from "../geometry/endGap";
import type { Layout, Part } from "../geometry/layout";
import { formatCount } from "../text";
import { formatLength, formatLengthWithUnit } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

/** Names what the overall size is measured over. */
export function getSizeReferenceLabel(part: Part): string {
  return part.outerDiameterMm === null ? "centerline" : "outside";
}

/** Returns "985.3 × 522.4 mm outside". */
export function describeOverallSize(part: Part, layout: Layout, format: LengthFormat): string {
  const { widthMm, heightMm } = getBoundsSize(layout.bounds);
  const size = `${formatLength(widthMm, format)} × ${formatLengthWithUnit(heightMm, format)}`;
  return `${size} ${getSizeReferenceLabel(part)}`;
}

export function getEndGapLabel(layout: Layout): string {
  return doEndsOverlap(layout) ? "Ends overlap" : "End gap";
}

/** Returns "End gap 2.0 mm", or null when the ends are not near each other. */
export function describeEndGap(layout: Layout, format: LengthFormat): string | null {
  const gapMm = findEndGapMm(layout);
  return gapMm === null ? null : `${getEndGapLabel(layout)} ${formatLengthWithUnit(gapMm, format)}`;
}

/** What a screen reader says instead of the schematic. */
export function describeSchematic(part: Part, layout: Layout, format: LengthFormat): string {
  const counts = `${formatCount(layout.segments.length, "segment")} with ${formatCount(layout.marks.length, "bend")}`;
  const size = layout.hasTooShortStraight
    ? "A straight is too short"
    : describeOverallSize(part, layout, format);
  return `Schematic of ${counts}. ${size}.`;
}
