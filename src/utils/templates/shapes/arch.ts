import { RADIANS_PER_DEGREE } from "../../geometry/angle";
import { createHeightDimension, createWidthDimension } from "../../geometry/dimension";
import { LENGTH_TOLERANCE_MM } from "../../geometry/tolerance";
import { RADIUS_RULE } from "../../project/limits";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createLengthField, type Template } from "../template";

export const ARCH: Template<"span" | "rise"> = {
  name: "Arch",
  noun: "arch",
  reference: "outside",
  fields: {
    span: createLengthField("Span", 3000, 120),
    rise: createLengthField("Rise", 900, 36),
  },

  getLimits({ span, halfDiameter }) {
    const maxOuterRadiusMm = RADIUS_RULE.max + halfDiameter;
    return [
      { field: "span", minMm: 4 * halfDiameter },
      {
        field: "rise",
        minMm: maxOuterRadiusMm - Math.sqrt(maxOuterRadiusMm ** 2 - (span / 2) ** 2),
      },
    ];
  },

  buildShape({ span, rise, halfDiameter }) {
    const legLengthMm = rise - span / 2;
    if (legLengthMm > LENGTH_TOLERANCE_MM) {
      const leg = createStraight(legLengthMm, "tangent");
      return {
        viewRotationDeg: 90,
        segments: [leg, createBend(span / 2 - halfDiameter, 180, "R"), leg],
      };
    }
    const radiusMm = span ** 2 / (8 * rise) + rise / 2 - halfDiameter;
    const angleDeg = Math.min((4 * Math.atan((2 * rise) / span)) / RADIANS_PER_DEGREE, 180);
    return { viewRotationDeg: angleDeg / 2, segments: [createBend(radiusMm, angleDeg, "R")] };
  },

  getFieldTargets({ bounds }, { rise }) {
    // The rise starts at the chord of the outer face, above the inner corners of the cut ends.
    const outerFaceBounds = { ...bounds, minY: bounds.maxY - rise };
    return {
      span: { dimension: createWidthDimension(outerFaceBounds) },
      rise: { dimension: createHeightDimension(outerFaceBounds) },
    };
  },
};
