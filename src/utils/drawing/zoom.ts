import { clamp } from "../clamp";
import type { Viewport } from "./viewport";
import type { Point } from "../geometry/point";

const MIN_FACTOR = 0.5;
/** Android keeps path coordinates as 32-bit floats. */
const MAX_FACTOR = 100;
/** Past these, a scaled or shifted drawing shows blur or an undrawn edge. */
const MAX_REUSE_FACTOR = 1.12;
const MAX_REUSE_OFFSET = 36;

/** The user's pinch and pan, applied to the fitted picture: screen = fitted × factor + offset. */
export interface Zoom {
  factor: number;
  offsetX: number;
  offsetY: number;
}

export const FIT_ZOOM: Zoom = { factor: 1, offsetX: 0, offsetY: 0 };

export function applyZoom(
  { scale, origin }: Viewport,
  { factor, offsetX, offsetY }: Zoom,
): Viewport {
  return {
    scale: scale * factor,
    origin: { x: origin.x * factor + offsetX, y: origin.y * factor + offsetY },
  };
}

/** Scales by `scaleChange`, keeping the picture under the screen point `focus` stationary. */
export function scaleZoom(zoom: Zoom, scaleChange: number, focus: Point): Zoom {
  const factor = clamp(zoom.factor * scaleChange, MIN_FACTOR, MAX_FACTOR);
  const appliedChange = factor / zoom.factor;
  // Two fingers on one point make a pinch report 0 / 0.
  if (Number.isNaN(appliedChange)) return zoom;
  return {
    factor,
    offsetX: focus.x - (focus.x - zoom.offsetX) * appliedChange,
    offsetY: focus.y - (focus.y - zoom.offsetY) * appliedChange,
  };
}

export function panZoom(zoom: Zoom, changeX: number, changeY: number): Zoom {
  return { ...zoom, offsetX: zoom.offsetX + changeX, offsetY: zoom.offsetY + changeY };
}

/** Interpolates from `zoom` at a `progress` of 0 to the fit at 1. */
export function interpolateToFit(zoom: Zoom, progress: number): Zoom {
  const remainder = 1 - progress;
  return {
    factor: progress + zoom.factor * remainder,
    offsetX: zoom.offsetX * remainder,
    offsetY: zoom.offsetY * remainder,
  };
}

/** The zoom that turns a picture drawn at `from` into the picture at `to`. */
export function getRelativeZoom(from: Zoom, to: Zoom): Zoom {
  const factor = to.factor / from.factor;
  return {
    factor,
    offsetX: to.offsetX - factor * from.offsetX,
    offsetY: to.offsetY - factor * from.offsetY,
  };
}

/** Whether the picture drawn at `from` can stand in for the one at `to` during a gesture. */
export function canReuseDrawing(from: Zoom, to: Zoom): boolean {
  const { factor, offsetX, offsetY } = getRelativeZoom(from, to);
  return (
    Math.max(factor, 1 / factor) <= MAX_REUSE_FACTOR &&
    Math.hypot(offsetX, offsetY) <= MAX_REUSE_OFFSET
  );
}
