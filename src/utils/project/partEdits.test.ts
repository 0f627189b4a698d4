import * as fc from "fast-check";
import { produce } from "immer";

import { mirrorPart, reversePart, rotateView, setAllRadii } from "./partEdits";
import { SEEDED_RUNS, validProjectArbitrary } from "../../../test/builders/arbitraries";
import {
  buildBend,
  buildElbowProject,
  buildProject,
  buildStraight,
} from "../../../test/builders/project";
import { getBoundsSize } from "../geometry/bounds";
import { computeLayout } from "../geometry/computeLayout";

const S_CURVE = buildProject({
  segments: [buildBend(100, 90, "L"), buildStraight(200), buildBend(50, 45, "R")],
});

describe("whole-part edits", () => {
  it("swaps every direction on Mirror", () => {
    expect(produce(S_CURVE, mirrorPart).segments).toMatchObject([
      { direction: "R" },
      { lengthMm: 200 },
      { direction: "L" },
    ]);
  });

  it("swaps the order, the directions and the allowances on Reverse", () => {
    expect(produce(buildElbowProject({ startAllowanceMm: 10 }), reversePart)).toMatchObject({
      startAllowanceMm: 50,
      endAllowanceMm: 10,
      segments: [{ lengthMm: 300 }, { direction: "R" }, { lengthMm: 200 }],
    });
  });

  it.each([
    [0, 90],
    [270, 0],
    [360, 90],
  ])("rotates the view from %d° to %d°", (viewRotationDeg, expectedDeg) => {
    expect(produce(buildProject({ viewRotationDeg }), rotateView).viewRotationDeg).toBe(
      expectedDeg,
    );
  });

  it("sets the radius of every bend", () => {
    const { segments } = produce(S_CURVE, (project) => setAllRadii(project, 75));
    expect(segments).toMatchObject([{ radiusMm: 75 }, { lengthMm: 200 }, { radiusMm: 75 }]);
  });
});

describe.each([
  ["mirrorPart", mirrorPart],
  ["reversePart", reversePart],
])("%s", (_name, edit) => {
  it("preserves the blank length", () => {
    fc.assert(
      fc.property(validProjectArbitrary, (project) => {
        expect(computeLayout(produce(project, edit)).blankMm).toBeCloseTo(
          computeLayout(project).blankMm,
          5,
        );
      }),
      SEEDED_RUNS,
    );
  });

  it("keeps an arch level", () => {
    const arch = buildProject({ viewRotationDeg: 60, segments: [buildBend(1000, 120, "R")] });
    // The chord is 2 R sin 60° and the rise is R (1 − cos 60°).
    expect(getBoundsSize(computeLayout(produce(arch, edit)).bounds)).toEqual({
      widthMm: expect.closeTo(1732.05),
      heightMm: expect.closeTo(500),
    });
  });

  it("is its own inverse", () => {
    fc.assert(
      fc.property(validProjectArbitrary, (project) => {
        // The view rotation can come back as another number for the same angle.
        expect(produce(produce(project, edit), edit)).toEqual({
          ...project,
          viewRotationDeg: expect.any(Number),
        });
      }),
      SEEDED_RUNS,
    );
  });
});
