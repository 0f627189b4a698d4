import * as fc from "fast-check";

import { computeLayout } from "./computeLayout";
import { createStraightDimension, getDimensionLengthMm } from "./dimension";
import { createDecimalArbitrary, SEEDED_RUNS } from "../../../test/builders/arbitraries";
import { buildBend, buildProject, buildStraight } from "../../../test/builders/project";
import { LENGTH_REFERENCES } from "../project/schema";

const bendArbitrary = fc
  .tuple(
    createDecimalArbitrary(5, 300),
    fc.oneof(createDecimalArbitrary(1, 180), fc.constantFrom(90, 180)),
    fc.constantFrom("L", "R"),
  )
  .map((values) => buildBend(...values));

const straightArbitrary = fc
  .tuple(createDecimalArbitrary(1, 5000), fc.constantFrom(...LENGTH_REFERENCES))
  .map((values) => buildStraight(...values));

describe("createStraightDimension", () => {
  it.each([
    ["tangent", 0],
    ["apex", 0],
    ["outside", -20],
    ["inside", 20],
  ] as const)("ends a %s dimension on the line that it measures along", (reference, expectedY) => {
    const project = buildProject({
      outerDiameterMm: 40,
      segments: [buildStraight(500, reference), buildBend(100, 45)],
    });
    const { to } = createStraightDimension(computeLayout(project).segments, 0, reference, 20);
    expect(to).toEqual({ x: expect.closeTo(500), y: expect.closeTo(expectedY) });
  });

  it("measures the typed length between any two bends", () => {
    fc.assert(
      fc.property(
        bendArbitrary,
        straightArbitrary,
        bendArbitrary,
        (previousBend, straight, nextBend) => {
          const layout = computeLayout(
            buildProject({ outerDiameterMm: 40, segments: [previousBend, straight, nextBend] }),
          );
          fc.pre(!layout.hasTooShortStraight);
          const dimension = createStraightDimension(
            layout.segments,
            1,
            straight.lengthReference,
            20,
          );
          expect(getDimensionLengthMm(dimension)).toBeCloseTo(straight.lengthMm, 5);
        },
      ),
      SEEDED_RUNS,
    );
  });
});
