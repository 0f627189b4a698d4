import { formatDieRadius } from "../bender/describeBender";
import { matchesDieRadius } from "../bender/dieMatch";
import {
  getHalfDiameterMm,
  type BendLayout,
  type Layout,
  type StraightLayout,
} from "../geometry/layout";
import { DIRECTION_LABELS, LENGTH_REFERENCE_LABELS } from "../project/describeProject";
import type { Direction, Project, Straight } from "../project/schema";
import { formatAngle } from "../units/formatAngle";
import { formatLength, formatLengthWithUnit } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

/** The texts of a segment's row. All are primitives, so a shallow comparison detects a change. */
export interface SegmentDescription {
  index: number;
  title: string;
  detail: string | null;
  direction: Direction | null;
  /** What `length` measures, where that is not obvious: "arc", "outside". */
  lengthPrefix: string | null;
  length: string;
  notice: string | null;
  noticeTone: "error" | "warning" | "info";
}

type SegmentNotice = Pick<SegmentDescription, "notice" | "noticeTone">;

const NO_NOTICE: SegmentNotice = { notice: null, noticeTone: "info" };

/** Rounded up, so that typing the displayed minimum is accepted. */
export function formatMinLength({ minLengthMm }: StraightLayout, format: LengthFormat): string {
  return formatLengthWithUnit(minLengthMm, format, "up");
}

function describeStraight(
  straight: Straight,
  layout: StraightLayout,
  format: LengthFormat,
): Omit<SegmentDescription, "index"> {
  const isTangent = straight.lengthReference === "tangent";
  const description = {
    title: "Straight",
    detail: null,
    direction: null,
    lengthPrefix: isTangent
      ? null
      : LENGTH_REFERENCE_LABELS[straight.lengthReference].toLowerCase(),
    length: formatLength(straight.lengthMm, format),
  };
  if (layout.isTooShort) {
    return {
      ...description,
      notice: `Too short: needs at least ${formatMinLength(layout, format)}`,
      noticeTone: "error",
    };
  }
  const detail = isTangent
    ? null
    : `${formatLengthWithUnit(layout.tangentLengthMm, format)} straight`;
  return { ...description, ...NO_NOTICE, detail };
}

export function listRadiusWarnings(
  project: Project,
  radiusMm: number,
  format: LengthFormat,
): string[] {
  const warnings: string[] = [];
  if (radiusMm < getHalfDiameterMm(project)) {
    warnings.push("Radius is under half the outer diameter");
  }
  if (project.bender && !matchesDieRadius(project.bender, radiusMm)) {
    warnings.push(`Radius is not the die’s ${formatDieRadius(project.bender, format)}`);
  }
  return warnings;
}

function findBendNotice(
  project: Project,
  bend: BendLayout,
  index: number,
  format: LengthFormat,
): SegmentNotice {
  const warnings = listRadiusWarnings(project, bend.radiusMm, format);
  const hints = project.segments[index - 1]?.type === "bend" ? ["no straight between bends"] : [];
  if (warnings.length + hints.length === 0) return NO_NOTICE;
  return {
    notice: [...warnings, ...hints].join("; "),
    noticeTone: warnings.length > 0 ? "warning" : "info",
  };
}

/** Returns null when the project has no segment at `index`. */
export function describeSegment(
  project: Project,
  layout: Layout,
  index: number,
  format: LengthFormat,
): SegmentDescription | null {
  const segment = project.segments[index];
  const segmentLayout = layout.segments[index];
  if (segment?.type === "straight" && segmentLayout?.type === "straight") {
    return { index, ...describeStraight(segment, segmentLayout, format) };
  }
  if (segmentLayout?.type !== "bend") return null;
  return {
    index,
    title: `Bend ${segmentLayout.bendIndex + 1} · ${formatAngle(segmentLayout.angleDeg)}`,
    detail: `Radius ${formatLengthWithUnit(segmentLayout.radiusMm, format)}`,
    direction: segmentLayout.direction,
    lengthPrefix: "arc",
    length: formatLength(segmentLayout.arcMm, format),
    ...findBendNotice(project, segmentLayout, index, format),
  };
}

/** The row as a screen reader speaks it. */
export function getSpokenDescription(
  { index, title, direction, detail, lengthPrefix, length, notice }: SegmentDescription,
  format: LengthFormat,
): string {
  const lengthText = `${lengthPrefix ?? "length"} ${length} ${format.units}`;
  const parts = [
    `Segment ${index + 1}`,
    title,
    direction && DIRECTION_LABELS[direction],
    detail,
    lengthText,
    notice,
  ];
  return parts.filter((part) => part !== null).join(", ");
}
