// Pictures that explain a bender's values and its calibration. They are not to scale.

import type { Drawing, Size } from "./drawing";
import { buildMeasuredPart } from "./measuredPart";
import type { Measurement, MeasurementTarget } from "./measurementShapes";
import type { BendStart } from "../bender/corrections";
import { computeLayout } from "../geometry/computeLayout";
import { createStraightDimension, createWidthDimension, SIDES_DEG } from "../geometry/dimension";
import type { Point } from "../geometry/point";
import { createBend, createPart, createStraight } from "../project/segmentShapes";

const DIAMETER_MM = 50;
const DIE_RADIUS_MM = 300;
const MARK_MM = 330;
const BEND_START_MM = 420;
const MARK_OFFSET_MM = 150;

const STRAIGHT_TUBE = createPart([createStraight(1000, "tangent")], DIAMETER_MM);
const BENT_TUBE = createPart(
  [createStraight(330, "tangent"), createBend(130, 90, "L"), createStraight(260, "tangent")],
  DIAMETER_MM,
);
const LIGHTLY_BENT_TUBE = createPart(
  [
    createStraight(BEND_START_MM, "tangent"),
    createBend(700, 28, "L"),
    createStraight(120, "tangent"),
  ],
  DIAMETER_MM,
);

const DIE_TUBE = createPart(
  [createStraight(BEND_START_MM, "tangent"), createBend(DIE_RADIUS_MM, 90, "L")],
  DIAMETER_MM,
);
const HALF_BENT_TUBE = createPart(
  [
    createStraight(BEND_START_MM, "tangent"),
    createBend(130, 45, "L"),
    createStraight(300, "tangent"),
  ],
  DIAMETER_MM,
);

const TEST_BEND_PARTS = {
  die: DIE_TUBE,
  blank: STRAIGHT_TUBE,
  angle: BENT_TUBE,
  legs: BENT_TUBE,
  secondAngle: HALF_BENT_TUBE,
};

export type TestBendView = keyof typeof TEST_BEND_PARTS;

function createSpan(from: Point, to: Point, sideDeg: number): MeasurementTarget {
  return { dimension: { from, to, sideDeg, anchor: from } };
}

const DIAMETER_SPAN = createSpan(
  { x: 0, y: -DIAMETER_MM / 2 },
  { x: 0, y: DIAMETER_MM / 2 },
  SIDES_DEG.left,
);
const RADIUS_SPAN = createSpan(
  { x: BEND_START_MM, y: 0 },
  { x: BEND_START_MM, y: DIE_RADIUS_MM },
  SIDES_DEG.left,
);
const MARK_SPAN = createSpan({ x: 0, y: DIAMETER_MM / 2 }, { x: MARK_MM, y: 0 }, SIDES_DEG.above);

/** The test tube, with the measurement of the field `activeName` highlighted. */
export function buildTestBendIllustration(
  view: TestBendView,
  activeName: string | null,
  size: Size,
): Drawing {
  const part = TEST_BEND_PARTS[view];
  const layout = computeLayout(part);
  const createLeg = (index: number): MeasurementTarget => ({
    dimension: createStraightDimension(layout.segments, index, "outside", DIAMETER_MM / 2),
  });

  function listMeasurements(): Measurement[] {
    switch (view) {
      case "die":
        return [
          { target: DIAMETER_SPAN, text: "Ø", isHighlighted: activeName === "outerDiameterMm" },
          { target: RADIUS_SPAN, text: "Radius", isHighlighted: activeName === "radiusMm" },
        ];
      case "angle":
      case "secondAngle":
        return [{ target: { angleOfBendIndex: 0 }, text: "Angle", isHighlighted: true }];
      case "blank":
        return [
          {
            target: MARK_SPAN,
            text: "Mark at",
            isHighlighted: activeName === "markMm",
          },
          {
            target: { dimension: createWidthDimension(layout.bounds), row: 2 },
            text: "Cut length",
            isHighlighted: activeName === "cutLengthMm",
          },
          {
            target: { markPoint: { x: MARK_MM, y: 0 }, sideDeg: SIDES_DEG.below },
            text: "Mark",
            isHighlighted: false,
          },
        ];
      case "legs":
        return [
          {
            target: createLeg(0),
            text: "Clamped leg",
            isHighlighted: activeName === "clampedLegMm",
          },
          { target: createLeg(2), text: "Free leg", isHighlighted: activeName === "freeLegMm" },
          {
            target: { markPoint: { x: 0, y: 0 }, sideDeg: SIDES_DEG.above },
            text: "Clamped end",
            isHighlighted: false,
          },
        ];
    }
  }

  return buildMeasuredPart(part, layout, listMeasurements(), size);
}

/** A bend that starts before or after the mark, as seen from the clamped end on the left. */
export function buildMarkOffsetIllustration(bendStart: BendStart, size: Size): Drawing {
  const markPoint =
    bendStart === "after"
      ? { x: BEND_START_MM - MARK_OFFSET_MM, y: 0 }
      : { x: BEND_START_MM + MARK_OFFSET_MM, y: 16 };
  const measurements = [
    {
      target: { markPoint: { x: 0, y: 0 }, sideDeg: SIDES_DEG.below },
      text: "Clamp",
      isHighlighted: false,
    },
    {
      target: { markPoint: { x: BEND_START_MM, y: 0 }, sideDeg: SIDES_DEG.below },
      text: "Bend starts",
      isHighlighted: false,
    },
    { target: { markPoint, sideDeg: SIDES_DEG.above }, text: "Your mark", isHighlighted: true },
  ];
  return buildMeasuredPart(LIGHTLY_BENT_TUBE, computeLayout(LIGHTLY_BENT_TUBE), measurements, size);
}
