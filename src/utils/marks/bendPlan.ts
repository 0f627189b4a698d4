import { computeBendSteps, type BendStep } from "./bendSteps";
import { findBendWarnings, type BendWarning } from "./bendWarnings";
import { convertToTapeMm, type BlankEnd } from "./tapeReading";
import type { Layout } from "../geometry/layout";
import type { Project } from "../project/schema";

/** One allowance, between two tape readings. */
interface TrimMark {
  end: BlankEnd;
  allowanceMm: number;
  blankEndMm: number;
  trimMm: number;
}

/** The one source of the numbers on Marks, in the step view and in the PDF. */
export interface BendPlan {
  project: Project;
  layout: Layout;
  steps: BendStep[];
  /** In order of their tape readings. An end without an allowance has none. */
  trimMarks: TrimMark[];
  warnings: BendWarning[];
}

function computeTrimMarks(
  { startAllowanceMm, endAllowanceMm, markOrigin }: Project,
  blankMm: number,
): TrimMark[] {
  const readTape = (positionMm: number): number => convertToTapeMm(positionMm, blankMm, markOrigin);
  const trimMarks: TrimMark[] = [
    {
      end: "start",
      allowanceMm: startAllowanceMm,
      blankEndMm: readTape(0),
      trimMm: readTape(startAllowanceMm),
    },
    {
      end: "end",
      allowanceMm: endAllowanceMm,
      blankEndMm: readTape(blankMm),
      trimMm: readTape(blankMm - endAllowanceMm),
    },
  ];
  return trimMarks
    .filter(({ allowanceMm }) => allowanceMm > 0)
    .sort((first, second) => first.trimMm - second.trimMm);
}

/** Returns null while a straight is too short, since no blank makes that part. */
export function computeBendPlan(project: Project, layout: Layout): BendPlan | null {
  if (layout.hasTooShortStraight) return null;
  const steps = computeBendSteps(project, layout);
  return {
    project,
    layout,
    steps,
    trimMarks: computeTrimMarks(project, layout.blankMm),
    warnings: findBendWarnings(project, steps, layout.blankMm),
  };
}
