import { computeBendPlan } from "./bendPlan";
import { buildPlan } from "../../../test/builders/plan";
import { buildBend, buildProject, buildStraight } from "../../../test/builders/project";
import { computeLayout } from "../geometry/computeLayout";

describe("computeBendPlan", () => {
  it("gives no plan while a straight is too short", () => {
    const project = buildProject({ segments: [buildStraight(99, "apex"), buildBend(100, 90)] });
    expect(computeBendPlan(project, computeLayout(project))).toBeNull();
  });

  it.each([
    ["start", [30, 930]],
    ["end", [70, 970]],
    ["middle", [-470, 430]],
  ] as const)("reads the trim marks from the %s", (markOrigin, expectedReadings) => {
    const { trimMarks } = buildPlan(
      buildProject({
        markOrigin,
        startAllowanceMm: 30,
        endAllowanceMm: 70,
        segments: [buildStraight(900)],
      }),
    );
    expect(trimMarks.map(({ trimMm }) => trimMm)).toEqual(expectedReadings);
  });

  it("gives no trim mark at an end without an allowance", () => {
    const { trimMarks } = buildPlan(
      buildProject({ endAllowanceMm: 70, segments: [buildStraight(900)] }),
    );
    expect(trimMarks).toMatchObject([{ end: "end", trimMm: 900 }]);
  });
});
