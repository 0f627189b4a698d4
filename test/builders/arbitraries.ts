import * as fc from "fast-check";

import { buildBend, buildProject, buildStraight } from "./project";

/** Options for `fc.assert`. The fixed seed makes every run check the same cases. */
export const SEEDED_RUNS = { seed: 20270109, numRuns: 200 };

/** Uniformly distributed hundredths; `fc.double` concentrates on values near 0. */
export function createDecimalArbitrary(min: number, max: number) {
  return fc
    .integer({ min: Math.round(min * 100), max: Math.round(max * 100) })
    .map((hundredths) => hundredths / 100);
}

function createPositiveArbitrary(max: number) {
  return fc.oneof(
    fc.double({ min: 0, minExcluded: true, max, noNaN: true }),
    createDecimalArbitrary(0.01, max),
  );
}

const directionArbitrary = fc.constantFrom("L", "R");

/** Tangent-length parts of workshop sizes, without an outer diameter. */
export const workshopProjectArbitrary = fc
  .record({
    startAllowanceMm: createDecimalArbitrary(0, 200),
    endAllowanceMm: createDecimalArbitrary(0, 200),
    segments: fc.array(
      fc.oneof(
        createDecimalArbitrary(1, 3000).map((lengthMm) => buildStraight(lengthMm)),
        fc
          .tuple(
            createDecimalArbitrary(5, 1000),
            createDecimalArbitrary(1, 180),
            directionArbitrary,
          )
          .map((values) => buildBend(...values)),
      ),
      { minLength: 1, maxLength: 20 },
    ),
  })
  .map(buildProject);

/** Any geometry that the schema accepts, including extreme sizes and too-short straights. */
export const validProjectArbitrary = fc
  .record({
    outerDiameterMm: createPositiveArbitrary(5000),
    startAllowanceMm: createDecimalArbitrary(0, 10_000),
    endAllowanceMm: createDecimalArbitrary(0, 10_000),
    viewRotationDeg: createDecimalArbitrary(-360, 360),
    segments: fc.array(
      fc.oneof(
        fc
          .tuple(
            createPositiveArbitrary(100_000),
            fc.constantFrom("tangent", "apex", "outside", "inside"),
          )
          .map((values) => buildStraight(...values)),
        fc
          .tuple(createPositiveArbitrary(50_000), createPositiveArbitrary(180), directionArbitrary)
          .map((values) => buildBend(...values)),
      ),
      { maxLength: 200 },
    ),
  })
  .map(buildProject);
