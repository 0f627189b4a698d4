import { sinDeg, tanDeg } from "../../geometry/angle";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createAngleField, createLengthField, createRadiusField, type Template } from "../template";
import { createRiseDimension, createRunDimension } from "./centerlineDimensions";

export const OFFSET: Template<"heightMm" | "angleDeg" | "cornerDistanceMm" | "runMm" | "radiusMm"> =
  {
    name: "Offset",
    noun: "offset",
    reference: "centerline",
    fields: {
      heightMm: createLengthField("Offset height", 250, 10),
      angleDeg: createAngleField("Angle", 45, 90),
      cornerDistanceMm: createLengthField("First corner at", 300, 12),
      runMm: createLengthField("Overall run", 850, 34),
      radiusMm: createRadiusField(100, 4),
    },

    getLimits({ heightMm, angleDeg, cornerDistanceMm, radiusMm }) {
      const setbackMm = radiusMm * tanDeg(angleDeg / 2);
      return [
        { field: "heightMm", minMm: 2 * setbackMm * sinDeg(angleDeg) },
        { field: "cornerDistanceMm", minMm: setbackMm },
        { field: "runMm", minMm: cornerDistanceMm + heightMm / tanDeg(angleDeg) + setbackMm },
      ];
    },

    buildShape: ({ heightMm, angleDeg, cornerDistanceMm, runMm, radiusMm }) => ({
      viewRotationDeg: 0,
      segments: [
        createStraight(cornerDistanceMm, "apex"),
        createBend(radiusMm, angleDeg, "L"),
        createStraight(heightMm / sinDeg(angleDeg), "apex"),
        createBend(radiusMm, angleDeg, "R"),
        createStraight(runMm - cornerDistanceMm - heightMm / tanDeg(angleDeg), "apex"),
      ],
    }),

    getFieldTargets: (layout, { heightMm, angleDeg, cornerDistanceMm }) => ({
      heightMm: {
        dimension: createRiseDimension({
          x: cornerDistanceMm + heightMm / tanDeg(angleDeg),
          y: heightMm,
        }),
      },
      angleDeg: { bendIndexes: "all" },
      cornerDistanceMm: { dimension: createRunDimension(layout, { x: cornerDistanceMm, y: 0 }) },
      runMm: { dimension: createRunDimension(layout, layout.endPoint), row: 2 },
      radiusMm: { bendIndexes: "all" },
    }),
  };
