import type { SizeLimit, Template, TemplateSize } from "./template";
import type { MeasurementTarget } from "../drawing/measuredPart";
import { computeLayout } from "../geometry/computeLayout";
import { getHalfDiameterMm, type Layout, type Part } from "../geometry/layout";
import { LENGTH_TOLERANCE_MM } from "../geometry/tolerance";
import { EMPTY_PROJECT_DETAILS, type ProjectDetails } from "../project/createProject";
import { DIAMETER_BELOW_WALL_MESSAGE, LENGTH_RULE } from "../project/limits";
import { isWallAllowed } from "../project/schema";
import { createFailure, createSuccess, type Result } from "../result";
import { DEFAULT_SETTINGS } from "../settings/schema";
import { formatLengthWithUnit } from "../units/formatLength";
import { isInRange, type FieldError } from "../units/numberRule";
import { convertToMm, type LengthFormat } from "../units/units";

/** The default lengths are multiplied by the first of these that fits the tube and the die. */
const DEFAULT_SCALES = [1, 2, 3, 5, 10, 20, 50];

export type TemplateValues = Record<string, number>;

export interface TemplateResult {
  part: ProjectDetails & Part;
  layout: Layout;
  values: TemplateValues;
  fieldTargets: Record<string, MeasurementTarget>;
}

function describeViolatedLimit(
  { field, minMm = 0, maxMm = Infinity }: SizeLimit<string>,
  size: TemplateSize<string>,
  format: LengthFormat,
): string | null {
  const valueMm = size[field] ?? 0;
  if (valueMm < minMm - LENGTH_TOLERANCE_MM) {
    return `at least ${formatLengthWithUnit(minMm, format, "up")}`;
  }
  if (valueMm > maxMm + LENGTH_TOLERANCE_MM) {
    return `at most ${formatLengthWithUnit(maxMm, format, "down")}`;
  }
  return null;
}

/** Builds the part that `values` describe, or names the limit that makes it impossible. */
export function applyTemplate(
  template: Template,
  values: TemplateValues,
  details: ProjectDetails,
  format: LengthFormat,
): Result<TemplateResult, FieldError<string>> {
  if (!isWallAllowed(details.wallMm, details.outerDiameterMm)) {
    return createFailure({ field: "outerDiameterMm", message: DIAMETER_BELOW_WALL_MESSAGE });
  }

  const size = { ...values, halfDiameter: getHalfDiameterMm(details) };
  for (const limit of template.getLimits(size)) {
    const bound = describeViolatedLimit(limit, size, format);
    const { field } = limit;
    if (bound) {
      return createFailure({
        field,
        message: `${template.fields[field]?.label}: enter ${bound} to fit the bends.`,
      });
    }
  }

  const part = { ...details, ...template.buildShape(size) };
  if (
    part.segments.some(
      (segment) => segment.type === "straight" && !isInRange(segment.lengthMm, LENGTH_RULE),
    )
  ) {
    const [field = ""] = Object.keys(template.fields);
    const maxLength = formatLengthWithUnit(LENGTH_RULE.max, format, "down");
    return createFailure({
      field,
      message: `Enter a size that needs no straight over ${maxLength}.`,
    });
  }

  const layout = computeLayout(part);
  return createSuccess({
    part,
    layout,
    values,
    fieldTargets: template.getFieldTargets(layout, size),
  });
}

/** Workable opening values, with the radius of the chosen bender's die. */
export function getDefaultValues(
  template: Template,
  details: ProjectDetails,
  format: LengthFormat,
): TemplateValues {
  function scaleDefaults(scale: number): TemplateValues {
    const entries = Object.entries(template.fields).map(([name, { rule, defaults }]) => {
      const value = defaults[format.units];
      if (name === "radius" && details.bender) return [name, details.bender.radiusMm];
      return [name, rule.kind === "angle" ? value : convertToMm(value * scale, format.units)];
    });
    return Object.fromEntries(entries);
  }

  const workableScale = DEFAULT_SCALES.find(
    (scale) => applyTemplate(template, scaleDefaults(scale), details, format).ok,
  );
  return scaleDefaults(workableScale ?? 1);
}

/** The shape at its default size, for its tile in "Start from". */
export function computeSampleLayout(template: Template): Layout {
  const values = getDefaultValues(template, EMPTY_PROJECT_DETAILS, DEFAULT_SETTINGS);
  return computeLayout({
    ...EMPTY_PROJECT_DETAILS,
    ...template.buildShape({ ...values, halfDiameter: 0 }),
  });
}
