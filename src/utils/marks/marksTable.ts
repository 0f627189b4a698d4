import { joinDetails } from "../text";
import type { BendPlan } from "./bendPlan";
import type { BendStep } from "./bendSteps";
import { getWarningsOfBend } from "./bendWarnings";
import { describeTapeReading, formatTapeReading } from "./tapeReading";
import { formatAngle } from "../units/formatAngle";
import type { LengthFormat } from "../units/units";

interface MarkCell {
  heading: string;
  value: string;
  /** The side of the middle that the mark lies on. */
  side: string | null;
}

export interface MarkRowText {
  step: BendStep;
  /** The first cell is the mark to work from. */
  cells: MarkCell[];
  /** With a bender the cells hold its numbers, and the centerline marks move to this line. */
  detail: string | null;
  hasWarning: boolean;
}

/** The texts of the table on the Marks screen. */
export function describeMarkRows(
  { project, steps, warnings }: BendPlan,
  format: LengthFormat,
): MarkRowText[] {
  function createCell(heading: string, tapeMm: number): MarkCell {
    const { distance, side } = formatTapeReading(tapeMm, project.markOrigin, format);
    return { heading, value: distance, side };
  }

  return steps.map((step) => {
    const marks = Object.entries({ Start: step.startMm, Center: step.centerMm, End: step.endMm });
    if (!project.bender) {
      return {
        step,
        cells: marks.map((mark) => createCell(...mark)),
        detail: null,
        hasWarning: false,
      };
    }
    return {
      step,
      cells: [
        createCell("Machine mark", step.machineMarkMm),
        { heading: "Bend to", value: formatAngle(step.bendToDeg), side: null },
      ],
      detail: joinDetails(
        marks.map(
          ([name, tapeMm]) => `${name} ${describeTapeReading(tapeMm, project.markOrigin, format)}`,
        ),
      ),
      hasWarning: getWarningsOfBend(warnings, step.bendIndex).length > 0,
    };
  });
}
