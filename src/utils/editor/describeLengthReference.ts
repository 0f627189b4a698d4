import type { SegmentLayout, StraightLayout } from "../geometry/layout";
import { LENGTH_REFERENCE_LABELS } from "../project/describeProject";
import type { LengthReference } from "../project/schema";
import { formatLengthWithUnit } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

/** Names both measured points of the straight at `index`: "Length, end to outside". */
export function getLengthFieldLabel(
  segments: readonly SegmentLayout[],
  index: number,
  reference: LengthReference,
): string {
  if (reference === "tangent") return "Length";
  const [from, to] = [segments[index - 1], segments[index + 1]].map((neighbor) =>
    neighbor?.type === "bend" ? LENGTH_REFERENCE_LABELS[reference].toLowerCase() : "end",
  );
  return `Length, ${from} to ${to}`;
}

/** The line under the length field, which shows what the reference leaves as straight tube. */
export function describeReferenceEffect(
  straight: StraightLayout,
  reference: LengthReference,
  format: LengthFormat,
): string {
  if (reference === "tangent") return "The straight tube alone, without any bend.";

  return `Leaves ${formatLengthWithUnit(straight.tangentLengthMm, format)} of straight tube.`;
}
