import { createStraightDimension } from "../../geometry/dimension";
import { computeSetbackMm } from "../../geometry/setback";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createAngleField, createLengthField, createRadiusField, type Template } from "../template";

export const L_BEND: Template<"firstLeg" | "secondLeg" | "angle" | "radius"> = {
  name: "L bend",
  noun: "L bend",
  reference: "outside",
  fields: {
    firstLeg: createLengthField("First leg", 500, 20),
    secondLeg: createLengthField("Second leg", 400, 16),
    angle: createAngleField("Angle", 90, 180),
    radius: createRadiusField(100, 4),
  },

  getLimits({ angle, radius, halfDiameter }) {
    const minMm = computeSetbackMm({ radiusMm: radius, angleDeg: angle }, "outside", halfDiameter);
    return [
      { field: "firstLeg", minMm },
      { field: "secondLeg", minMm },
    ];
  },

  buildShape: ({ firstLeg, secondLeg, angle, radius }) => ({
    viewRotationDeg: 0,
    segments: [
      createStraight(firstLeg, "outside"),
      createBend(radius, angle, "L"),
      createStraight(secondLeg, "outside"),
    ],
  }),

  getFieldTargets: ({ segments }, { halfDiameter }) => ({
    firstLeg: { dimension: createStraightDimension(segments, 0, "outside", halfDiameter) },
    secondLeg: { dimension: createStraightDimension(segments, 2, "outside", halfDiameter) },
    angle: { bendIndexes: "all" },
    radius: { bendIndexes: "all" },
  }),
};
