import type { Shape } from "./drawing";
import { buildCenterlinePath, buildLinePath } from "./pathData";
import { getScreenPointBeside, getTubeWidth, type Scene } from "./scene";
import { convertToScreen } from "./viewport";
import type { Layout, Part, SegmentLayout } from "../geometry/layout";
import { movePoint, type Point } from "../geometry/point";
import { getMiddleHeadingDeg, getMiddlePoint } from "../geometry/segmentPoints";

export const CENTERLINE_DASHES = "9 3 2 3";
const ALLOWANCE_DASHES = "1.5 2.5";

/** With more segments in view, edges, dashes and end ticks are noise and slow to paint. */
const MAX_DETAILED_SEGMENT_COUNT = 60;
const EDGE_WIDTH = 1.25;
const TICK_OVERHANG = 5;
/** A bend shorter than this on screen gets only its center tick; three would merge. */
const MIN_THREE_TICK_LENGTH = 10;

/** The two physical ends of the blank, past the allowances. */
export function getBlankEnds(
  part: Part,
  { segments, endPoint }: Layout,
): { start: Point; end: Point } {
  const startHeadingDeg = segments[0]?.startHeadingDeg ?? 0;
  const endHeadingDeg = segments.at(-1)?.endHeadingDeg ?? 0;
  return {
    start: movePoint({ x: 0, y: 0 }, startHeadingDeg, -part.startAllowanceMm),
    end: movePoint(endPoint, endHeadingDeg, part.endAllowanceMm),
  };
}

export function buildAllowanceShape(scene: Scene): Shape {
  const { part, layout, viewport } = scene;
  const { start, end } = getBlankEnds(part, layout);
  const data =
    buildLinePath(convertToScreen(start, viewport), viewport.origin) +
    buildLinePath(convertToScreen(end, viewport), convertToScreen(layout.endPoint, viewport));
  return {
    kind: "path",
    data,
    stroke: "tubeEdge",
    strokeWidth: getTubeWidth(scene),
    dashArray: ALLOWANCE_DASHES,
  };
}

function createCenterlineShape(data: string): Shape {
  return { kind: "path", data, stroke: "centerline", strokeWidth: 1, dashArray: CENTERLINE_DASHES };
}

export function buildTubeShapes(scene: Scene, segments: readonly SegmentLayout[]): Shape[] {
  const data = buildCenterlinePath(segments, scene.viewport);
  const tubeWidth = getTubeWidth(scene);
  const body: Shape = { kind: "path", data, stroke: "tubeEdge", strokeWidth: tubeWidth };
  if (segments.length > MAX_DETAILED_SEGMENT_COUNT) return [{ ...body, stroke: "plainTube" }];
  return [
    body,
    { ...body, stroke: "tube", strokeWidth: tubeWidth - 2 * EDGE_WIDTH },
    createCenterlineShape(data),
  ];
}

function buildTickPath(scene: Scene, point: Point, headingDeg: number): string {
  const halfLength = getTubeWidth(scene) / 2 + TICK_OVERHANG;
  return buildLinePath(
    getScreenPointBeside(scene, point, headingDeg + 90, halfLength),
    getScreenPointBeside(scene, point, headingDeg - 90, halfLength),
  );
}

function buildCenterTickPath(scene: Scene, segment: SegmentLayout): string {
  return buildTickPath(scene, getMiddlePoint(segment), getMiddleHeadingDeg(segment));
}

function buildEndTicksPath(scene: Scene, segment: SegmentLayout): string {
  return (
    buildTickPath(scene, segment.startPoint, segment.startHeadingDeg) +
    buildTickPath(scene, segment.endPoint, segment.endHeadingDeg)
  );
}

/** Ticks at both ends of a segment and, on a bend, at its center. */
function buildSegmentTicksPath(scene: Scene, segment: SegmentLayout): string {
  if (segment.type === "straight") return buildEndTicksPath(scene, segment);
  const centerTick = buildCenterTickPath(scene, segment);
  if (segment.arcMm * scene.viewport.scale < MIN_THREE_TICK_LENGTH) return centerTick;
  return centerTick + buildEndTicksPath(scene, segment);
}

function buildTicksPath(scene: Scene, segments: readonly SegmentLayout[]): string {
  return segments.map((segment) => buildSegmentTicksPath(scene, segment)).join("");
}

/** The marks of each bend, and an error tick at each straight that is too short. */
export function buildTickShapes(scene: Scene, segments: readonly SegmentLayout[]): Shape[] {
  const bends = segments.filter((segment) => segment.type === "bend");
  const buildBendTicks =
    segments.length > MAX_DETAILED_SEGMENT_COUNT ? buildCenterTickPath : buildSegmentTicksPath;
  const tooShortStraights = segments.filter(
    (segment) => segment.type === "straight" && segment.isTooShort,
  );
  return [
    {
      kind: "path",
      data: bends.map((bend) => buildBendTicks(scene, bend)).join(""),
      stroke: "mark",
      strokeWidth: 1.5,
    },
    {
      kind: "path",
      data: buildTicksPath(scene, tooShortStraights),
      stroke: "error",
      strokeWidth: 5,
    },
  ];
}

export function buildHighlightShapes(scene: Scene, segments: readonly SegmentLayout[]): Shape[] {
  const data = buildCenterlinePath(segments, scene.viewport);
  const tubeWidth = getTubeWidth(scene);
  return [
    { kind: "path", data, stroke: "selectionHalo", strokeWidth: tubeWidth + 2 * TICK_OVERHANG },
    { kind: "path", data, stroke: "selection", strokeWidth: tubeWidth },
    createCenterlineShape(data),
    { kind: "path", data: buildTicksPath(scene, segments), stroke: "label", strokeWidth: 1.75 },
  ];
}
