import { cosDeg, sinDeg, tanDeg } from "../../geometry/angle";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createAngleField, createLengthField, createRadiusField, type Template } from "../template";
import { createRiseDimension, createRunDimension } from "./centerlineDimensions";

/** How far the corner of the center bend lies above the crest of its centerline. */
function computeCornerRiseMm(radiusMm: number, centerAngleDeg: number): number {
  return radiusMm * (1 / cosDeg(centerAngleDeg / 2) - 1);
}

export const SADDLE: Template<"height" | "angle" | "centerDistance" | "run" | "radius"> = {
  name: "Saddle",
  noun: "saddle",
  reference: "centerline",
  fields: {
    height: createLengthField("Saddle height", 200, 8),
    angle: createAngleField("Center angle", 90, 90),
    centerDistance: createLengthField("Center at", 500, 20),
    run: createLengthField("Overall run", 1000, 40),
    radius: createRadiusField(100, 4),
  },

  getLimits({ height, angle, centerDistance, radius }) {
    const sideAngle = angle / 2;
    const cornerRiseMm = computeCornerRiseMm(radius, angle);
    const sideSetbackMm = radius * tanDeg(sideAngle / 2);
    const minSlopeLengthMm = sideSetbackMm + radius * tanDeg(sideAngle);
    const halfWidthMm = (height + cornerRiseMm) / tanDeg(sideAngle) + sideSetbackMm;
    return [
      { field: "height", minMm: minSlopeLengthMm * sinDeg(sideAngle) - cornerRiseMm },
      { field: "centerDistance", minMm: halfWidthMm },
      { field: "run", minMm: centerDistance + halfWidthMm },
    ];
  },

  buildShape({ height, angle, centerDistance, run, radius }) {
    const sideAngle = angle / 2;
    const cornerHeightMm = height + computeCornerRiseMm(radius, angle);
    const slopeRunMm = cornerHeightMm / tanDeg(sideAngle);
    const slope = createStraight(cornerHeightMm / sinDeg(sideAngle), "apex");
    const sideBend = createBend(radius, sideAngle, "L");
    return {
      viewRotationDeg: 0,
      segments: [
        createStraight(centerDistance - slopeRunMm, "apex"),
        sideBend,
        slope,
        createBend(radius, angle, "R"),
        slope,
        sideBend,
        createStraight(run - centerDistance - slopeRunMm, "apex"),
      ],
    };
  },

  getFieldTargets(layout, { height, centerDistance }) {
    const crest = { x: centerDistance, y: height };
    return {
      height: { dimension: createRiseDimension(crest) },
      angle: { bendIndexes: [1] },
      centerDistance: { dimension: createRunDimension(layout, crest) },
      run: { dimension: createRunDimension(layout, layout.endPoint), row: 2 },
      radius: { bendIndexes: "all" },
    };
  },
};
