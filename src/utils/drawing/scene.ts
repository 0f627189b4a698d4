import type { Shape, Size } from "./drawing";
import { convertToScreen, type Viewport } from "./viewport";
import type { Bounds, Layout, Part } from "../geometry/layout";
import { movePoint, type Point } from "../geometry/point";

const MIN_TUBE_WIDTH = 9;

/** A part as seen through a viewport: the input of every shape builder. */
export interface Scene {
  part: Part;
  layout: Layout;
  size: Size;
  viewport: Viewport;
}

/** Shapes that include a text, with the screen areas that segment labels must not cover. */
export interface Annotation {
  shapes: Shape[];
  occupiedAreas: Bounds[];
}

/** The tube is drawn at its true diameter unless that is too thin to see. */
export function getTubeWidth({ part, viewport }: Scene): number {
  return Math.max((part.outerDiameterMm ?? 0) * viewport.scale, MIN_TUBE_WIDTH);
}

/** The screen position `distance` dp from the part's `point`, along the part's `headingDeg`. */
export function getScreenPointBeside(
  { viewport }: Scene,
  point: Point,
  headingDeg: number,
  distance: number,
): Point {
  return movePoint(convertToScreen(point, viewport), -headingDeg, distance);
}

export function createScreenBounds({ x, y }: Point, halfWidth: number, halfHeight: number): Bounds {
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

/** Omits the segments that cannot reach the screen, whose dashes would still cost time to draw. */
export function getVisibleIndexes(scene: Scene): number[] {
  const { layout, size, viewport } = scene;
  const tubeWidth = getTubeWidth(scene);
  const visibleIndexes: number[] = [];
  layout.segments.forEach((segment, index) => {
    const { x, y } = convertToScreen(segment.startPoint, viewport);
    const extentMm = segment.type === "bend" ? 2 * segment.radiusMm : segment.tangentLengthMm;
    const margin = extentMm * viewport.scale + tubeWidth;
    if (x > -margin && x < size.width + margin && y > -margin && y < size.height + margin) {
      visibleIndexes.push(index);
    }
  });
  return visibleIndexes;
}
