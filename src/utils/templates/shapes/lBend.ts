import { createStraightDimension } from "../../geometry/dimension";
import { computeSetbackMm } from "../../geometry/setback";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createAngleField, createLengthField, createRadiusField, type Template } from "../template";

export const L_BEND: Template<"firstLegMm" | "secondLegMm" | "angleDeg" | "radiusMm"> = {
  name: "L bend",
  noun: "L bend",
  reference: "outside",
  fields: {
    firstLegMm: createLengthField("First leg", 500, 20),
    secondLegMm: createLengthField("Second leg", 400, 16),
    angleDeg: createAngleField("Angle", 90, 180),
    radiusMm: createRadiusField(100, 4),
  },

  getLimits({ angleDeg, radiusMm, halfDiameterMm }) {
    const minMm = computeSetbackMm({ radiusMm, angleDeg }, "outside", halfDiameterMm);
    return [
      { field: "firstLegMm", minMm },
      { field: "secondLegMm", minMm },
    ];
  },

  buildShape: ({ firstLegMm, secondLegMm, angleDeg, radiusMm }) => ({
    viewRotationDeg: 0,
    segments: [
      createStraight(firstLegMm, "outside"),
      createBend(radiusMm, angleDeg, "L"),
      createStraight(secondLegMm, "outside"),
    ],
  }),

  getFieldTargets: ({ segments }, { halfDiameterMm }) => ({
    firstLegMm: { dimension: createStraightDimension(segments, 0, "outside", halfDiameterMm) },
    secondLegMm: { dimension: createStraightDimension(segments, 2, "outside", halfDiameterMm) },
    angleDeg: { bendIndexes: "all" },
    radiusMm: { bendIndexes: "all" },
  }),
};
