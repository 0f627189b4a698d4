import { createFailure, createSuccess, type Result } from "../result";
import { formatDecimal } from "./rounding";
import { normalizeTypography } from "../normalizeTypography";

const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const DECIMAL_OR_THOUSANDS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;

/** Why a text is not a number. The first matching pattern applies. */
const SYNTAX_ERRORS: readonly (readonly [RegExp, string])[] = [
  [/^[.,]?$/, "Enter a number."],
  [/^-/, "Enter the number without a minus sign."],
  [/^\d{1,3}( \d{3})+([.,]\d*)?$/, "Enter the number without spaces between thousands."],
  [/^\d+( \d+| ?- ?\d*)$|\/$/, "Finish the fraction, as in 4 1/2."],
  [/^\d*[.,]\d*[.,][\d.,]*$/, "Use one decimal mark and no thousands separator."],
];

export function normalizeNumberText(text: string): string {
  return normalizeTypography(text).toLowerCase();
}

function parseDecimal(text: string): Result<number> {
  const value = Number(text.replace(",", "."));
  if (DECIMAL_OR_THOUSANDS_COMMA.test(text)) {
    return createFailure(`${text.replace(",", "")} or ${value}? Enter it without the comma.`);
  }
  return createSuccess(value);
}

function describeImproperFraction(numerator: number, denominator: number): string {
  const digits = String(numerator);
  for (let index = 1; index < digits.length; index++) {
    const trailingDigits = digits.slice(index);
    if (!trailingDigits.startsWith("0") && Number(trailingDigits) < denominator) {
      const mixedNumber = `${digits.slice(0, index)} ${trailingDigits}/${denominator}`;
      const quotient = formatDecimal(numerator / denominator, 4);
      return `${mixedNumber} or ${quotient}? Put a space before the fraction.`;
    }
  }
  return `${numerator}/${denominator} is not below 1. Enter a whole number, then the fraction.`;
}

function parseFraction(wholePart: number, numerator: number, denominator: number): Result<number> {
  if (denominator === 0) return createFailure("A fraction cannot have 0 below the line.");
  if (numerator < denominator) return createSuccess(wholePart + numerator / denominator);
  if (wholePart > 0) return createFailure("Enter a fraction below 1, as in 4 1/16.");
  return createFailure(describeImproperFraction(numerator, denominator));
}

/** Parses an unsigned decimal, fraction or mixed number from normalized text, never a prefix. */
export function parseNumber(text: string): Result<number> {
  if (DECIMAL.test(text)) return parseDecimal(text);
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, wholePart = "0", numerator, denominator] = fraction;
    return parseFraction(Number(wholePart), Number(numerator), Number(denominator));
  }
  const syntaxError = SYNTAX_ERRORS.find(([pattern]) => pattern.test(text));
  return createFailure(syntaxError?.[1] ?? `“${text}” is not a number. Enter one like 12.5.`);
}

export const MAX_NUMBER_TEXT_LENGTH = 40;
export const NUMBER_TOO_LONG_MESSAGE = `Enter at most ${MAX_NUMBER_TEXT_LENGTH} characters.`;

/** Parses an angle, percentage or factor: a number with an optional sign and trailing symbol. */
export function parseSignedNumber(rawText: string, symbol: string): Result<number> {
  const text = normalizeNumberText(rawText);
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return createFailure(NUMBER_TOO_LONG_MESSAGE);
  const isNegative = text.startsWith("-");
  const endIndex = text.endsWith(symbol) ? text.length - symbol.length : text.length;
  const magnitude = parseNumber(text.slice(isNegative ? 1 : 0, endIndex).trim());
  return magnitude.ok && isNegative ? createSuccess(0 - magnitude.value) : magnitude;
}
