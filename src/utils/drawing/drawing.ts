// The drawing model, in screen coordinates (y-down). The screens and the PDF both render it.

import type { Point } from "../geometry/point";

/** A color role. Each renderer maps the roles to its own palette. */
type ColorRole =
  | "background"
  | "grid"
  | "tube"
  | "tubeEdge"
  | "plainTube"
  | "centerline"
  | "mark"
  | "selection"
  | "selectionHalo"
  | "onSelection"
  | "label"
  | "dimension"
  | "start"
  | "error"
  | "bend"
  | "tape"
  | "onTape";

export type Palette = Record<ColorRole, string>;

interface PathShape {
  kind: "path";
  /** SVG path data. */
  data: string;
  fill?: ColorRole;
  stroke?: ColorRole;
  strokeWidth?: number;
  dashArray?: string;
}

/** Bold text, centered on `center` in both directions. */
export interface TextShape {
  kind: "text";
  text: string;
  center: Point;
  fontSize: number;
  fill: ColorRole;
  /** Clockwise, about `center`. */
  rotationDeg?: number;
}

export type Shape = PathShape | TextShape;

export interface Size {
  width: number;
  height: number;
}

export interface Drawing extends Size {
  /** In painting order. */
  shapes: Shape[];
}

/** The SVG attributes that position `shape`. react-native-svg has no `dominant-baseline`. */
export function getTextPlacement({
  center,
  fontSize,
  rotationDeg,
}: TextShape): Point & { transform?: string } {
  const transform = rotationDeg
    ? `rotate(${rotationDeg.toFixed(2)} ${center.x.toFixed(2)} ${center.y.toFixed(2)})`
    : undefined;
  return { x: center.x, y: center.y + 0.35 * fontSize, transform };
}
