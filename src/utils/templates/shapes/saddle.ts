import { cosDeg, sinDeg, tanDeg } from "../../geometry/angle";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createAngleField, createLengthField, createRadiusField, type Template } from "../template";
import { createRiseDimension, createRunDimension } from "./centerlineDimensions";

/** How far the corner of the center bend lies above the crest of its centerline. */
function computeCornerRiseMm(radiusMm: number, centerAngleDeg: number): number {
  return radiusMm * (1 / cosDeg(centerAngleDeg / 2) - 1);
}

export const SADDLE: Template<"heightMm" | "angleDeg" | "centerDistanceMm" | "runMm" | "radiusMm"> =
  {
    name: "Saddle",
    noun: "saddle",
    reference: "centerline",
    fields: {
      heightMm: createLengthField("Saddle height", 200, 8),
      angleDeg: createAngleField("Center angle", 90, 90),
      centerDistanceMm: createLengthField("Center at", 500, 20),
      runMm: createLengthField("Overall run", 1000, 40),
      radiusMm: createRadiusField(100, 4),
    },

    getLimits({ heightMm, angleDeg, centerDistanceMm, radiusMm }) {
      const sideAngleDeg = angleDeg / 2;
      const cornerRiseMm = computeCornerRiseMm(radiusMm, angleDeg);
      const sideSetbackMm = radiusMm * tanDeg(sideAngleDeg / 2);
      const minSlopeLengthMm = sideSetbackMm + radiusMm * tanDeg(sideAngleDeg);
      const halfWidthMm = (heightMm + cornerRiseMm) / tanDeg(sideAngleDeg) + sideSetbackMm;
      return [
        { field: "heightMm", minMm: minSlopeLengthMm * sinDeg(sideAngleDeg) - cornerRiseMm },
        { field: "centerDistanceMm", minMm: halfWidthMm },
        { field: "runMm", minMm: centerDistanceMm + halfWidthMm },
      ];
    },

    buildShape({ heightMm, angleDeg, centerDistanceMm, runMm, radiusMm }) {
      const sideAngleDeg = angleDeg / 2;
      const cornerHeightMm = heightMm + computeCornerRiseMm(radiusMm, angleDeg);
      const slopeRunMm = cornerHeightMm / tanDeg(sideAngleDeg);
      const slope = createStraight(cornerHeightMm / sinDeg(sideAngleDeg), "apex");
      const sideBend = createBend(radiusMm, sideAngleDeg, "L");
      return {
        viewRotationDeg: 0,
        segments: [
          createStraight(centerDistanceMm - slopeRunMm, "apex"),
          sideBend,
          slope,
          createBend(radiusMm, angleDeg, "R"),
          slope,
          sideBend,
          createStraight(runMm - centerDistanceMm - slopeRunMm, "apex"),
        ],
      };
    },

    getFieldTargets(layout, { heightMm, centerDistanceMm }) {
      const crest = { x: centerDistanceMm, y: heightMm };
      return {
        heightMm: { dimension: createRiseDimension(crest) },
        angleDeg: { bendIndexes: [1] },
        centerDistanceMm: { dimension: createRunDimension(layout, crest) },
        runMm: { dimension: createRunDimension(layout, layout.endPoint), row: 2 },
        radiusMm: { bendIndexes: "all" },
      };
    },
  };
