import { parseSegmentField } from "./segmentFields";
import { DECIMAL_INCHES, MILLIMETERS, SIXTEENTHS } from "../../../test/builders/lengthFormats";
import { buildBend, buildProject, buildStraight } from "../../../test/builders/project";
import { unwrapError } from "../../../test/builders/unwrap";
import { computeLayout } from "../geometry/computeLayout";

describe("parseSegmentField", () => {
  // The setback is 41.421 mm, or 1.6308 in.
  const project = buildProject({
    wallMm: 3,
    segments: [buildStraight(200, "apex"), buildBend(100, 45)],
  });
  const layout = computeLayout(project).segments[0]!;

  describe.each([
    ["41.5 mm", MILLIMETERS],
    ["1.631 in", DECIMAL_INCHES],
    ["1 11/16 in", SIXTEENTHS],
  ])("with a minimum of %s", (minText, format) => {
    it("names the minimum for a shorter length", () => {
      expect(
        unwrapError(parseSegmentField("lengthMm", "41.4 mm", { project, layout, format })),
      ).toContain(`at least ${minText}`);
    });

    it("accepts the minimum that it names", () => {
      expect(parseSegmentField("lengthMm", minText, { project, layout, format }).ok).toBe(true);
    });
  });

  it("refuses a diameter under twice the wall", () => {
    expect(
      unwrapError(
        parseSegmentField("outerDiameterMm", "5.9", { project, layout, format: MILLIMETERS }),
      ),
    ).toMatch(/twice the wall/);
  });
});
