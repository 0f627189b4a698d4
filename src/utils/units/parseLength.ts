import { createFailure, createSuccess, type Result } from "../result";
import {
  MAX_NUMBER_TEXT_LENGTH,
  normalizeNumberText,
  NUMBER_TOO_LONG_MESSAGE,
  parseNumber,
} from "./parseNumber";
import { convertToMm, MM_PER_INCH, type Units } from "./units";

const INCHES_PER_FOOT = 12;
const INCH_SUFFIX = / ?(?:"|in\.?|inch|inches)$/;
const FEET_AND_INCHES = /^(.*?) ?(?:'|ft|foot|feet)(?:\.(?!\d))?(?: ?-? ?(.+))?$/;

/** Texts that would parse as feet and inches, but that have another likely meaning. */
const AMBIGUOUS_FEET = [
  // Swiss drawings write 1000 as 1'000.
  { pattern: /\d'\d{3}/, message: "Enter no thousands separator, or under 12 inches after feet." },
  // The point of "5ft.6" is an abbreviation mark or a decimal mark.
  { pattern: /ft\.\d/, message: "Put a space between the feet and the inches." },
] as const;

const UNIT_SUFFIXES = [
  { suffix: / ?mm$/, mmPerUnit: 1 },
  { suffix: / ?cm$/, mmPerUnit: 10 },
  { suffix: / ?m$/, mmPerUnit: 1000 },
  { suffix: INCH_SUFFIX, mmPerUnit: MM_PER_INCH },
] as const;

function parseFeetAndInches(feetText: string, inchText: string): Result<number> {
  const feet = parseNumber(feetText);
  if (!feet.ok) return feet;
  const inches = parseNumber(inchText.replace(INCH_SUFFIX, ""));
  if (!inches.ok) return inches;
  if (inches.value >= INCHES_PER_FOOT) {
    return createFailure("Enter under 12 inches after the feet.");
  }
  return createSuccess((feet.value * INCHES_PER_FOOT + inches.value) * MM_PER_INCH);
}

/** Parses a typed length into millimeters. A text that states no unit is in `units`. */
export function parseLength(rawText: string, units: Units): Result<number> {
  const text = normalizeNumberText(rawText);
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return createFailure(NUMBER_TOO_LONG_MESSAGE);

  const ambiguity = AMBIGUOUS_FEET.find(({ pattern }) => pattern.test(text));
  if (ambiguity) return createFailure(ambiguity.message);

  const feetAndInches = FEET_AND_INCHES.exec(text);
  if (feetAndInches) {
    const [, feetText = "", inchText = "0"] = feetAndInches;
    return parseFeetAndInches(feetText, inchText);
  }

  const statedUnit = UNIT_SUFFIXES.find(({ suffix }) => suffix.test(text));
  const number = parseNumber(statedUnit ? text.replace(statedUnit.suffix, "") : text);
  if (!number.ok) return number;
  return createSuccess(number.value * (statedUnit?.mmPerUnit ?? convertToMm(1, units)));
}
