import { buildDimension, buildLabel, type LabelStyle } from "./dimensionShapes";
import type { Shape } from "./drawing";
import { buildArcPath, buildLinePath } from "./pathData";
import { getScreenPointBeside, getTubeWidth, type Scene } from "./scene";
import { buildHighlightShapes } from "./tubeShapes";
import { convertToScreen } from "./viewport";
import { tanDeg } from "../geometry/angle";
import type { Dimension } from "../geometry/dimension";
import type { BendLayout } from "../geometry/layout";
import { movePoint, type Point } from "../geometry/point";
import { getMiddleHeadingDeg, getMiddlePoint, TURN_SIGNS } from "../geometry/segmentPoints";

/** Distances in dp. */
export const ROW_SPACING = 24;
const BEND_LABEL_DISTANCE = 34;
const ANGLE_ARC_RADIUS = 72;

/** A line across the tube, labelled on the side `sideDeg`. */
interface MarkTarget {
  markPoint: Point;
  sideDeg: number;
}

export type MeasurementTarget =
  /** `row` 2 lies outside another dimension line on the same side. */
  | { dimension: Dimension; row?: 2 }
  | MarkTarget
  | { angleOfBendIndex: number }
  | { bendIndexes: number[] | "all" };

export interface Measurement extends LabelStyle {
  target: MeasurementTarget;
}

function buildMarkShapes(
  scene: Scene,
  { markPoint, sideDeg }: MarkTarget,
  style: LabelStyle,
): Shape[] {
  const halfWidth = getTubeWidth(scene) / 2;
  const labelCenter = getScreenPointBeside(scene, markPoint, sideDeg, halfWidth + ROW_SPACING);
  const data = buildLinePath(
    getScreenPointBeside(scene, markPoint, sideDeg, -halfWidth),
    labelCenter,
  );
  const stroke = style.isHighlighted ? "selection" : "dimension";
  return [
    { kind: "path", data, stroke, strokeWidth: 2 },
    ...buildLabel(labelCenter, 0, style).shapes,
  ];
}

/** An arc from the dashed, unbent course of the tube to its bent leg. */
function buildAngleShapes(scene: Scene, bend: BendLayout, style: LabelStyle): Shape[] {
  const { startPoint, startHeadingDeg, endHeadingDeg, radiusMm, angleDeg, direction } = bend;
  const corner = movePoint(startPoint, startHeadingDeg, radiusMm * tanDeg(angleDeg / 2));
  const getArcPoint = (headingDeg: number): Point =>
    getScreenPointBeside(scene, corner, headingDeg, ANGLE_ARC_RADIUS);
  const unbentData = buildLinePath(
    convertToScreen(startPoint, scene.viewport),
    getArcPoint(startHeadingDeg),
  );
  const arcData = buildArcPath(
    getArcPoint(startHeadingDeg),
    getArcPoint(endHeadingDeg),
    ANGLE_ARC_RADIUS,
    direction,
  );
  return [
    { kind: "path", data: unbentData, stroke: "dimension", strokeWidth: 1.25, dashArray: "5 4" },
    { kind: "path", data: arcData, stroke: "selection", strokeWidth: 1.5 },
    ...buildLabel(
      getScreenPointBeside(
        scene,
        corner,
        getMiddleHeadingDeg(bend),
        ANGLE_ARC_RADIUS + ROW_SPACING,
      ),
      0,
      style,
    ).shapes,
  ];
}

/** An angle and a radius share their bends, so only the highlighted one is drawn. */
function buildBendShapes(scene: Scene, bends: readonly BendLayout[], style: LabelStyle): Shape[] {
  const [firstBend] = bends;
  if (!style.isHighlighted || !firstBend) return [];
  const inwardDeg = getMiddleHeadingDeg(firstBend) + 90 * TURN_SIGNS[firstBend.direction];
  const distance = getTubeWidth(scene) / 2 + BEND_LABEL_DISTANCE;
  const labelCenter = getScreenPointBeside(scene, getMiddlePoint(firstBend), inwardDeg, distance);
  return [...buildHighlightShapes(scene, bends), ...buildLabel(labelCenter, 0, style).shapes];
}

export function buildMeasurementShapes(scene: Scene, { target, ...style }: Measurement): Shape[] {
  if ("dimension" in target) {
    const distance = (target.row ?? 1) * ROW_SPACING;
    return buildDimension(scene, target.dimension, { ...style, distance, ends: "lines" }).shapes;
  }
  if ("markPoint" in target) return buildMarkShapes(scene, target, style);

  const bends = scene.layout.segments.filter((segment) => segment.type === "bend");
  if ("angleOfBendIndex" in target) {
    const bend = bends[target.angleOfBendIndex];
    return bend ? buildAngleShapes(scene, bend, style) : [];
  }
  const { bendIndexes } = target;
  return buildBendShapes(
    scene,
    bends.filter(({ bendIndex }) => bendIndexes === "all" || bendIndexes.includes(bendIndex)),
    style,
  );
}
