import { getWorkStepTitle, listWorkSteps } from "./workSteps";
import { buildHoopProject, buildPlan } from "../../../test/builders/plan";
import { buildElbowProject } from "../../../test/builders/project";
import type { Project } from "../project/schema";

function listTitles(project: Project): string[] {
  const plan = buildPlan(project);
  return listWorkSteps(plan).map((workStep) => getWorkStepTitle(workStep, plan));
}

describe("listWorkSteps", () => {
  it("cuts, marks, bends in bending order and checks", () => {
    expect(listTitles(buildHoopProject({ markOrigin: "middle" }))).toEqual([
      "Cut",
      "Mark",
      "Bend 3",
      "Bend 4",
      "Bend 2",
      "Bend 1",
      "Check",
    ]);
  });

  it("ends with trimming when the blank has an allowance", () => {
    expect(listTitles(buildElbowProject()).at(-1)).toBe("Trim");
  });
});
