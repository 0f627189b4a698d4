import { RADIANS_PER_DEGREE } from "./angle";
import { computeTubeBounds } from "./bounds";
import {
  getHalfDiameterMm,
  type BendLayout,
  type BendMark,
  type Layout,
  type Part,
  type SegmentLayout,
  type StraightLayout,
} from "./layout";
import { movePoint } from "./point";
import { TURN_SIGNS } from "./segmentPoints";
import { computeSetbackMm } from "./setback";
import { LENGTH_TOLERANCE_MM } from "./tolerance";
import { getApplicableBender } from "../bender/dieMatch";
import type { BendShape, SegmentShape, StraightShape } from "../project/schema";

/** Where the previous segment ends, and so where the next one starts. */
type SegmentEnd = Pick<SegmentLayout, "endPosMm" | "endPoint" | "endHeadingDeg">;

function computeAdjacentSetbackMm(
  straight: StraightShape,
  neighbor: SegmentShape | undefined,
  halfDiameterMm: number,
): number {
  if (neighbor?.type !== "bend") return 0;
  return computeSetbackMm(neighbor, straight.lengthReference, halfDiameterMm);
}

function computeStraightLayout(
  straight: StraightShape,
  previous: SegmentEnd,
  minLengthMm: number,
): StraightLayout {
  const remainingMm = straight.lengthMm - minLengthMm;
  const tangentLengthMm = Math.max(remainingMm, 0);
  return {
    type: "straight",
    startPosMm: previous.endPosMm,
    endPosMm: previous.endPosMm + tangentLengthMm,
    startPoint: previous.endPoint,
    endPoint: movePoint(previous.endPoint, previous.endHeadingDeg, tangentLengthMm),
    startHeadingDeg: previous.endHeadingDeg,
    endHeadingDeg: previous.endHeadingDeg,
    tangentLengthMm,
    minLengthMm,
    isTooShort: remainingMm < -LENGTH_TOLERANCE_MM,
  };
}

function computeBendLayout(
  { radiusMm, angleDeg, direction }: BendShape,
  previous: SegmentEnd,
  bendIndex: number,
  bender: Part["bender"],
): BendLayout {
  const arcLengthFactor = getApplicableBender(bender, radiusMm)?.arcLengthFactor ?? 1;
  const arcMm = arcLengthFactor * radiusMm * angleDeg * RADIANS_PER_DEGREE;
  const turnSign = TURN_SIGNS[direction];
  const center = movePoint(previous.endPoint, previous.endHeadingDeg + 90 * turnSign, radiusMm);
  const endHeadingDeg = previous.endHeadingDeg + turnSign * angleDeg;
  return {
    type: "bend",
    startPosMm: previous.endPosMm,
    endPosMm: previous.endPosMm + arcMm,
    startPoint: previous.endPoint,
    endPoint: movePoint(center, endHeadingDeg - 90 * turnSign, radiusMm),
    startHeadingDeg: previous.endHeadingDeg,
    endHeadingDeg,
    bendIndex,
    arcMm,
    center,
    radiusMm,
    angleDeg,
    direction,
  };
}

function createBendMark({ bendIndex, startPosMm, endPosMm, arcMm }: BendLayout): BendMark {
  return { bendIndex, startMm: startPosMm, centerMm: startPosMm + arcMm / 2, endMm: endPosMm };
}

/** Derives the geometry, totals and centerline marks of a part. Nothing is rounded. */
export function computeLayout(part: Part): Layout {
  const halfDiameterMm = getHalfDiameterMm(part);
  const segments: SegmentLayout[] = [];
  const marks: BendMark[] = [];
  let hasTooShortStraight = false;
  let previous: SegmentEnd = {
    endPosMm: part.startAllowanceMm,
    endPoint: { x: 0, y: 0 },
    endHeadingDeg: part.viewRotationDeg ?? 0,
  };

  part.segments.forEach((segment, index) => {
    let current: SegmentLayout;
    if (segment.type === "bend") {
      current = computeBendLayout(segment, previous, marks.length, part.bender);
      marks.push(createBendMark(current));
    } else {
      current = computeStraightLayout(
        segment,
        previous,
        computeAdjacentSetbackMm(segment, part.segments[index - 1], halfDiameterMm) +
          computeAdjacentSetbackMm(segment, part.segments[index + 1], halfDiameterMm),
      );
      hasTooShortStraight ||= current.isTooShort;
    }
    segments.push(current);
    previous = current;
  });

  return {
    segments,
    marks,
    developedMm: previous.endPosMm - part.startAllowanceMm,
    blankMm: previous.endPosMm + part.endAllowanceMm,
    endPoint: previous.endPoint,
    bounds: computeTubeBounds(segments, halfDiameterMm),
    hasTooShortStraight,
  };
}
