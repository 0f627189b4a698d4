import type { Direction, LengthReference, Project } from "./schema";
import { formatLength, getTubeSizeFormat } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

export const DIRECTION_LABELS: Record<Direction, string> = { L: "Left", R: "Right" };

export const LENGTH_REFERENCE_LABELS: Record<LengthReference, string> = {
  tangent: "Straight only",
  apex: "Corner",
  outside: "Outside",
  inside: "Inside",
};

/** Returns "Ø 42.4 × 2.0 mm", or null when neither size is known. */
export function describeTube(
  { outerDiameterMm, wallMm }: Pick<Project, "outerDiameterMm" | "wallMm">,
  format: LengthFormat,
): string | null {
  const sizeFormat = getTubeSizeFormat(format);
  const wall = wallMm === null ? null : formatLength(wallMm, sizeFormat);
  if (outerDiameterMm === null) return wall && `${wall} ${format.units} wall`;
  const diameter = `Ø ${formatLength(outerDiameterMm, sizeFormat)}`;
  return `${wall ? `${diameter} × ${wall}` : diameter} ${format.units}`;
}

/** Returns "50.0 + 50.0", without the unit. */
export function describeAllowances(project: Project, format: LengthFormat): string {
  const startAllowance = formatLength(project.startAllowanceMm, format);
  return `${startAllowance} + ${formatLength(project.endAllowanceMm, format)}`;
}
