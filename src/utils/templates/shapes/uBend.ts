import { createHeightDimension, createWidthDimension } from "../../geometry/dimension";
import { LENGTH_TOLERANCE_MM } from "../../geometry/tolerance";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createLengthField, createRadiusField, type Template } from "../template";

export const U_BEND: Template<"widthMm" | "heightMm" | "radiusMm"> = {
  name: "U bend",
  noun: "U bend",
  reference: "outside",
  fields: {
    widthMm: createLengthField("Width", 600, 24),
    heightMm: createLengthField("Height", 400, 16),
    radiusMm: createRadiusField(100, 4),
  },

  getLimits: ({ radiusMm, halfDiameterMm }) => [
    { field: "widthMm", minMm: 2 * (radiusMm + halfDiameterMm) },
    { field: "heightMm", minMm: radiusMm + halfDiameterMm },
  ],

  buildShape({ widthMm, heightMm, radiusMm, halfDiameterMm }) {
    const leg = createStraight(heightMm, "outside");
    const corner = createBend(radiusMm, 90, "L");
    const isSemicircle = widthMm - 2 * (radiusMm + halfDiameterMm) <= LENGTH_TOLERANCE_MM;
    const base = isSemicircle
      ? [createBend(radiusMm, 180, "L")]
      : [corner, createStraight(widthMm, "outside"), corner];
    return { viewRotationDeg: 270, segments: [leg, ...base, leg] };
  },

  getFieldTargets: ({ bounds }) => ({
    widthMm: { dimension: createWidthDimension(bounds) },
    heightMm: { dimension: createHeightDimension(bounds) },
    radiusMm: { bendIndexes: "all" },
  }),
};
