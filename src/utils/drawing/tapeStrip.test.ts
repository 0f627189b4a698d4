import * as fc from "fast-check";

import type { Drawing } from "./drawing";
import { computeStripWidth, splitStrip } from "./stripScale";
import { buildTapeStrip } from "./tapeStrip";
import { SEEDED_RUNS, validProjectArbitrary } from "../../../test/builders/arbitraries";
import {
  listNonFiniteValues,
  listTexts,
  listTextShapes,
  screenLengthArbitrary,
} from "../../../test/builders/drawing";
import { buildPlan } from "../../../test/builders/plan";
import {
  buildBend,
  buildBender,
  buildProject,
  buildStraight,
} from "../../../test/builders/project";
import { computeLayout } from "../geometry/computeLayout";
import { UNITS } from "../units/units";

function getTextX(drawing: Drawing, text: string): number {
  return listTextShapes(drawing).find((shape) => shape.text === text)!.center.x;
}

describe("buildTapeStrip", () => {
  it.each([
    ["start", "1000"],
    ["middle", "2000"],
    ["end", "5000"],
  ] as const)("from the %s, puts a bend over %s on the ruler", (markOrigin, expectedReading) => {
    // A 6000 mm blank with the center of its bend 1000 mm from the start.
    const halfArcMm = 25 * Math.PI;
    const segments = [
      buildStraight(1000 - halfArcMm),
      buildBend(100, 90),
      buildStraight(5000 - halfArcMm),
    ];
    const stripWindow = { stripWidth: 1000, windowLeft: 0, windowWidth: 1000 };
    const drawing = buildTapeStrip(
      buildPlan(buildProject({ markOrigin, segments })),
      stripWindow,
      "mm",
      null,
    );
    expect(getTextX(drawing, "B1")).toBeCloseTo(getTextX(drawing, expectedReading));
  });

  it("widens past the screen until every bend has its label", () => {
    const plan = buildPlan(
      buildProject({ segments: Array.from({ length: 50 }, () => buildBend(100, 20)) }),
    );
    const windows = splitStrip(computeStripWidth(plan.steps, plan.layout.blankMm, 360), 360);
    const texts = windows.flatMap((stripWindow) =>
      listTexts(buildTapeStrip(plan, stripWindow, "mm", null)),
    );
    expect(new Set(texts.filter((text) => text.startsWith("B"))).size).toBe(50);
  });

  it("has only finite numbers for any project and screen width", () => {
    const planArbitrary = fc
      .record({
        project: validProjectArbitrary.filter(
          (project) => !computeLayout(project).hasTooShortStraight,
        ),
        markOrigin: fc.constantFrom("start", "middle", "end"),
        bender: fc.constantFrom(null, buildBender({ markOffsetMm: 100 })),
      })
      .map(({ project, ...overrides }) => buildPlan({ ...project, ...overrides }));
    fc.assert(
      fc.property(
        planArbitrary,
        screenLengthArbitrary,
        fc.constantFrom(...UNITS),
        (plan, windowWidth, units) => {
          const stripWidth = computeStripWidth(plan.steps, plan.layout.blankMm, windowWidth);
          expect(
            listNonFiniteValues(
              buildTapeStrip(plan, { stripWidth, windowLeft: 0, windowWidth }, units, 0),
            ),
          ).toEqual([]);
        },
      ),
      {
        ...SEEDED_RUNS,
        examples: [
          [buildPlan(buildProject()), 0, "mm"],
          [
            buildPlan(
              buildProject({
                segments: [buildBend(Number.MIN_VALUE, 1), buildBend(Number.MIN_VALUE, 1)],
              }),
            ),
            360,
            "in",
          ],
        ],
      },
    );
  });
});
