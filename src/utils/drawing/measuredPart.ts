import { buildDimension, buildLabel } from "./dimensionShapes";
import type { Drawing, Shape, Size } from "./drawing";
import { buildLinePath } from "./pathData";
import { getScreenPointBeside, getTubeWidth, type Scene } from "./scene";
import { buildHighlightShapes, buildTubeShapes } from "./tubeShapes";
import { fitViewport, type Insets } from "./viewport";
import { cosDeg, sinDeg } from "../geometry/angle";
import { extendBounds } from "../geometry/bounds";
import type { Dimension } from "../geometry/dimension";
import type { Layout, Part } from "../geometry/layout";
import type { Point } from "../geometry/point";
import { getMiddlePoint, getOutwardHeadingDeg } from "../geometry/segmentPoints";

const ROW_SPACING = 24;
const MIN_INSETS: Insets = { top: 14, right: 28, bottom: 14, left: 28 };
const BEND_LABEL_DISTANCE = 34;

/** A dimension line in the first or second `row` from the part, a mark on it, or some bends. */
export type MeasurementTarget =
  | { dimension: Dimension; row?: 2 }
  | { markPoint: Point; sideDeg: number }
  | { bendIndexes: number[] | "all" };

export interface Measurement {
  target: MeasurementTarget;
  text: string;
  isHighlighted: boolean;
}

/** Leaves room on each side for the dimension lines that lie there. */
function computeInsets(measurements: readonly Measurement[]): Insets {
  const insets = { ...MIN_INSETS };
  for (const { target } of measurements) {
    if ("bendIndexes" in target) continue;
    const { sideDeg, row = 1 } =
      "dimension" in target ? { ...target.dimension, row: target.row } : { ...target, row: 1 };
    const distance = (row + 1) * ROW_SPACING;
    insets.top = Math.max(insets.top, distance * sinDeg(sideDeg));
    insets.bottom = Math.max(insets.bottom, -distance * sinDeg(sideDeg));
    insets.right = Math.max(insets.right, distance * cosDeg(sideDeg));
    insets.left = Math.max(insets.left, -distance * cosDeg(sideDeg));
  }
  return insets;
}

function buildMeasurementShapes(scene: Scene, { target, ...style }: Measurement): Shape[] {
  if ("dimension" in target) {
    return buildDimension(scene, target.dimension, {
      ...style,
      distance: (target.row ?? 1) * ROW_SPACING,
    }).shapes;
  }

  if ("markPoint" in target) {
    const getPoint = (distance: number): Point =>
      getScreenPointBeside(scene, target.markPoint, target.sideDeg, distance);
    const halfWidth = getTubeWidth(scene) / 2;
    const labelCenter = getPoint(halfWidth + ROW_SPACING);
    const line: Shape = {
      kind: "path",
      data: buildLinePath(getPoint(-halfWidth), labelCenter),
      stroke: style.isHighlighted ? "selection" : "dimension",
      strokeWidth: 2,
    };
    return [line, ...buildLabel(labelCenter, 0, style).shapes];
  }

  // An angle and a radius share their bends, so only the highlighted one is drawn.
  const { segments } = scene.layout;
  const { bendIndexes } = target;
  const bends = segments.filter(
    (segment) =>
      segment.type === "bend" && (bendIndexes === "all" || bendIndexes.includes(segment.bendIndex)),
  );
  const [firstBend] = bends;
  if (!style.isHighlighted || !firstBend) return [];
  const inwardDeg = getOutwardHeadingDeg(segments, segments.indexOf(firstBend)) + 180;
  const labelCenter = getScreenPointBeside(
    scene,
    getMiddlePoint(firstBend),
    inwardDeg,
    getTubeWidth(scene) / 2 + BEND_LABEL_DISTANCE,
  );
  return [...buildHighlightShapes(scene, bends), ...buildLabel(labelCenter, 0, style).shapes];
}

/** A part with the measurements that a form asks for. */
export function buildMeasuredPart(
  part: Part,
  layout: Layout,
  measurements: readonly Measurement[],
  size: Size,
): Drawing {
  const measuredPoints = measurements.flatMap(({ target }) =>
    "dimension" in target ? [target.dimension.from, target.dimension.to] : [],
  );
  const viewport = fitViewport(
    extendBounds(layout.bounds, measuredPoints),
    size,
    computeInsets(measurements),
  );
  const scene = { part, layout, size, viewport };
  const highlightedLast = [...measurements].sort(
    (first, second) => Number(first.isHighlighted) - Number(second.isHighlighted),
  );
  return {
    ...size,
    shapes: [
      ...buildTubeShapes(scene, layout.segments),
      ...highlightedLast.flatMap((measurement) => buildMeasurementShapes(scene, measurement)),
    ],
  };
}
