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
import { getUnitVector } from "./point";
import { TURN_SIGNS } from "./segmentPoints";
import { computeSetbackMm } from "./setback";
import { LENGTH_TOLERANCE_MM } from "./tolerance";
import { getApplicableBender } from "../bender/dieMatch";
import type { BendShape, LengthReference, StraightShape } from "../project/schema";

/** Where the previous segment ends, and so where the next one starts. */
type SegmentEnd = Pick<SegmentLayout, "endPosMm" | "endPoint" | "endHeadingDeg" | "endTangent">;

/** The sum of the setbacks of the bends beside the straight at `index`. */
function computeMinLengthMm(part: Part, index: number, reference: LengthReference): number {
  if (reference === "tangent") return 0;
  let minLengthMm = 0;
  for (const neighbor of [part.segments[index - 1], part.segments[index + 1]]) {
    if (neighbor?.type === "bend") {
      minLengthMm += computeSetbackMm(neighbor, reference, getHalfDiameterMm(part));
    }
  }
  return minLengthMm;
}

function computeStraightLayout(
  straight: StraightShape,
  previous: SegmentEnd,
  minLengthMm: number,
): StraightLayout {
  const { endPosMm: startPosMm, endPoint: startPoint, endHeadingDeg, endTangent } = previous;
  const remainingMm = straight.lengthMm - minLengthMm;
  const tangentLengthMm = remainingMm > 0 ? remainingMm : 0;
  return {
    type: "straight",
    startPosMm,
    endPosMm: startPosMm + tangentLengthMm,
    startPoint,
    endPoint: {
      x: startPoint.x + tangentLengthMm * endTangent.x,
      y: startPoint.y + tangentLengthMm * endTangent.y,
    },
    startHeadingDeg: endHeadingDeg,
    endHeadingDeg,
    endTangent,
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
  const {
    endPosMm: startPosMm,
    endPoint: startPoint,
    endHeadingDeg: startHeadingDeg,
    endTangent: startTangent,
  } = previous;
  const arcLengthFactor = getApplicableBender(bender, radiusMm)?.arcLengthFactor ?? 1;
  const arcMm = arcLengthFactor * radiusMm * angleDeg * RADIANS_PER_DEGREE;
  const turnSign = TURN_SIGNS[direction];
  const endHeadingDeg = startHeadingDeg + turnSign * angleDeg;
  const endTangent = getUnitVector(endHeadingDeg);
  // The center lies this far to the left of the tube, and the left of (x, y) is (−y, x).
  const leftMm = turnSign * radiusMm;
  const center = {
    x: startPoint.x - leftMm * startTangent.y,
    y: startPoint.y + leftMm * startTangent.x,
  };
  return {
    type: "bend",
    startPosMm,
    endPosMm: startPosMm + arcMm,
    startPoint,
    endPoint: { x: center.x + leftMm * endTangent.y, y: center.y - leftMm * endTangent.x },
    startHeadingDeg,
    endHeadingDeg,
    endTangent,
    bendIndex,
    arcMm,
    center,
    radiusMm,
    angleDeg,
    direction,
  };
}

export function createBendMark({ bendIndex, startPosMm, endPosMm, arcMm }: BendLayout): BendMark {
  return { bendIndex, startMm: startPosMm, centerMm: startPosMm + arcMm / 2, endMm: endPosMm };
}

/** Derives the geometry, totals and centerline marks of a part. Nothing is rounded. */
export function computeLayout(part: Part): Layout {
  const startHeadingDeg = part.viewRotationDeg ?? 0;
  const segments: SegmentLayout[] = [];
  const marks: BendMark[] = [];
  let hasTooShortStraight = false;
  let previous: SegmentEnd = {
    endPosMm: part.startAllowanceMm,
    endPoint: { x: 0, y: 0 },
    endHeadingDeg: startHeadingDeg,
    endTangent: getUnitVector(startHeadingDeg),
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
        computeMinLengthMm(part, index, segment.lengthReference),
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
    bounds: computeTubeBounds(segments, getHalfDiameterMm(part)),
    hasTooShortStraight,
  };
}
