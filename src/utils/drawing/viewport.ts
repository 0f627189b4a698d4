import type { Size } from "./drawing";
import { getBoundsSize } from "../geometry/bounds";
import type { Bounds } from "../geometry/layout";
import type { Point } from "../geometry/point";

/** In dp per millimeter. It keeps the scale finite for a part without width or height. */
const MAX_FIT_SCALE = 50;

/** Maps millimeters (y-up) to screen coordinates (y-down). */
export interface Viewport {
  scale: number;
  /** The screen position of the part's origin. */
  origin: Point;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export function createUniformInsets(inset: number): Insets {
  return { top: inset, right: inset, bottom: inset, left: inset };
}

export function convertToScreen(point: Point, { scale, origin }: Viewport): Point {
  return { x: origin.x + point.x * scale, y: origin.y - point.y * scale };
}

export function convertToPart(point: Point, { scale, origin }: Viewport): Point {
  return { x: (point.x - origin.x) / scale, y: (origin.y - point.y) / scale };
}

/** The viewport that centers `bounds` at the largest scale that fits within `insets`. */
export function fitViewport(bounds: Bounds, size: Size, insets: Insets): Viewport {
  const { widthMm, heightMm } = getBoundsSize(bounds);
  const width = Math.max(size.width - insets.left - insets.right, 1);
  const height = Math.max(size.height - insets.top - insets.bottom, 1);
  const scale = Math.min(width / widthMm, height / heightMm, MAX_FIT_SCALE);
  return {
    scale,
    origin: {
      x: insets.left + (width - (bounds.minX + bounds.maxX) * scale) / 2,
      y: insets.top + (height + (bounds.minY + bounds.maxY) * scale) / 2,
    },
  };
}
