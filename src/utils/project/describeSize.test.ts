import { describeEndGap, describeOverallSize, describeSchematic } from "./describeSize";
import { MILLIMETERS } from "../../../test/builders/lengthFormats";
import {
  buildBend,
  buildElbowProject,
  buildProject,
  buildStraight,
} from "../../../test/builders/project";
import { computeLayout } from "../geometry/computeLayout";

describe("describeOverallSize", () => {
  it.each([
    [null, "300.0 × 400.0 mm centerline"],
    [40, "320.0 × 420.0 mm outside"],
  ])("says what it measures over for a diameter of %p", (outerDiameterMm, expected) => {
    const project = buildElbowProject({ outerDiameterMm });
    expect(describeOverallSize(project, computeLayout(project), MILLIMETERS)).toBe(expected);
  });
});

describe("describeEndGap", () => {
  it("gives the distance between two ends that nearly meet", () => {
    const segments = [
      buildStraight(300),
      buildBend(100, 180),
      buildStraight(305),
      buildBend(100, 180),
    ];
    expect(describeEndGap(computeLayout(buildProject({ segments })), MILLIMETERS)).toBe(
      "End gap 5.0 mm",
    );
  });

  it("tells an overlap from a gap", () => {
    const segments = [
      buildStraight(300),
      buildBend(100, 180),
      buildStraight(292),
      buildBend(100, 180),
    ];
    expect(describeEndGap(computeLayout(buildProject({ segments })), MILLIMETERS)).toBe(
      "Ends overlap 8.0 mm",
    );
  });

  it("is absent for an open part", () => {
    expect(describeEndGap(computeLayout(buildElbowProject()), MILLIMETERS)).toBeNull();
  });
});

describe("describeSchematic", () => {
  it("gives no size while a straight is too short", () => {
    const project = buildProject({ segments: [buildStraight(10, "apex"), buildBend(100, 90)] });
    expect(describeSchematic(project, computeLayout(project), MILLIMETERS)).toBe(
      "Schematic of 2 segments with 1 bend. A straight is too short.",
    );
  });
});
