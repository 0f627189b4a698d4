import { convertToTapeMm, type BlankEnd } from "./tapeReading";
import { computeBendToDeg, computeMarkShiftMm } from "../bender/corrections";
import { getApplicableBender } from "../bender/dieMatch";
import { createBendMark } from "../geometry/computeLayout";
import type { BendLayout, BendMark, Layout } from "../geometry/layout";
import { LENGTH_TOLERANCE_MM } from "../geometry/tolerance";
import type { Direction, Project } from "../project/schema";

/** One bend at the machine. Marks are tape readings, and `startMm` is where the die begins. */
export interface BendStep extends BendMark {
  direction: Direction;
  angleDeg: number;
  radiusMm: number;
  /** The end of the blank on the clamp's side of the die. The bend runs away from it. */
  leadingEnd: BlankEnd;
  /** The adjacent bend toward `leadingEnd`. Except for the first step, it is already made. */
  leadingBend: Pick<BendLayout, "bendIndex" | "direction"> | null;
  /** The mark to line up on the bender. Without a correction it equals `startMm`. */
  machineMarkMm: number;
  /** The angle before springback. Without a correction it equals `angleDeg`. */
  bendToDeg: number;
}

export function formatBendLabel(bendIndex: number): string {
  return `B${bendIndex + 1}`;
}

function getLeadingEnd({ markOrigin }: Project, centerPosMm: number, blankMm: number): BlankEnd {
  if (markOrigin !== "middle") return markOrigin;
  return centerPosMm >= blankMm / 2 - LENGTH_TOLERANCE_MM ? "start" : "end";
}

function createBendStep(
  project: Project,
  bend: BendLayout,
  bends: readonly BendLayout[],
  blankMm: number,
): BendStep {
  const { bendIndex, direction, angleDeg, radiusMm } = bend;
  const { startMm: startPosMm, centerMm: centerPosMm, endMm: endPosMm } = createBendMark(bend);
  const leadingEnd = getLeadingEnd(project, centerPosMm, blankMm);
  const isReversed = leadingEnd === "end";
  const bender = getApplicableBender(project.bender, radiusMm);
  const markShiftMm = bender ? computeMarkShiftMm(bender, bend) : 0;
  const readTape = (positionMm: number): number =>
    convertToTapeMm(positionMm, blankMm, project.markOrigin);
  return {
    bendIndex,
    direction,
    angleDeg,
    radiusMm,
    leadingEnd,
    leadingBend: bends[bendIndex + (isReversed ? 1 : -1)] ?? null,
    startMm: readTape(isReversed ? endPosMm : startPosMm),
    centerMm: readTape(centerPosMm),
    endMm: readTape(isReversed ? startPosMm : endPosMm),
    machineMarkMm: readTape(isReversed ? endPosMm - markShiftMm : startPosMm + markShiftMm),
    bendToDeg: bender ? computeBendToDeg(bender, angleDeg) : angleDeg,
  };
}

/** The bends in bending order, with the project's mark origin and bender applied. */
export function computeBendSteps(project: Project, layout: Layout): BendStep[] {
  const bends = layout.segments.filter((segment) => segment.type === "bend");
  const steps = bends.map((bend) => createBendStep(project, bend, bends, layout.blankMm));
  return [
    ...steps.filter((step) => step.leadingEnd === "start"),
    ...steps.filter((step) => step.leadingEnd === "end").reverse(),
  ];
}
