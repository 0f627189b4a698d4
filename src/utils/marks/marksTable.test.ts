import { describeMarkRows } from "./marksTable";
import { MILLIMETERS } from "../../../test/builders/lengthFormats";
import { buildPlan } from "../../../test/builders/plan";
import { buildBender, buildElbowProject } from "../../../test/builders/project";
import type { Project } from "../project/schema";

function describeElbowRow(overrides: Partial<Project> = {}) {
  return describeMarkRows(buildPlan(buildElbowProject(overrides)), MILLIMETERS)[0]!;
}

describe("describeMarkRows", () => {
  it("shows the start, center and end without a bender", () => {
    expect(describeElbowRow().cells.map(({ value }) => value)).toEqual(["250.0", "328.5", "407.1"]);
  });

  it("leads with the machine mark and the angle to bend to with a bender", () => {
    const { cells } = describeElbowRow({
      bender: buildBender({ markOffsetMm: 30, springbackOffsetDeg: 2 }),
    });
    expect(cells.map(({ value }) => value)).toEqual(["220.0", "92°"]);
  });

  it("gives each mark its own side of the middle", () => {
    expect(describeElbowRow({ markOrigin: "middle", startAllowanceMm: 150 }).cells).toMatchObject([
      { value: "78.5", side: "toward start" },
      { value: "0.0", side: "at middle" },
      { value: "78.5", side: "toward end" },
    ]);
  });

  it("flags the row of a bend with a warning", () => {
    expect(describeElbowRow({ bender: buildBender({ radiusMm: 120 }) }).hasWarning).toBe(true);
  });
});
