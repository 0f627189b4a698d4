import type { SizeLimit, Template, TemplateSize } from "./template";
import type { MeasurementTarget } from "../drawing/measurementShapes";
import { computeLayout } from "../geometry/computeLayout";
import { getHalfDiameterMm, type Layout, type Part } from "../geometry/layout";
import { LENGTH_TOLERANCE_MM } from "../geometry/tolerance";
import { EMPTY_PROJECT_DETAILS, type ProjectDetails } from "../project/createProject";
import { DIAMETER_BELOW_WALL_MESSAGE, LENGTH_RULE, RADIUS_RULE } from "../project/limits";
import { isWallAllowed } from "../project/schema";
import { createFailure, createSuccess, type Result } from "../result";
import { DEFAULT_SETTINGS } from "../settings/schema";
import { formatLengthWithUnit, roundLengthUp } from "../units/formatLength";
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

function formatMaxLength(format: LengthFormat): string {
  return formatLengthWithUnit(LENGTH_RULE.max, format, "down");
}

function describeViolatedLimit(
  { field, minMm = 0, maxMm = Infinity }: SizeLimit<string>,
  size: TemplateSize<string>,
  format: LengthFormat,
): string | null {
  const valueMm = size[field] ?? 0;
  if (valueMm < minMm - LENGTH_TOLERANCE_MM) {
    return roundLengthUp(minMm, format) > LENGTH_RULE.max
      ? `this would be over ${formatMaxLength(format)}. Change another value.`
      : `enter at least ${formatLengthWithUnit(minMm, format, "up")} to fit the bends.`;
  }
  if (valueMm > maxMm + LENGTH_TOLERANCE_MM) {
    return `enter at most ${formatLengthWithUnit(maxMm, format, "down")} to fit the bends.`;
  }
  return null;
}

/** Checks the derived lengths and radii, which no field's rule covers. */
function describeInvalidSegment(
  { segments }: Part,
  layout: Layout,
  format: LengthFormat,
): string | null {
  if (
    segments.some(
      (segment) => segment.type === "straight" && !isInRange(segment.lengthMm, LENGTH_RULE),
    )
  ) {
    return `Enter a size that needs no straight over ${formatMaxLength(format)}.`;
  }
  // A shallow angle multiplies the tolerance with which a value passes its limit.
  const isPastLimit =
    layout.hasTooShortStraight ||
    segments.some(
      (segment) => segment.type === "bend" && !isInRange(segment.radiusMm, RADIUS_RULE),
    );
  return isPastLimit ? "This size is just past what can be bent. Make it slightly taller." : null;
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

  const size = { ...values, halfDiameterMm: getHalfDiameterMm(details) };
  for (const limit of template.getLimits(size)) {
    const violation = describeViolatedLimit(limit, size, format);
    const { field } = limit;
    if (violation) {
      return createFailure({ field, message: `${template.fields[field]?.label}: ${violation}` });
    }
  }

  const part = { ...details, ...template.buildShape(size) };
  const layout = computeLayout(part);
  const message = describeInvalidSegment(part, layout, format);
  if (message) {
    const [field = ""] = Object.keys(template.fields);
    return createFailure({ field, message });
  }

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
      if (name === "radiusMm" && details.bender) return [name, details.bender.radiusMm];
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
    ...template.buildShape({ ...values, halfDiameterMm: 0 }),
  });
}
