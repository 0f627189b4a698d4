import { getGraduationDeg, listCorrections } from "../bender/corrections";
import type { Bender } from "../bender/schema";
import { formatList } from "../text";
import type { BendPlan } from "./bendPlan";
import { formatBendLabel, type BendStep } from "./bendSteps";
import { describeTapeReading } from "./tapeReading";
import { getApplicableBender } from "../bender/dieMatch";
import type { Project } from "../project/schema";
import { formatAngle } from "../units/formatAngle";
import { formatLengthWithUnit } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

export const DISCLAIMER =
  "Results use the pipe centerline only. Check springback, tooling and machine calibration against your own process.";

export function describeCorrections(bender: Bender): string {
  const corrections = listCorrections(bender);
  if (corrections.length === 0) return `“${bender.name}” has no corrections.`;
  return `Corrected for “${bender.name}”: ${corrections.join(", ")}. Check the first part.`;
}

/** Returns "50.0 and 1364.2", or null without allowances. */
export function describeTrimMarks(
  { project, trimMarks }: BendPlan,
  format: LengthFormat,
): string | null {
  const readings = trimMarks.map(({ trimMm }) =>
    describeTapeReading(trimMm, project.markOrigin, format),
  );
  return readings.length === 0 ? null : formatList(readings);
}

export function describeMiddleMark({ layout }: BendPlan, format: LengthFormat): string {
  return `Mark the middle first, ${formatLengthWithUnit(layout.blankMm / 2, format)} from either end.`;
}

/** Says what the mark of `step` is lined up with. */
export function describeAlignment(project: Project, step: BendStep): string {
  const bender = getApplicableBender(project.bender, step.radiusMm);
  if (!bender) return "Start the bend at this mark";
  if (bender.markType === "tangent") return "Line up this mark on the bender";
  return `Line up this mark with ${formatAngle(getGraduationDeg(step.angleDeg))} on the scale`;
}

/** How to move the tube between two bends. */
export interface HandlingCue {
  kind: "feed" | "roll" | "turn";
  text: string;
}

/** Returns null when the tube only slides on to the next mark. */
export function getHandlingCue(
  step: BendStep,
  previousStep: BendStep | undefined,
): HandlingCue | null {
  const { leadingBend } = step;
  if (!previousStep || !leadingBend) {
    return { kind: "feed", text: `Keep the ${step.leadingEnd} of the blank on the clamp side` };
  }
  const isSameSide = step.direction === leadingBend.direction;
  if (step.leadingEnd === previousStep.leadingEnd) {
    return isSameSide ? null : { kind: "roll", text: "Roll the tube over 180° first" };
  }
  // A tube can be turned end for end about two axes, so the cue names the result, not a roll.
  // Only the adjacent bend is certain to lie on the side that it curves toward.
  const side = isSameSide ? "same side as" : "side opposite";
  return {
    kind: "turn",
    text: `Turn the tube end for end. Bend to the ${side} ${formatBendLabel(leadingBend.bendIndex)}`,
  };
}
