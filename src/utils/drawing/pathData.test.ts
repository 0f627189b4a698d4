import { buildCenterlinePath } from "./pathData";
import { buildBend, buildProject, buildStraight } from "../../../test/builders/project";
import { computeLayout } from "../geometry/computeLayout";

describe("buildCenterlinePath", () => {
  // In SVG, y points down and sweep flag 0 is counterclockwise.
  it.each([
    ["L", "upward and counterclockwise", "M0 500L200 500A100 100 0 0 0 300 400"],
    ["R", "downward and clockwise", "M0 500L200 500A100 100 0 0 1 300 600"],
  ] as const)("draws a bend to %s %s", (direction, _description, expectedData) => {
    const { segments } = computeLayout(
      buildProject({ segments: [buildStraight(200), buildBend(100, 90, direction)] }),
    );
    expect(buildCenterlinePath(segments, { scale: 1, origin: { x: 0, y: 500 } })).toBe(
      expectedData,
    );
  });
});
