import { createHeightDimension, createStraightDimension } from "../../geometry/dimension";
import { LENGTH_RULE } from "../../project/limits";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createLengthField, createRadiusField, type Template } from "../template";
import { createRunDimension } from "./centerlineDimensions";

const TOP_SEGMENT_INDEX = 4;

export const FRAME: Template<"widthMm" | "heightMm" | "gapMm" | "radiusMm"> = {
  name: "Frame",
  noun: "frame",
  reference: "outside",
  fields: {
    widthMm: createLengthField("Width", 1200, 48),
    heightMm: createLengthField("Height", 800, 32),
    gapMm: {
      ...createLengthField("Seam gap", 2, 0.0625),
      rule: { ...LENGTH_RULE, isMinIncluded: true },
    },
    radiusMm: createRadiusField(100, 4),
  },

  getLimits: ({ gapMm, radiusMm, halfDiameterMm }) => [
    { field: "widthMm", minMm: 2 * (radiusMm + halfDiameterMm) + gapMm },
    { field: "heightMm", minMm: 2 * (radiusMm + halfDiameterMm) },
  ],

  buildShape({ widthMm, heightMm, gapMm, radiusMm }) {
    const halfBase = createStraight((widthMm - gapMm) / 2, "outside");
    const side = createStraight(heightMm, "outside");
    const top = createStraight(widthMm, "outside");
    const corner = createBend(radiusMm, 90, "L");
    return {
      viewRotationDeg: 0,
      segments: [halfBase, corner, side, corner, top, corner, side, corner, halfBase],
    };
  },

  getFieldTargets: (layout, { halfDiameterMm }) => ({
    widthMm: {
      dimension: createStraightDimension(
        layout.segments,
        TOP_SEGMENT_INDEX,
        "outside",
        halfDiameterMm,
      ),
    },
    heightMm: { dimension: createHeightDimension(layout.bounds) },
    gapMm: { dimension: createRunDimension(layout, layout.endPoint) },
    radiusMm: { bendIndexes: "all" },
  }),
};
