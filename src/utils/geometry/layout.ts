import type { Point } from "./point";
import type { Direction, Project, SegmentShape } from "../project/schema";

/** The fields of a project that determine its geometry. */
export interface Part
  extends
    Pick<Project, "outerDiameterMm" | "startAllowanceMm" | "endAllowanceMm">,
    Partial<Pick<Project, "viewRotationDeg" | "bender">> {
  segments: readonly SegmentShape[];
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

interface BaseSegmentLayout {
  /** Positions along the straight blank, from its physical start. */
  startPosMm: number;
  endPosMm: number;
  startPoint: Point;
  endPoint: Point;
  /** Headings are counterclockwise from the x axis and accumulate past 360°. */
  startHeadingDeg: number;
  endHeadingDeg: number;
  /** The unit vector of `endHeadingDeg`, which saves its users the trigonometry. */
  endTangent: Point;
}

export interface StraightLayout extends BaseSegmentLayout {
  type: "straight";
  /** The straight tube between the adjacent bends; 0 when `isTooShort`. */
  tangentLengthMm: number;
  /** How much of the typed length lies within the adjacent bends: the sum of their setbacks. */
  minLengthMm: number;
  /** Whether the typed length is below `minLengthMm`. */
  isTooShort: boolean;
}

export interface BendLayout extends BaseSegmentLayout {
  type: "bend";
  /** Counts bends only, from 0. */
  bendIndex: number;
  /** The tube that the bend consumes, including the bender's arc length factor. */
  arcMm: number;
  center: Point;
  radiusMm: number;
  angleDeg: number;
  direction: Direction;
}

export type SegmentLayout = StraightLayout | BendLayout;

/** The centerline marks of one bend, from the physical start of the blank. */
export interface BendMark {
  bendIndex: number;
  startMm: number;
  centerMm: number;
  endMm: number;
}

/** Everything derived from a part. Points are in millimeters, y-up, in the displayed orientation. */
export interface Layout {
  segments: SegmentLayout[];
  marks: BendMark[];
  developedMm: number;
  blankMm: number;
  endPoint: Point;
  /** Without allowances; over the tube's outside when its diameter is known, else its centerline. */
  bounds: Bounds;
  /** While true, the totals and marks describe no real part and must not be shown. */
  hasTooShortStraight: boolean;
}

/** 0 when the outer diameter is unknown, which reduces the tube to its centerline. */
export function getHalfDiameterMm({ outerDiameterMm }: Pick<Part, "outerDiameterMm">): number {
  return (outerDiameterMm ?? 0) / 2;
}
