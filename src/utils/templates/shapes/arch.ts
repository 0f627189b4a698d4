import { RADIANS_PER_DEGREE } from "../../geometry/angle";
import { createHeightDimension, createWidthDimension } from "../../geometry/dimension";
import { LENGTH_TOLERANCE_MM } from "../../geometry/tolerance";
import { RADIUS_RULE } from "../../project/limits";
import { createBend, createStraight } from "../../project/segmentShapes";
import { createLengthField, type Template } from "../template";

export const ARCH: Template<"spanMm" | "riseMm"> = {
  name: "Arch",
  noun: "arch",
  reference: "outside",
  fields: {
    spanMm: createLengthField("Span", 3000, 120),
    riseMm: createLengthField("Rise", 900, 36),
  },

  getLimits({ spanMm, halfDiameterMm }) {
    const maxOuterRadiusMm = RADIUS_RULE.max + halfDiameterMm;
    return [
      { field: "spanMm", minMm: 4 * halfDiameterMm },
      {
        field: "riseMm",
        minMm: maxOuterRadiusMm - Math.sqrt(maxOuterRadiusMm ** 2 - (spanMm / 2) ** 2),
      },
    ];
  },

  buildShape({ spanMm, riseMm, halfDiameterMm }) {
    const legLengthMm = riseMm - spanMm / 2;
    if (legLengthMm > LENGTH_TOLERANCE_MM) {
      const leg = createStraight(legLengthMm, "tangent");
      return {
        viewRotationDeg: 90,
        segments: [leg, createBend(spanMm / 2 - halfDiameterMm, 180, "R"), leg],
      };
    }
    const radiusMm = spanMm ** 2 / (8 * riseMm) + riseMm / 2 - halfDiameterMm;
    const angleDeg = Math.min((4 * Math.atan((2 * riseMm) / spanMm)) / RADIANS_PER_DEGREE, 180);
    return { viewRotationDeg: angleDeg / 2, segments: [createBend(radiusMm, angleDeg, "R")] };
  },

  getFieldTargets({ bounds }, { riseMm }) {
    // The rise starts at the chord of the outer face, above the inner corners of the cut ends.
    const outerFaceBounds = { ...bounds, minY: bounds.maxY - riseMm };
    return {
      spanMm: { dimension: createWidthDimension(outerFaceBounds) },
      riseMm: { dimension: createHeightDimension(outerFaceBounds) },
    };
  },
};
