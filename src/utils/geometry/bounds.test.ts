import * as fc from "fast-check";

import { getBoundsSize } from "./bounds";
import { computeLayout } from "./computeLayout";
import {
  createDecimalArbitrary,
  SEEDED_RUNS,
  workshopProjectArbitrary,
} from "../../../test/builders/arbitraries";
import { buildBend, buildElbowProject, buildProject } from "../../../test/builders/project";
import { buildReferenceShapes, getReferenceBox } from "../../../test/builders/referenceShapes";

describe("the bounds of a part", () => {
  it("follow the centerline, without allowances, when the diameter is unknown", () => {
    const { bounds } = computeLayout(buildElbowProject());
    expect(getBoundsSize(bounds)).toEqual({
      widthMm: expect.closeTo(300),
      heightMm: expect.closeTo(400),
    });
  });

  it("add half the diameter beside the tube and nothing past a cut end", () => {
    const { bounds } = computeLayout(buildElbowProject({ outerDiameterMm: 40 }));
    expect(getBoundsSize(bounds)).toEqual({
      widthMm: expect.closeTo(320),
      heightMm: expect.closeTo(420),
    });
  });

  it("include the extreme between the ends of an arc", () => {
    expect(
      computeLayout(buildProject({ segments: [buildBend(100, 180)] })).bounds.maxX,
    ).toBeCloseTo(100);
  });

  it.each([null, 8])(
    "agree with @flatten-js/core for an outer diameter of %s",
    (outerDiameterMm) => {
      const halfDiameterMm = (outerDiameterMm ?? 0) / 2;
      fc.assert(
        fc.property(
          workshopProjectArbitrary,
          createDecimalArbitrary(-360, 360),
          (project, viewRotationDeg) => {
            const part = { ...project, outerDiameterMm, viewRotationDeg };
            const box = getReferenceBox([
              ...buildReferenceShapes(part, halfDiameterMm),
              ...buildReferenceShapes(part, -halfDiameterMm),
            ]);
            expect(computeLayout(part).bounds).toEqual({
              minX: expect.closeTo(box.xmin, 4),
              minY: expect.closeTo(box.ymin, 4),
              maxX: expect.closeTo(box.xmax, 4),
              maxY: expect.closeTo(box.ymax, 4),
            });
          },
        ),
        SEEDED_RUNS,
      );
    },
  );
});
