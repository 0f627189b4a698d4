import {
  describeAlignment,
  describeCorrections,
  describeMiddleMark,
  describeTrimMarks,
  getHandlingCue,
} from "./describePlan";
import { MILLIMETERS } from "../../../test/builders/lengthFormats";
import { buildPlan } from "../../../test/builders/plan";
import {
  buildBend,
  buildBender,
  buildElbowProject,
  buildProject,
  buildStraight,
} from "../../../test/builders/project";
import type { Direction, MarkOrigin } from "../project/schema";

function listCueTexts(markOrigin: MarkOrigin, directions: Direction[]) {
  const segments = [
    buildStraight(300),
    ...directions.flatMap((direction) => [buildBend(100, 45, direction), buildStraight(300)]),
  ];
  const { steps } = buildPlan(buildProject({ markOrigin, segments }));
  return steps.map((step, index) => getHandlingCue(step, steps[index - 1])?.text ?? null);
}

describe("getHandlingCue", () => {
  it.each(["start", "end"] as const)(
    "puts the %s on the clamp side when marking from it",
    (markOrigin) => {
      expect(listCueTexts(markOrigin, ["L"])).toEqual([
        `Keep the ${markOrigin} of the blank on the clamp side`,
      ]);
    },
  );

  it("rolls the tube only when the direction changes", () => {
    expect(listCueTexts("start", ["L", "L", "R"]).slice(1)).toEqual([
      null,
      "Roll the tube over 180° first",
    ]);
  });

  // B4 curves to the right but lies to the left of the tube at B2, so its side is ambiguous.
  it.each([
    ["L", "same side as B3"],
    ["R", "side opposite B3"],
  ] as const)(
    "names the adjacent bend after turning for a bend to %s",
    (direction, expectedSide) => {
      expect(listCueTexts("middle", ["R", direction, "L", "R"])[2]).toBe(
        `Turn the tube end for end. Bend to the ${expectedSide}`,
      );
    },
  );
});

describe("describeAlignment", () => {
  it.each([
    [45, "45°"],
    [150, "90°"],
  ])("lines a %d° bend up with %s on a hand bender", (angleDeg, expectedGraduation) => {
    const { project, steps } = buildPlan(
      buildProject({
        segments: [buildBend(100, angleDeg)],
        bender: buildBender({ markType: "apex" }),
      }),
    );
    expect(describeAlignment(project, steps[0]!)).toContain(`${expectedGraduation} on the scale`);
  });

  it("starts an uncorrected bend at its mark", () => {
    const { project, steps } = buildPlan(
      buildElbowProject({ bender: buildBender({ radiusMm: 120 }) }),
    );
    expect(describeAlignment(project, steps[0]!)).toBe("Start the bend at this mark");
  });
});

describe("describeCorrections", () => {
  it("names only the corrections in use", () => {
    expect(describeCorrections(buildBender({ markOffsetMm: 5, springbackRatio: 0.02 }))).toContain(
      ": mark offset, springback.",
    );
  });

  it("says that a neutral bender has none", () => {
    expect(describeCorrections(buildBender())).toBe("“Shop bender” has no corrections.");
  });
});

describe("a plan from the middle", () => {
  const plan = buildPlan(buildElbowProject({ markOrigin: "middle" }));

  it("marks half the blank first", () => {
    expect(describeMiddleMark(plan, MILLIMETERS)).toContain("378.5 mm");
  });

  it("gives each trim mark its side", () => {
    expect(describeTrimMarks(plan, MILLIMETERS)).toBe("328.5 toward start and 328.5 toward end");
  });
});
