import { formatMinLength } from "./describeSegment";
import type { SegmentLayout, StraightLayout } from "../geometry/layout";
import { LENGTH_TOLERANCE_MM } from "../geometry/tolerance";
import {
  ANGLE_RULE,
  DIAMETER_BELOW_WALL_MESSAGE,
  LENGTH_RULE,
  OUTER_DIAMETER_RULE,
  RADIUS_RULE,
} from "../project/limits";
import type { ProjectEdit } from "../project/partEdits";
import { isWallAllowed, type BendShape, type Project, type StraightShape } from "../project/schema";
import { createFailure, type Result } from "../result";
import { parseNumberInput } from "../units/numberInput";
import type { LengthFormat } from "../units/units";

/** The numbers that the Segment editor asks for, keyed by the property that each one sets. */
export const SEGMENT_FIELDS = {
  lengthMm: { label: "Length", rule: LENGTH_RULE },
  radiusMm: { label: "Centerline radius", rule: RADIUS_RULE },
  angleDeg: { label: "Angle from straight", rule: ANGLE_RULE },
  outerDiameterMm: { label: "Outer diameter", rule: OUTER_DIAMETER_RULE },
} as const;

export type SegmentField = keyof typeof SEGMENT_FIELDS;

export function createSegmentEdit(
  segmentId: string,
  changes: Partial<StraightShape> | Partial<BendShape>,
): ProjectEdit {
  return (project) => {
    const segment = project.segments.find(({ id }) => id === segmentId);
    if (segment) Object.assign(segment, changes);
  };
}

/** Parses a draft, and checks it against the adjacent bends and the wall thickness. */
export function parseSegmentField(
  field: SegmentField,
  text: string,
  { project, layout, format }: { project: Project; layout: SegmentLayout; format: LengthFormat },
): Result<number> {
  const parsed = parseNumberInput(text, SEGMENT_FIELDS[field].rule, format);
  if (!parsed.ok) return parsed;
  if (
    field === "lengthMm" &&
    layout.type === "straight" &&
    parsed.value < layout.minLengthMm - LENGTH_TOLERANCE_MM
  ) {
    return createFailure(describeMinLength(layout, format));
  }
  if (field === "outerDiameterMm" && !isWallAllowed(project.wallMm, parsed.value)) {
    return createFailure(DIAMETER_BELOW_WALL_MESSAGE);
  }
  return parsed;
}

export function describeMinLength(straight: StraightLayout, format: LengthFormat): string {
  return `Enter at least ${formatMinLength(straight, format)} to fit the bends.`;
}
