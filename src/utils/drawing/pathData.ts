import { convertToScreen, type Viewport } from "./viewport";
import type { BendLayout, SegmentLayout } from "../geometry/layout";
import { movePoint, type Point } from "../geometry/point";
import { getMiddlePoint } from "../geometry/segmentPoints";
import type { Direction } from "../project/schema";

/** SVG finds an arc's center from its rounded ends, which is ill-conditioned near 180°. */
const MAX_SINGLE_ARC_DEG = 135;

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function buildLinePath(from: Point, to: Point): string {
  return `M${formatPoint(from)}L${formatPoint(to)}`;
}

export function buildPolygonPath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join("L")}Z`;
}

export function buildRectanglePath(
  left: number,
  top: number,
  right: number,
  bottom: number,
): string {
  return buildPolygonPath([
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ]);
}

/** A rectangle of `straightLength` along `headingDeg`, with a semicircle at each end. */
export function buildCapsulePath(
  center: Point,
  radius: number,
  straightLength: number,
  headingDeg: number,
): string {
  const [first, second] = [headingDeg, headingDeg + 180].map((endHeadingDeg) => {
    const end = movePoint(center, endHeadingDeg, straightLength / 2);
    const [start, tip, finish] = [-90, 0, 90].map((offsetDeg) =>
      formatPoint(movePoint(end, endHeadingDeg + offsetDeg, radius)),
    );
    return `${start}A${radius} ${radius} 0 0 1 ${tip}A${radius} ${radius} 0 0 1 ${finish}`;
  });
  return `M${first}L${second}Z`;
}

export function buildCirclePath({ x, y }: Point, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 0 1`;
  return `M${formatPoint({ x: x - radius, y })}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}

/** An arc command without its end point. */
function formatArc(radius: number, direction: Direction): string {
  const roundedRadius = Math.round(radius * 100) / 100;
  // Sweep flag 0 is counterclockwise on the screen.
  return `A${roundedRadius} ${roundedRadius} 0 0 ${direction === "L" ? 0 : 1} `;
}

export function buildArcPath(from: Point, to: Point, radius: number, direction: Direction): string {
  return `M${formatPoint(from)}${formatArc(radius, direction)}${formatPoint(to)}`;
}

function buildArcCommands(bend: BendLayout, viewport: Viewport): string {
  const command = formatArc(bend.radiusMm * viewport.scale, bend.direction);
  const lastArc = command + formatPoint(convertToScreen(bend.endPoint, viewport));
  if (bend.angleDeg <= MAX_SINGLE_ARC_DEG) return lastArc;
  return command + formatPoint(convertToScreen(getMiddlePoint(bend), viewport)) + lastArc;
}

/** The centerline of `segments`. A segment that does not follow the previous one starts a subpath. */
export function buildCenterlinePath(
  segments: readonly SegmentLayout[],
  viewport: Viewport,
): string {
  let data = "";
  let previousEndPoint: Point | undefined;
  for (const segment of segments) {
    if (segment.startPoint !== previousEndPoint) {
      data += `M${formatPoint(convertToScreen(segment.startPoint, viewport))}`;
    }
    data +=
      segment.type === "bend"
        ? buildArcCommands(segment, viewport)
        : `L${formatPoint(convertToScreen(segment.endPoint, viewport))}`;
    previousEndPoint = segment.endPoint;
  }
  return data;
}
