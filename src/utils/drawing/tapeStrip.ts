import type { Drawing, Shape } from "./drawing";
import { buildLinePath, buildPolygonPath, buildRectanglePath } from "./pathData";
import { buildRulerShapes } from "./ruler";
import { convertToStripX, createStripScale, type StripScale, type StripWindow } from "./stripScale";
import type { Point } from "../geometry/point";
import type { BendPlan } from "../marks/bendPlan";
import { formatBendLabel, type BendStep } from "../marks/bendSteps";
import type { Units } from "../units/units";

export const TAPE_STRIP_HEIGHT = 80;

const HATCH_SPACING = 5;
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

/** Diagonal lines over the part of a span that lies within the window. */
function buildHatchPath(fromMm: number, toMm: number, scale: StripScale): string {
  const left = Math.max(convertToStripX(Math.min(fromMm, toMm), scale), 0);
  const right = Math.min(convertToStripX(Math.max(fromMm, toMm), scale), scale.windowWidth);
  const height = BLANK_BOTTOM - BLANK_TOP;
  let data = "";
  if (left >= right) return data;
  for (let bottomX = left - height; bottomX < right; bottomX += HATCH_SPACING) {
    const getPoint = (x: number): Point => ({ x, y: BLANK_BOTTOM - (x - bottomX) });
    data += buildLinePath(
      getPoint(Math.max(bottomX, left)),
      getPoint(Math.min(bottomX + height, right)),
    );
  }
  return data;
}

/** The blank, with its allowances hatched. */
function buildBlankShapes({ trimMarks }: BendPlan, scale: StripScale): Shape[] {
  const blankData = buildSpanPath(scale.minTapeMm, scale.maxTapeMm, scale);
  const buildAllowances = (buildPath: typeof buildSpanPath): string =>
    trimMarks.map(({ blankEndMm, trimMm }) => buildPath(blankEndMm, trimMm, scale)).join("");
  return [
    { kind: "path", data: blankData, fill: "tube" },
    { kind: "path", data: buildAllowances(buildSpanPath), fill: "background" },
    {
      kind: "path",
      data: blankData + buildAllowances(buildHatchPath),
      stroke: "tubeEdge",
      strokeWidth: 1.25,
    },
  ];
}

function buildMiddleMarkShape(scale: StripScale): Shape {
  return { kind: "path", data: buildMarkPath(0, 6, scale), stroke: "mark", strokeWidth: 2.5 };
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
      ...(project.markOrigin === "middle" ? [buildMiddleMarkShape(scale)] : []),
      ...buildRulerShapes(scale, RULER_TOP, units),
      ...buildBendLabels(steps, highlightedBendIndex, scale),
    ],
  };
}
