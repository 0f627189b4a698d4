import { sinDeg, tanDeg } from "../../geometry/angle";
import {
  createHeightDimension,
  createStraightDimension,
  createWidthDimension,
} from "../../geometry/dimension";
import { createBend, createStraight } from "../../project/segmentShapes";
import { MM_PER_INCH } from "../../units/units";
import { createAngleField, createLengthField, createRadiusField, type Template } from "../template";

const TOP_SEGMENT_INDEX = 4;
/** The coarsest display step, so that the top width's limits stay in order when rounded inward. */
const MIN_TOP_WIDTH_RANGE_MM = MM_PER_INCH / 16;

export const HOOP: Template<"widthMm" | "heightMm" | "topWidthMm" | "leanDeg" | "radiusMm"> = {
  name: "Hoop",
  noun: "hoop",
  reference: "outside",
  fields: {
    widthMm: createLengthField("Width", 1500, 60),
    heightMm: createLengthField("Height", 1000, 40),
    topWidthMm: createLengthField("Top width", 1200, 48),
    leanDeg: createAngleField("Side lean", 20, 89),
    radiusMm: createRadiusField(150, 6),
  },

  getLimits({ widthMm, topWidthMm, leanDeg, radiusMm, halfDiameterMm }) {
    const sideSetbackMm = (radiusMm + halfDiameterMm) * tanDeg(leanDeg / 2);
    const topSetbackMm = (radiusMm + halfDiameterMm) * tanDeg((90 - leanDeg) / 2);
    const minInsetMm = (sideSetbackMm + topSetbackMm) * sinDeg(leanDeg);
    return [
      { field: "widthMm", minMm: 2 * (topSetbackMm + minInsetMm) + MIN_TOP_WIDTH_RANGE_MM },
      { field: "topWidthMm", minMm: 2 * topSetbackMm, maxMm: widthMm - 2 * minInsetMm },
      { field: "heightMm", minMm: (widthMm - topWidthMm) / 2 / tanDeg(leanDeg) + sideSetbackMm },
    ];
  },

  buildShape({ widthMm, heightMm, topWidthMm, leanDeg, radiusMm }) {
    const insetMm = (widthMm - topWidthMm) / 2;
    const side = [
      createStraight(heightMm - insetMm / tanDeg(leanDeg), "outside"),
      createBend(radiusMm, leanDeg, "R"),
      createStraight(insetMm / sinDeg(leanDeg), "outside"),
      createBend(radiusMm, 90 - leanDeg, "R"),
    ];
    return {
      viewRotationDeg: 90,
      segments: [...side, createStraight(topWidthMm, "outside"), ...[...side].reverse()],
    };
  },

  getFieldTargets: ({ segments, bounds }, { halfDiameterMm }) => ({
    widthMm: { dimension: createWidthDimension(bounds) },
    heightMm: { dimension: createHeightDimension(bounds) },
    topWidthMm: {
      dimension: createStraightDimension(segments, TOP_SEGMENT_INDEX, "outside", halfDiameterMm),
    },
    leanDeg: { bendIndexes: [0, 3] },
    radiusMm: { bendIndexes: "all" },
  }),
};
