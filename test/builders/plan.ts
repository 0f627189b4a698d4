import { buildBend, buildProject, buildStraight, convertInchesToMm } from "./project";
import { computeLayout } from "../../src/utils/geometry/computeLayout";
import { computeBendPlan, type BendPlan } from "../../src/utils/marks/bendPlan";
import type { Project } from "../../src/utils/project/schema";

export function buildPlan(project: Project): BendPlan {
  const plan = computeBendPlan(project, computeLayout(project));
  if (!plan) throw new Error(`project ${project.name} has a too-short straight`);
  return plan;
}

/** A 62 × 40 in hoop with a 50 in top and sides that lean 20°, in 1.75 in tube: blank 126.861 in. */
export function buildHoopProject(overrides: Partial<Project> = {}): Project {
  const leanRad = Math.PI / 9;
  const buildSide = () => [
    buildStraight(convertInchesToMm(40 - 6 / Math.tan(leanRad)), "outside"),
    buildBend(convertInchesToMm(6), 20, "R"),
    buildStraight(convertInchesToMm(6 / Math.sin(leanRad)), "outside"),
    buildBend(convertInchesToMm(6), 70, "R"),
  ];
  return buildProject({
    outerDiameterMm: convertInchesToMm(1.75),
    viewRotationDeg: 90,
    segments: [
      ...buildSide(),
      buildStraight(convertInchesToMm(50), "outside"),
      ...buildSide().reverse(),
    ],
    ...overrides,
  });
}
