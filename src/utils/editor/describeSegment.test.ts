import { describeSegment } from "./describeSegment";
import { MILLIMETERS } from "../../../test/builders/lengthFormats";
import {
  buildBend,
  buildBender,
  buildElbowProject,
  buildStraight,
} from "../../../test/builders/project";
import { computeLayout } from "../geometry/computeLayout";
import type { Project } from "../project/schema";

function describeRow(index: number, overrides: Partial<Project> = {}) {
  const project = buildElbowProject({ outerDiameterMm: 40, ...overrides });
  return describeSegment(project, computeLayout(project), index, MILLIMETERS);
}

describe("describeSegment", () => {
  it("shows a bend's own number, angle and arc", () => {
    expect(describeRow(1)).toMatchObject({ title: "Bend 1 · 90°", length: "157.1", notice: null });
  });

  it("shows both the typed and the tangent length of a straight", () => {
    expect(
      describeRow(0, { segments: [buildStraight(500, "outside"), buildBend(100, 90)] }),
    ).toMatchObject({ lengthPrefix: "outside", length: "500.0", detail: "380.0 mm straight" });
  });

  it("flags a too-short straight with its minimum", () => {
    expect(
      describeRow(0, { segments: [buildStraight(100, "outside"), buildBend(100, 90)] }),
    ).toMatchObject({ notice: "Too short: needs at least 120.0 mm", noticeTone: "error" });
  });

  it.each([
    [19.9, "Radius is under half the outer diameter"],
    [20, null],
  ])("gives radius %d in 40 mm tube the notice %p", (radiusMm, notice) => {
    expect(describeRow(0, { segments: [buildBend(radiusMm, 90)] })).toMatchObject({ notice });
  });

  it("warns about a radius that is not the die's", () => {
    expect(describeRow(1, { bender: buildBender({ radiusMm: 120 }) })).toMatchObject({
      notice: "Radius is not the die’s 120.0 mm",
      noticeTone: "warning",
    });
  });

  it("hints at two bends in a row", () => {
    expect(describeRow(1, { segments: [buildBend(100, 90), buildBend(100, 90)] })).toMatchObject({
      notice: "no straight between bends",
      noticeTone: "info",
    });
  });
});
