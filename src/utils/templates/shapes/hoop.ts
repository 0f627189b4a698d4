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

export const HOOP: Template<"width" | "height" | "topWidth" | "lean" | "radius"> = {
  name: "Hoop",
  noun: "hoop",
  reference: "outside",
  fields: {
    width: createLengthField("Width", 1500, 60),
    height: createLengthField("Height", 1000, 40),
    topWidth: createLengthField("Top width", 1200, 48),
    lean: createAngleField("Side lean", 20, 89),
    radius: createRadiusField(150, 6),
  },

  getLimits({ width, topWidth, lean, radius, halfDiameter }) {
    const sideSetbackMm = (radius + halfDiameter) * tanDeg(lean / 2);
    const topSetbackMm = (radius + halfDiameter) * tanDeg((90 - lean) / 2);
    const minInsetMm = (sideSetbackMm + topSetbackMm) * sinDeg(lean);
    return [
      { field: "width", minMm: 2 * (topSetbackMm + minInsetMm) + MIN_TOP_WIDTH_RANGE_MM },
      { field: "topWidth", minMm: 2 * topSetbackMm, maxMm: width - 2 * minInsetMm },
      { field: "height", minMm: (width - topWidth) / 2 / tanDeg(lean) + sideSetbackMm },
    ];
  },

  buildShape({ width, height, topWidth, lean, radius }) {
    const insetMm = (width - topWidth) / 2;
    const side = [
      createStraight(height - insetMm / tanDeg(lean), "outside"),
      createBend(radius, lean, "R"),
      createStraight(insetMm / sinDeg(lean), "outside"),
      createBend(radius, 90 - lean, "R"),
    ];
    return {
      viewRotationDeg: 90,
      segments: [...side, createStraight(topWidth, "outside"), ...[...side].reverse()],
    };
  },

  getFieldTargets: ({ segments, bounds }, { halfDiameter }) => ({
    width: { dimension: createWidthDimension(bounds) },
    height: { dimension: createHeightDimension(bounds) },
    topWidth: {
      dimension: createStraightDimension(segments, TOP_SEGMENT_INDEX, "outside", halfDiameter),
    },
    lean: { bendIndexes: [0, 3] },
    radius: { bendIndexes: "all" },
  }),
};
