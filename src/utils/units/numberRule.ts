import { z } from "../zod";

/** The one declaration of a numeric input, from which its schema and its field both derive. */
export interface NumberRule {
  /**
   * The value of a "length" or "tubeSize" is in millimeters, and that of a "percent" is a ratio.
   * A "tubeSize" never displays as a fraction.
   */
  kind: "length" | "tubeSize" | "angle" | "percent" | "factor";
  /** Completes "Enter …" in error messages, for example "a radius". */
  noun: string;
  min: number;
  isMinIncluded: boolean;
  max: number;
  /** The value of an empty field. When absent, an empty field is an error. */
  emptyValue?: number;
}

/** An error that depends on several fields, attributed to the one to correct. */
export interface FieldError<Field extends string> {
  field: Field;
  message: string;
}

export function createPositiveRule(
  kind: NumberRule["kind"],
  noun: string,
  max: number,
): NumberRule {
  return { kind, noun, min: 0, isMinIncluded: false, max };
}

export function isLengthKind(kind: NumberRule["kind"]): kind is "length" | "tubeSize" {
  return kind === "length" || kind === "tubeSize";
}

export function isInRange(value: number, { min, isMinIncluded, max }: NumberRule): boolean {
  return (isMinIncluded ? value >= min : value > min) && value <= max;
}

export function createNumberSchema({ min, isMinIncluded, max }: NumberRule): z.ZodNumber {
  return (isMinIncluded ? z.number().gte(min) : z.number().gt(min)).lte(max);
}
