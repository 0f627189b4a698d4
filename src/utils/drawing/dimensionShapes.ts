import type { Shape } from "./drawing";
import { buildCapsulePath, buildCirclePath, buildLinePath } from "./pathData";
import { createScreenBounds, getScreenPointBeside, type Annotation, type Scene } from "./scene";
import { estimateTextWidth } from "./textWidth";
import { convertToScreen } from "./viewport";
import { cosDeg, sinDeg } from "../geometry/angle";
import type { Dimension } from "../geometry/dimension";
import {
  getDistance,
  getDistanceAlong,
  getMidpoint,
  movePoint,
  type Point,
} from "../geometry/point";

const FONT_SIZE = 12;
const LABEL_RADIUS = 10;
const EXTENSION_OVERHANG = 5;
const POINT_RADIUS = 2.5;

export interface LabelStyle {
  text: string;
  isHighlighted: boolean;
}

interface DimensionStyle extends LabelStyle {
  /** From the dimension's anchor to its line, in dp. */
  distance: number;
  /** Short ticks, extension lines to the measured points, or those lines with a dot on each point. */
  ends: "ticks" | "lines" | "dots";
}

/** A text on a capsule that hides the lines behind it. */
export function buildLabel(
  center: Point,
  rotationDeg: number,
  { text, isHighlighted }: LabelStyle,
): Annotation {
  const straightLength = Math.max(estimateTextWidth(text, FONT_SIZE) - 6, 0);
  const halfWidth = Math.abs((cosDeg(rotationDeg) * straightLength) / 2) + LABEL_RADIUS;
  const halfHeight = Math.abs((sinDeg(rotationDeg) * straightLength) / 2) + LABEL_RADIUS;
  const data = buildCapsulePath(center, LABEL_RADIUS, straightLength, rotationDeg);
  return {
    occupiedAreas: [createScreenBounds(center, halfWidth, halfHeight)],
    shapes: [
      { kind: "path", data, fill: isHighlighted ? "selection" : "background" },
      {
        kind: "text",
        text,
        center,
        rotationDeg,
        fontSize: FONT_SIZE,
        fill: isHighlighted ? "onSelection" : "label",
      },
    ],
  };
}

/** The rotation from −90° up to 90° of a text that runs along the line of `dimension`. */
function getTextRotationDeg({ sideDeg }: Dimension): number {
  return (((-Math.round(sideDeg) % 180) + 180) % 180) - 90;
}

export function buildDimension(
  scene: Scene,
  dimension: Dimension,
  style: DimensionStyle,
): Annotation {
  const { from, to, sideDeg, anchor } = dimension;
  const getLinePoint = (point: Point): Point => {
    const anchorDistance = getDistanceAlong(point, anchor, sideDeg) * scene.viewport.scale;
    return getScreenPointBeside(scene, point, sideDeg, anchorDistance + style.distance);
  };
  const buildExtensionPath = (point: Point): string =>
    buildLinePath(
      style.ends === "ticks"
        ? movePoint(getLinePoint(point), -sideDeg, -EXTENSION_OVERHANG)
        : convertToScreen(point, scene.viewport),
      movePoint(getLinePoint(point), -sideDeg, EXTENSION_OVERHANG),
    );

  const lineStart = getLinePoint(from);
  const lineEnd = getLinePoint(to);
  const lines: Shape = {
    kind: "path",
    data: buildLinePath(lineStart, lineEnd) + buildExtensionPath(from) + buildExtensionPath(to),
    stroke: style.isHighlighted ? "selection" : "dimension",
    strokeWidth: style.isHighlighted ? 1.25 : 0.75,
  };
  const markedPoints = style.ends === "dots" ? [from, to] : [];
  const points: Shape = {
    kind: "path",
    data: markedPoints
      .map((point) => buildCirclePath(convertToScreen(point, scene.viewport), POINT_RADIUS))
      .join(""),
    fill: "selection",
  };

  // A label longer than its line moves beside it, unless dots already show the measured points.
  const isLineCovered =
    style.ends !== "dots" &&
    getDistance(lineStart, lineEnd) < estimateTextWidth(style.text, FONT_SIZE) + 2 * LABEL_RADIUS;
  const labelCenter = movePoint(
    getMidpoint(lineStart, lineEnd),
    -sideDeg,
    isLineCovered ? LABEL_RADIUS + 1 : 0,
  );
  const label = buildLabel(labelCenter, getTextRotationDeg(dimension), style);
  const endAreas = [lineStart, lineEnd].map((point) =>
    createScreenBounds(point, EXTENSION_OVERHANG, EXTENSION_OVERHANG),
  );
  return {
    occupiedAreas: [...label.occupiedAreas, ...endAreas],
    shapes: [lines, points, ...label.shapes],
  };
}
