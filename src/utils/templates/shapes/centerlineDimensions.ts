// Dimensions of a shape that starts at the origin and runs along the x axis.

import { SIDES_DEG, type Dimension } from "../../geometry/dimension";
import type { Layout } from "../../geometry/layout";
import type { Point } from "../../geometry/point";

/** From the start of the tube along the run to `point`. */
export function createRunDimension({ bounds }: Layout, point: Point): Dimension {
  return {
    from: { x: 0, y: 0 },
    to: point,
    sideDeg: SIDES_DEG.below,
    anchor: { x: 0, y: bounds.minY },
  };
}

/** From the start of the tube up to `point`. */
export function createRiseDimension(point: Point): Dimension {
  const start = { x: 0, y: 0 };
  return { from: start, to: point, sideDeg: SIDES_DEG.left, anchor: start };
}
