import type { Drawing, Shape } from "./drawing";
import { buildLinePath, buildPolygonPath, buildRectanglePath } from "./pathData";
import { buildRulerShapes } from "./ruler";
import { convertToStripX, createStripScale, type StripScale, type StripWindow } from "./stripScale";
import { ALLOWANCE_DASHES } from "./tubeShapes";
import type { BendPlan } from "../marks/bendPlan";
import { formatBendLabel, type BendStep } from "../marks/bendSteps";
import type { Units } from "../units/units";

export const TAPE_STRIP_HEIGHT = 80;

const LABEL_Y = 9;
const BLANK_TOP = 26;
const BLANK_BOTTOM = 46;
const RULER_TOP = 52;
const MIN_LABEL_SPACING = 28;

function buildSpanPath(fromMm: number, toMm: number, scale: StripScale): string {
  return buildRectanglePath(
    convertToStripX(fromMm, scale),
    BLANK_TOP,
    convertToStripX(toMm, scale),
    BLANK_BOTTOM,
  );
}

function buildMarkPath(tapeMm: number, overhang: number, scale: StripScale): string {
  const x = convertToStripX(tapeMm, scale);
  return buildLinePath({ x, y: BLANK_TOP - overhang }, { x, y: BLANK_BOTTOM + overhang });
}

/** The blank, with its allowances dashed as in the schematic. */
function buildBlankShapes({ trimMarks }: BendPlan, scale: StripScale): Shape[] {
  const y = (BLANK_TOP + BLANK_BOTTOM) / 2;
  const allowancesData = trimMarks
    .map(({ blankEndMm, trimMm }) =>
      buildLinePath(
        { x: convertToStripX(trimMm, scale), y },
        { x: convertToStripX(blankEndMm, scale), y },
      ),
    )
    .join("");
  const strokeWidth = BLANK_BOTTOM - BLANK_TOP;
  return [
    {
      kind: "path",
      data: buildSpanPath(scale.minTapeMm, scale.maxTapeMm, scale),
      fill: "tube",
      stroke: "tubeEdge",
      strokeWidth: 1,
    },
    { kind: "path", data: allowancesData, stroke: "background", strokeWidth },
    {
      kind: "path",
      data: allowancesData,
      stroke: "tubeEdge",
      strokeWidth,
      dashArray: ALLOWANCE_DASHES,
    },
  ];
}

function buildBendShapes(
  steps: readonly BendStep[],
  highlightedBendIndex: number | null,
  scale: StripScale,
): Shape[] {
  const buildBendPath = (step: BendStep): string => buildSpanPath(step.startMm, step.endMm, scale);
  const buildMarksPath = (step: BendStep): string =>
    buildMarkPath(step.startMm, 4, scale) +
    buildMarkPath(step.centerMm, -4, scale) +
    buildMarkPath(step.endMm, 4, scale);
  const highlightedSteps = steps.filter((step) => step.bendIndex === highlightedBendIndex);
  return [
    { kind: "path", data: steps.map(buildBendPath).join(""), fill: "bend" },
    { kind: "path", data: highlightedSteps.map(buildBendPath).join(""), fill: "selection" },
    { kind: "path", data: steps.map(buildMarksPath).join(""), stroke: "label", strokeWidth: 1.25 },
  ];
}

/** A pointer and a line at each mark that is lined up on the bender. */
function buildMachineMarkShapes(steps: readonly BendStep[], scale: StripScale): Shape[] {
  const pointers = steps.map((step) => {
    const x = convertToStripX(step.machineMarkMm, scale);
    return buildPolygonPath([
      { x, y: BLANK_TOP },
      { x: x - 5, y: BLANK_TOP - 8 },
      { x: x + 5, y: BLANK_TOP - 8 },
    ]);
  });
  const lines = steps.map((step) => buildMarkPath(step.machineMarkMm, 0, scale));
  return [
    { kind: "path", data: lines.join(""), stroke: "centerline", strokeWidth: 1.5 },
    { kind: "path", data: pointers.join(""), fill: "mark" },
  ];
}

/** B1, B2 and so on, left to right, omitting a label that would collide with the previous one. */
function buildBendLabels(
  steps: readonly BendStep[],
  highlightedBendIndex: number | null,
  scale: StripScale,
): Shape[] {
  const labels: Shape[] = [];
  let previousX = -Infinity;
  for (const { bendIndex, centerMm } of [...steps].sort(
    (first, second) => first.centerMm - second.centerMm,
  )) {
    const x = convertToStripX(centerMm, scale);
    if (x - previousX < MIN_LABEL_SPACING) continue;
    previousX = x;
    if (x < -MIN_LABEL_SPACING || x > scale.windowWidth + MIN_LABEL_SPACING) continue;
    const fill = bendIndex === highlightedBendIndex ? "selection" : "label";
    labels.push({
      kind: "text",
      text: formatBendLabel(bendIndex),
      center: { x, y: LABEL_Y },
      fontSize: 12,
      fill,
    });
  }
  return labels;
}

/** The unrolled blank over a ruler, with the tape readings rising to the right. */
export function buildTapeStrip(
  plan: BendPlan,
  stripWindow: StripWindow,
  units: Units,
  highlightedBendIndex: number | null,
): Drawing {
  const { project, layout, steps } = plan;
  const scale = createStripScale(layout.blankMm, project.markOrigin, stripWindow);
  return {
    width: stripWindow.windowWidth,
    height: TAPE_STRIP_HEIGHT,
    shapes: [
      ...buildBlankShapes(plan, scale),
      ...buildBendShapes(steps, highlightedBendIndex, scale),
      ...(project.bender ? buildMachineMarkShapes(steps, scale) : []),
      ...buildRulerShapes(scale, RULER_TOP, units),
      ...buildBendLabels(steps, highlightedBendIndex, scale),
    ],
  };
}
