import { z } from "../zod";

/** The one declaration of a numeric input, from which its schema and its field both derive. */
export interface NumberRule {
  /** A "length" or "tubeSize" is in millimeters; a "tubeSize" never displays as a fraction. */
  kind: "length" | "tubeSize" | "angle" | "percent" | "factor";
  /** Completes "Enter …" in error messages, for example "a radius". */
  noun: string;
  min: number;
  isMinIncluded: boolean;
  max: number;
  /** The value of an empty field. When absent, an empty field is an error. */
  emptyValue?: number;
}

export function createPositiveRule(
  kind: NumberRule["kind"],
  noun: string,
  max: number,
): NumberRule {
  return { kind, noun, min: 0, isMinIncluded: false, max };
}

export function isInRange(value: number, { min, isMinIncluded, max }: NumberRule): boolean {
  return (isMinIncluded ? value >= min : value > min) && value <= max;
}

export function createNumberSchema({ min, isMinIncluded, max }: NumberRule): z.ZodNumber {
  return (isMinIncluded ? z.number().gte(min) : z.number().gt(min)).lte(max);
}
