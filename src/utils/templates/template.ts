import type { MeasurementTarget } from "../drawing/measurementShapes";
import type { Layout } from "../geometry/layout";
import { ANGLE_RULE, LENGTH_RULE, RADIUS_RULE } from "../project/limits";
import type { SegmentShape } from "../project/schema";
import type { NumberRule } from "../units/numberRule";
import type { Units } from "../units/units";

export interface TemplateField {
  label: string;
  rule: NumberRule;
  /** Lengths are in the unit of their key, so that each unit opens with round numbers. */
  defaults: Record<Units, number>;
}

/** Field values in millimeters and degrees, with half the tube's outer diameter. */
export type TemplateSize<Field extends string> = Record<Field | "halfDiameterMm", number>;

/** A bound that the other fields put on a length. */
export interface SizeLimit<Field extends string> {
  field: Field;
  minMm?: number;
  maxMm?: number;
}

export interface Template<Field extends string = string> {
  name: string;
  /** The name within a sentence. */
  noun: string;
  /** Outside measurements need the outer diameter. */
  reference: "outside" | "centerline";
  fields: Record<Field, TemplateField>;
  /** Checked in order; the first violated limit is reported. */
  getLimits(size: TemplateSize<Field>): SizeLimit<Field>[];
  buildShape(size: TemplateSize<Field>): { segments: SegmentShape[]; viewRotationDeg: number };
  getFieldTargets(layout: Layout, size: TemplateSize<Field>): Record<Field, MeasurementTarget>;
}

export function createLengthField(
  label: string,
  defaultMm: number,
  defaultInches: number,
): TemplateField {
  return { label, rule: LENGTH_RULE, defaults: { mm: defaultMm, in: defaultInches } };
}

export function createAngleField(label: string, defaultDeg: number, maxDeg: number): TemplateField {
  return {
    label,
    rule: { ...ANGLE_RULE, max: maxDeg },
    defaults: { mm: defaultDeg, in: defaultDeg },
  };
}

export function createRadiusField(defaultMm: number, defaultInches: number): TemplateField {
  return { ...createLengthField("Centerline radius", defaultMm, defaultInches), rule: RADIUS_RULE };
}
