import type { Project } from "../../src/utils/project/schema";
import { buildBend, buildProject, buildStraight } from "../builders/project";

/** Segment 1 is 80 mm to the corner, while its bend needs 100 mm. */
export function buildTooShortProject(): Project {
  return buildProject({
    segments: [buildStraight(80, "apex"), buildBend(100, 90), buildStraight(300)],
  });
}

/** Straights of 200, 300 and 400 around a left and a right R100 90° bend: blank 1214.2 mm. */
export function buildZigzagProject(overrides: Partial<Project> = {}): Project {
  return buildProject({
    segments: [
      buildStraight(200),
      buildBend(100, 90, "L"),
      buildStraight(300),
      buildBend(100, 90, "R"),
      buildStraight(400),
    ],
    ...overrides,
  });
}
