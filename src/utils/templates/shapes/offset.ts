import { sinDeg, tanDeg } from "../../geometry/angle";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createAngleField, createLengthField, createRadiusField, type Template } from "../template";
import { createRiseDimension, createRunDimension } from "./centerlineDimensions";

export const OFFSET: Template<"height" | "angle" | "cornerDistance" | "run" | "radius"> = {
  name: "Offset",
  noun: "offset",
  reference: "centerline",
  fields: {
    height: createLengthField("Offset height", 250, 10),
    angle: createAngleField("Angle", 45, 90),
    cornerDistance: createLengthField("First corner at", 300, 12),
    run: createLengthField("Overall run", 850, 34),
    radius: createRadiusField(100, 4),
  },

  getLimits({ height, angle, cornerDistance, radius }) {
    const setbackMm = radius * tanDeg(angle / 2);
    return [
      { field: "height", minMm: 2 * setbackMm * sinDeg(angle) },
      { field: "cornerDistance", minMm: setbackMm },
      { field: "run", minMm: cornerDistance + height / tanDeg(angle) + setbackMm },
    ];
  },

  buildShape: ({ height, angle, cornerDistance, run, radius }) => ({
    viewRotationDeg: 0,
    segments: [
      createStraight(cornerDistance, "apex"),
      createBend(radius, angle, "L"),
      createStraight(height / sinDeg(angle), "apex"),
      createBend(radius, angle, "R"),
      createStraight(run - cornerDistance - height / tanDeg(angle), "apex"),
    ],
  }),

  getFieldTargets: (layout, { height, angle, cornerDistance }) => ({
    height: {
      dimension: createRiseDimension({ x: cornerDistance + height / tanDeg(angle), y: height }),
    },
    angle: { bendIndexes: "all" },
    cornerDistance: { dimension: createRunDimension(layout, { x: cornerDistance, y: 0 }) },
    run: { dimension: createRunDimension(layout, layout.endPoint), row: 2 },
    radius: { bendIndexes: "all" },
  }),
};
