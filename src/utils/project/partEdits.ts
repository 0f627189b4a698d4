import type { Project } from "./schema";
import { normalizeDeg } from "../geometry/angle";
import { computeLayout } from "../geometry/computeLayout";

/** Mutates `project`, which is an immer draft. */
export type ProjectEdit = (project: Project) => void;

function swapDirections(project: Project): void {
  for (const segment of project.segments) {
    if (segment.type === "bend") segment.direction = segment.direction === "L" ? "R" : "L";
  }
}

/** Flips the picture left to right, so that the overall width and height stay the same. */
export function mirrorPart(project: Project): void {
  swapDirections(project);
  project.viewRotationDeg = normalizeDeg(180 - project.viewRotationDeg);
}

/** Describes the same part from its other end. The picture stays as it is. */
export function reversePart(project: Project): void {
  const { startAllowanceMm, endAllowanceMm } = project;
  const endHeadingDeg =
    computeLayout(project).segments.at(-1)?.endHeadingDeg ?? project.viewRotationDeg;
  project.segments.reverse();
  swapDirections(project);
  project.startAllowanceMm = endAllowanceMm;
  project.endAllowanceMm = startAllowanceMm;
  project.viewRotationDeg = normalizeDeg(endHeadingDeg + 180);
}

/** Turns the picture a quarter turn counterclockwise. */
export function rotateView(project: Project): void {
  project.viewRotationDeg = normalizeDeg(project.viewRotationDeg + 90);
}

export function setAllRadii(project: Project, radiusMm: number): void {
  for (const segment of project.segments) {
    if (segment.type === "bend") segment.radiusMm = radiusMm;
  }
}
