import { createHeightDimension, createWidthDimension } from "../../geometry/dimension";
import { LENGTH_TOLERANCE_MM } from "../../geometry/tolerance";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createLengthField, createRadiusField, type Template } from "../template";

export const U_BEND: Template<"width" | "height" | "radius"> = {
  name: "U bend",
  noun: "U bend",
  reference: "outside",
  fields: {
    width: createLengthField("Width", 600, 24),
    height: createLengthField("Height", 400, 16),
    radius: createRadiusField(100, 4),
  },

  getLimits: ({ radius, halfDiameter }) => [
    { field: "width", minMm: 2 * (radius + halfDiameter) },
    { field: "height", minMm: radius + halfDiameter },
  ],

  buildShape({ width, height, radius, halfDiameter }) {
    const leg = createStraight(height, "outside");
    const corner = createBend(radius, 90, "L");
    const isSemicircle = width - 2 * (radius + halfDiameter) <= LENGTH_TOLERANCE_MM;
    const base = isSemicircle
      ? [createBend(radius, 180, "L")]
      : [corner, createStraight(width, "outside"), corner];
    return { viewRotationDeg: 270, segments: [leg, ...base, leg] };
  },

  getFieldTargets: ({ bounds }) => ({
    width: { dimension: createWidthDimension(bounds) },
    height: { dimension: createHeightDimension(bounds) },
    radius: { bendIndexes: "all" },
  }),
};
