import {
  createBlock,
  createColumnHeadingsBlock,
  createHeadingBlock,
  createRowCells,
  createTextBlocks,
  type Column,
} from "./blocks";
import { createDiv, createElement, type Markup } from "./html";
import type { Block, Section } from "./paginate";
import type { BendPlan } from "../marks/bendPlan";
import { formatBendLabel, type BendStep } from "../marks/bendSteps";
import { getWarningsOfBend } from "../marks/bendWarnings";
import {
  describeAlignment,
  describeMiddleMark,
  describeTrimMarks,
  getHandlingCue,
} from "../marks/describePlan";
import { formatTapeReading, ORIGIN_DESCRIPTIONS } from "../marks/tapeReading";
import { DIRECTION_LABELS } from "../project/describeProject";
import { formatAngle } from "../units/formatAngle";
import { formatLength } from "../units/formatLength";
import { UNIT_NAMES, type LengthFormat } from "../units/units";

const ROW_HEIGHT = 26;
/** A mark from the middle has its side on a second line. */
const TWO_LINE_ROW_HEIGHT = 32;
const CUE_HEIGHT = 17;

function createColumns({ project, warnings }: BendPlan, format: LengthFormat): Column<BendStep>[] {
  function createMarkCell(tapeMm: number): Markup {
    const { distance, side } = formatTapeReading(tapeMm, project.markOrigin, format);
    return createElement("div", {}, distance, side === null ? null : createDiv("side", side));
  }
  function createBendCell({ bendIndex }: BendStep): string {
    return (
      formatBendLabel(bendIndex) + (getWarningsOfBend(warnings, bendIndex).length > 0 ? " (!)" : "")
    );
  }

  const machineColumns: Column<BendStep>[] = [
    {
      heading: "Machine mark",
      width: 13,
      className: "strong",
      getCell: (step) => createMarkCell(step.machineMarkMm),
    },
    {
      heading: "Bend to",
      width: 10,
      className: "strong",
      getCell: (step) => formatAngle(step.bendToDeg),
    },
  ];
  return [
    { heading: "Bend", width: 9, className: "left strong", getCell: createBendCell },
    ...(project.bender ? machineColumns : []),
    { heading: "Direction", width: 9, getCell: (step) => DIRECTION_LABELS[step.direction] },
    { heading: "Angle", width: 9, getCell: (step) => formatAngle(step.angleDeg) },
    { heading: "Radius", width: 11, getCell: (step) => formatLength(step.radiusMm, format) },
    {
      heading: "Start",
      width: 13,
      className: project.bender ? undefined : "strong",
      getCell: (step) => createMarkCell(step.startMm),
    },
    { heading: "Center", width: 13, getCell: (step) => createMarkCell(step.centerMm) },
    { heading: "End", width: 13, getCell: (step) => createMarkCell(step.endMm) },
    { heading: "Done", width: 6, getCell: () => createDiv("checkbox") },
  ];
}

/** What the operator needs to know before `step`, beyond its numbers. */
function listCues(
  { project }: BendPlan,
  step: BendStep,
  previousStep: BendStep | undefined,
): string[] {
  const alignment =
    project.bender?.markType === "apex" ? describeAlignment(project, step) : undefined;
  return [getHandlingCue(step, previousStep)?.text, alignment].filter((cue) => cue !== undefined);
}

/** The marks table, in bending order. */
export function buildMarksSection(plan: BendPlan, format: LengthFormat): Section {
  const { project, steps } = plan;
  const heading = createHeadingBlock(
    `Marks, in ${UNIT_NAMES[format.units]} from ${ORIGIN_DESCRIPTIONS[project.markOrigin]}`,
  );
  const trimMarks = describeTrimMarks(plan, format);
  const trimRows =
    trimMarks === null
      ? []
      : createTextBlocks(`Trim marks: ${trimMarks}. Cut there after bending.`);
  if (steps.length === 0) {
    return { heading: [heading], rows: [...createTextBlocks("No bends"), ...trimRows] };
  }

  const columns = createColumns(plan, format);
  const isFromMiddle = project.markOrigin === "middle";
  const rows = steps.map((step, index): Block => {
    const row = createBlock(
      "row mark",
      isFromMiddle ? TWO_LINE_ROW_HEIGHT : ROW_HEIGHT,
      ...createRowCells(columns, step),
    );
    const cues = listCues(plan, step, steps[index - 1]);
    if (cues.length === 0) return row;
    return createBlock(
      "cued",
      CUE_HEIGHT + row.height,
      createDiv("cue", `${cues.join(". ")}.`),
      row.markup,
    );
  });
  const middleMarkRows = isFromMiddle ? createTextBlocks(describeMiddleMark(plan, format)) : [];
  return {
    heading: [heading, ...middleMarkRows, createColumnHeadingsBlock(columns)],
    rows: [...rows, ...trimRows],
  };
}
