import { RADIANS_PER_DEGREE } from "./angle";

export interface Point {
  x: number;
  y: number;
}

export function getUnitVector(headingDeg: number): Point {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return { x: Math.cos(headingRad), y: Math.sin(headingRad) };
}

/** Moves `point` by `distance` along `headingDeg`, measured from the x axis toward the y axis. */
export function movePoint(point: Point, headingDeg: number, distance: number): Point {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return {
    x: point.x + distance * Math.cos(headingRad),
    y: point.y + distance * Math.sin(headingRad),
  };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getHeadingDeg(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x) / RADIANS_PER_DEGREE;
}

export function getMidpoint(from: Point, to: Point): Point {
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

/** The signed distance from `from` to `to`, measured along `headingDeg`. */
export function getDistanceAlong(from: Point, to: Point, headingDeg: number): number {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return (to.x - from.x) * Math.cos(headingRad) + (to.y - from.y) * Math.sin(headingRad);
}
