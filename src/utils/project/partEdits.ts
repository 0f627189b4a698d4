import type { Project } from "./schema";

/** Mutates `project`, which is an immer draft. */
export type ProjectEdit = (project: Project) => void;

export function mirrorPart(project: Project): void {
  for (const segment of project.segments) {
    if (segment.type === "bend") segment.direction = segment.direction === "L" ? "R" : "L";
  }
}

/** Describes the same part from its other end. */
export function reversePart(project: Project): void {
  const { startAllowanceMm, endAllowanceMm } = project;
  project.segments.reverse();
  mirrorPart(project);
  project.startAllowanceMm = endAllowanceMm;
  project.endAllowanceMm = startAllowanceMm;
}

/** Turns the picture a quarter turn counterclockwise. */
export function rotateView(project: Project): void {
  project.viewRotationDeg = (project.viewRotationDeg + 90) % 360;
}

export function setAllRadii(project: Project, radiusMm: number): void {
  for (const segment of project.segments) {
    if (segment.type === "bend") segment.radiusMm = radiusMm;
  }
}
