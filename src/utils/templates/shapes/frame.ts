import { createHeightDimension, createStraightDimension } from "../../geometry/dimension";
import { LENGTH_RULE } from "../../project/limits";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createLengthField, createRadiusField, type Template } from "../template";
import { createRunDimension } from "./centerlineDimensions";

const TOP_SEGMENT_INDEX = 4;

export const FRAME: Template<"width" | "height" | "gap" | "radius"> = {
  name: "Frame",
  noun: "frame",
  reference: "outside",
  fields: {
    width: createLengthField("Width", 1200, 48),
    height: createLengthField("Height", 800, 32),
    gap: {
      ...createLengthField("Seam gap", 2, 0.0625),
      rule: { ...LENGTH_RULE, isMinIncluded: true },
    },
    radius: createRadiusField(100, 4),
  },

  getLimits: ({ gap, radius, halfDiameter }) => [
    { field: "width", minMm: 2 * (radius + halfDiameter) + gap },
    { field: "height", minMm: 2 * (radius + halfDiameter) },
  ],

  buildShape({ width, height, gap, radius }) {
    const halfBase = createStraight((width - gap) / 2, "outside");
    const side = createStraight(height, "outside");
    const top = createStraight(width, "outside");
    const corner = createBend(radius, 90, "L");
    return {
      viewRotationDeg: 0,
      segments: [halfBase, corner, side, corner, top, corner, side, corner, halfBase],
    };
  },

  getFieldTargets: (layout, { halfDiameter }) => ({
    width: {
      dimension: createStraightDimension(
        layout.segments,
        TOP_SEGMENT_INDEX,
        "outside",
        halfDiameter,
      ),
    },
    height: { dimension: createHeightDimension(layout.bounds) },
    gap: { dimension: createRunDimension(layout, layout.endPoint) },
    radius: { bendIndexes: "all" },
  }),
};
