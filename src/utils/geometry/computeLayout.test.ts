import * as fc from "fast-check";

import { computeLayout } from "./computeLayout";
import {
  SEEDED_RUNS,
  validProjectArbitrary,
  workshopProjectArbitrary,
} from "../../../test/builders/arbitraries";
import { SIXTEENTHS } from "../../../test/builders/lengthFormats";
import {
  buildBend,
  buildBender,
  buildElbowProject,
  buildProject,
  buildStraight,
  convertInchesToMm,
} from "../../../test/builders/project";
import { buildReferenceShapes } from "../../../test/builders/referenceShapes";
import type { Segment } from "../project/schema";
import { formatLength } from "../units/formatLength";

function computeTubeLayout(...segments: Segment[]) {
  return computeLayout(buildProject({ outerDiameterMm: 40, segments }));
}

describe("totals and marks", () => {
  it("adds the straights, the arcs and the allowances", () => {
    const layout = computeLayout(buildElbowProject());
    expect(layout.developedMm).toBeCloseTo(657.0796, 4);
    expect(layout.blankMm).toBeCloseTo(757.0796, 4);
  });

  it("measures marks from the physical start of the blank", () => {
    expect(computeLayout(buildElbowProject()).marks).toEqual([
      {
        bendIndex: 0,
        startMm: 250,
        centerMm: expect.closeTo(328.54),
        endMm: expect.closeTo(407.08),
      },
    ]);
  });

  it("gives an empty project a blank of its allowances", () => {
    const layout = computeLayout(buildProject({ startAllowanceMm: 20, endAllowanceMm: 30 }));
    expect(layout).toMatchObject({ developedMm: 0, blankMm: 50, marks: [] });
  });

  it("adds unrounded lengths", () => {
    const segments = Array.from({ length: 12 }, () => buildStraight(convertInchesToMm(10.03)));
    expect(formatLength(computeTubeLayout(...segments).blankMm, SIXTEENTHS)).toBe("120 3/8");
  });

  it("keeps the marks of any project ascending within the blank", () => {
    fc.assert(
      fc.property(validProjectArbitrary, (project) => {
        const { marks, blankMm } = computeLayout(project);
        const positions = [
          0,
          ...marks.flatMap((mark) => [mark.startMm, mark.centerMm, mark.endMm]),
          blankMm,
        ];
        expect(positions.every(Number.isFinite)).toBe(true);
        expect(positions).toEqual([...positions].sort((first, second) => first - second));
      }),
      SEEDED_RUNS,
    );
  });

  it("agrees with @flatten-js/core on the developed length", () => {
    fc.assert(
      fc.property(workshopProjectArbitrary, (project) => {
        const expectedMm = buildReferenceShapes(project).reduce(
          (sum, shape) => sum + shape.length,
          0,
        );
        expect(computeLayout(project).developedMm).toBeCloseTo(expectedMm, 5);
      }),
      SEEDED_RUNS,
    );
  });
});

describe("geometry", () => {
  it.each([
    ["L", "counterclockwise", 100],
    ["R", "clockwise", -100],
  ] as const)("turns %s %s", (direction, _rotation, expectedY) => {
    expect(computeTubeLayout(buildBend(100, 90, direction)).endPoint).toEqual({
      x: expect.closeTo(100),
      y: expect.closeTo(expectedY),
    });
  });

  it("rotates the view counterclockwise", () => {
    const { endPoint } = computeLayout(buildElbowProject({ viewRotationDeg: 90 }));
    expect(endPoint).toEqual({ x: expect.closeTo(-400), y: expect.closeTo(300) });
  });

  it("moves no mark when the view rotates", () => {
    const { marks } = computeLayout(buildElbowProject({ viewRotationDeg: 37 }));
    expect(marks).toEqual(computeLayout(buildElbowProject()).marks);
  });

  it("agrees with @flatten-js/core on the end point", () => {
    fc.assert(
      fc.property(workshopProjectArbitrary, (project) => {
        const { x, y } = buildReferenceShapes(project).at(-1)!.end;
        expect(computeLayout(project).endPoint).toEqual({
          x: expect.closeTo(x, 5),
          y: expect.closeTo(y, 5),
        });
      }),
      SEEDED_RUNS,
    );
  });
});

describe("length references", () => {
  it.each(["L", "R"] as const)(
    "subtracts both setbacks when the second bend turns %s",
    (direction) => {
      const { segments } = computeTubeLayout(
        buildBend(100, 90),
        buildStraight(500, "outside"),
        buildBend(100, 45, direction),
      );
      expect(segments[1]).toMatchObject({ tangentLengthMm: expect.closeTo(500 - 120 - 49.71) });
    },
  );

  it("subtracts nothing at a free end or beside another straight", () => {
    expect(
      computeTubeLayout(buildStraight(500, "outside"), buildStraight(300, "apex")).developedMm,
    ).toBe(800);
  });

  it.each([120, 120 - 5e-7])("accepts %d mm, which leaves no straight tube", (lengthMm) => {
    expect(
      computeTubeLayout(buildStraight(lengthMm, "outside"), buildBend(100, 90)).hasTooShortStraight,
    ).toBe(false);
  });

  it("flags a shorter straight and lays it out as 0", () => {
    const layout = computeTubeLayout(buildStraight(119.999, "outside"), buildBend(100, 90));
    expect(layout.hasTooShortStraight).toBe(true);
    expect(layout.segments[0]).toMatchObject({
      isTooShort: true,
      tangentLengthMm: 0,
      minLengthMm: 120,
    });
  });
});

describe("arc length factor", () => {
  it("shortens the tube that a bend consumes", () => {
    const layout = computeLayout(
      buildElbowProject({ bender: buildBender({ arcLengthFactor: 0.9 }) }),
    );
    expect(layout).toMatchObject({
      developedMm: expect.closeTo(641.37),
      blankMm: expect.closeTo(741.37),
      marks: [{ startMm: 250, endMm: expect.closeTo(391.37) }],
    });
  });

  it("does not change the drawn shape", () => {
    const layout = computeLayout(
      buildElbowProject({ bender: buildBender({ arcLengthFactor: 0.9 }) }),
    );
    expect(layout.endPoint).toEqual({ x: expect.closeTo(300), y: expect.closeTo(400) });
  });

  it("does not apply to a bend of another radius", () => {
    const bender = buildBender({ radiusMm: 100.11, arcLengthFactor: 0.9 });
    expect(computeLayout(buildElbowProject({ bender })).blankMm).toBeCloseTo(757.08);
  });
});
