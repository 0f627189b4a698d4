import { Point } from "@flatten-js/core";
import * as fc from "fast-check";

import { computeLayout } from "./computeLayout";
import { findNearestSegmentIndex } from "./nearestSegment";
import {
  createDecimalArbitrary,
  SEEDED_RUNS,
  workshopProjectArbitrary,
} from "../../../test/builders/arbitraries";
import { buildElbowProject } from "../../../test/builders/project";
import { buildReferenceShapes } from "../../../test/builders/referenceShapes";

describe("findNearestSegmentIndex", () => {
  it("ignores the rest of the circle that an arc lies on", () => {
    const { segments } = computeLayout(buildElbowProject());
    expect(findNearestSegmentIndex(segments, { x: 200, y: 200 }, 50)).toBeNull();
  });

  it("finds nothing in an empty part", () => {
    expect(findNearestSegmentIndex([], { x: 0, y: 0 }, 50)).toBeNull();
  });

  it("agrees with the distances of @flatten-js/core", () => {
    const coordinateArbitrary = createDecimalArbitrary(-3000, 3000);
    fc.assert(
      fc.property(
        workshopProjectArbitrary,
        coordinateArbitrary,
        coordinateArbitrary,
        (project, x, y) => {
          const distances = buildReferenceShapes(project).map(
            (shape) => new Point(x, y).distanceTo(shape)[0],
          );
          const index = findNearestSegmentIndex(computeLayout(project).segments, { x, y }, 10_000);
          expect(distances[index!]).toBeCloseTo(Math.min(...distances), 4);
        },
      ),
      SEEDED_RUNS,
    );
  });
});
