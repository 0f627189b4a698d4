import { clamp } from "../clamp";
import { buildCapsulePath, buildPolygonPath } from "./pathData";
import {
  createScreenBounds,
  getScreenPointBeside,
  getTubeWidth,
  type Annotation,
  type Scene,
} from "./scene";
import { getBlankEnds } from "./tubeShapes";
import { cosDeg, sinDeg } from "../geometry/angle";
import { movePoint } from "../geometry/point";

const ARROW_GAP = 4;
const ARROW_SIDE = 12;
const TEXT_HALF_WIDTH = 19;
const TEXT_HALF_HEIGHT = 7;

/** An arrow that points into the start of the blank, and the word START. */
export function buildStartMarker(scene: Scene): Annotation {
  const startHeadingDeg = scene.layout.segments[0]?.startHeadingDeg ?? 0;
  const { start } = getBlankEnds(scene.part, scene.layout);
  const tip = getScreenPointBeside(scene, start, startHeadingDeg, -ARROW_GAP);
  const corners = [150, -150].map((offsetDeg) =>
    movePoint(tip, offsetDeg - startHeadingDeg, ARROW_SIDE),
  );

  // The text sits above a level tube and to the right of an upright one.
  const arrowCenter = movePoint(tip, -startHeadingDeg, -ARROW_SIDE / 2);
  const isLevel = Math.abs(cosDeg(startHeadingDeg)) > Math.abs(sinDeg(startHeadingDeg));
  const center = isLevel
    ? { x: arrowCenter.x + 8, y: arrowCenter.y - clamp(getTubeWidth(scene) / 2, 6, 40) - 11 }
    : { x: arrowCenter.x + TEXT_HALF_WIDTH + 9, y: arrowCenter.y };

  return {
    occupiedAreas: [createScreenBounds(center, TEXT_HALF_WIDTH, TEXT_HALF_HEIGHT)],
    shapes: [
      {
        kind: "path",
        data: buildPolygonPath([tip, ...corners]),
        fill: "start",
        stroke: "background",
        strokeWidth: 1,
      },
      {
        kind: "path",
        data: buildCapsulePath(
          center,
          TEXT_HALF_HEIGHT,
          2 * (TEXT_HALF_WIDTH - TEXT_HALF_HEIGHT),
          0,
        ),
        fill: "background",
      },
      { kind: "text", text: "START", center, fontSize: 10.5, fill: "start" },
    ],
  };
}
