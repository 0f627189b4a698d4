import { createFailure, createSuccess, type Result } from "../result";
import { ANGLE_DECIMAL_COUNT } from "./formatAngle";
import { formatLength, getTubeSizeFormat, isFractional } from "./formatLength";
import { isInRange, isLengthKind, type NumberRule } from "./numberRule";
import { parseLength } from "./parseLength";
import { normalizeNumberText, parseSignedNumber } from "./parseNumber";
import { formatDecimal, type RoundingMode } from "./rounding";
import { convertFromMm, type LengthFormat } from "./units";

const SYMBOLS = { angle: "°", percent: "%", factor: "" } as const;

/** The displayed number for a value of 1. */
const DISPLAY_SCALES = { angle: 1, percent: 100, factor: 1 } as const;

/** A field shows lengths one decimal finer than the display, so that 19.05 reopens as typed. */
const INPUT_DECIMAL_COUNTS = { mm: 2, in: 4, angle: ANGLE_DECIMAL_COUNT, percent: 2, factor: 4 };

const UNFINISHED_PATTERNS = [
  /^-?(0*[.,]0*)?$/, // "", "-", ".", "0.", "0.0"
  /\d( \d+| ?- ?\d*| ?\/)$/, // "4 1", "4-", "4-1", "4 1/"
  /' ?[-.,]$/, // "2'-", "2' ."
];
const TWO_DIGIT_TAPE_DENOMINATORS = [16, 32, 64];

export function getUnitLabel({ kind }: NumberRule, { units }: LengthFormat): string {
  return isLengthKind(kind) ? units : SYMBOLS[kind];
}

/** The text with which a field opens. A value between two tape marks opens as a decimal. */
export function formatNumberInput(value: number, rule: NumberRule, format: LengthFormat): string {
  const { kind } = rule;
  if (!isLengthKind(kind)) {
    return formatDecimal(value * DISPLAY_SCALES[kind], INPUT_DECIMAL_COUNTS[kind]);
  }

  const finestFormat: LengthFormat = { units: "in", inchFormat: "1/32" };
  const fraction = formatLength(value, finestFormat, "down");
  const isOnTapeMark = fraction === formatLength(value, finestFormat, "up");
  if (kind === "length" && isFractional(format) && isOnTapeMark) return fraction;
  return formatDecimal(convertFromMm(value, format.units), INPUT_DECIMAL_COUNTS[format.units]);
}

export function formatNumberWithUnit(
  value: number,
  rule: NumberRule,
  format: LengthFormat,
): string {
  const separator = isLengthKind(rule.kind) ? " " : "";
  return formatNumberInput(value, rule, format) + separator + getUnitLabel(rule, format);
}

function formatLimit(
  limit: number,
  rule: NumberRule,
  format: LengthFormat,
  mode: RoundingMode,
): string {
  const { kind } = rule;
  if (!isLengthKind(kind)) return formatNumberWithUnit(limit, rule, format);
  if (limit === 0) return "0";
  const text = formatLength(limit, kind === "tubeSize" ? getTubeSizeFormat(format) : format, mode);
  return `${text.replace(/\.0+$/, "")} ${format.units}`;
}

/** Limits are rounded inward, so that typing a displayed limit is accepted. */
function describeRange(rule: NumberRule, format: LengthFormat): string {
  const min = formatLimit(rule.min, rule, format, "up");
  const max = formatLimit(rule.max, rule, format, "down");
  return rule.isMinIncluded
    ? `Enter ${rule.noun} from ${min} to ${max}.`
    : `Enter ${rule.noun} above ${min} and up to ${max}.`;
}

function parseValue(text: string, kind: NumberRule["kind"], format: LengthFormat): Result<number> {
  if (isLengthKind(kind)) return parseLength(text, format.units);
  const number = parseSignedNumber(text, SYMBOLS[kind]);
  return number.ok ? createSuccess(number.value / DISPLAY_SCALES[kind]) : number;
}

/** Parses the text of a field and checks it against `rule`. Lengths are returned in millimeters. */
export function parseNumberInput(
  text: string,
  rule: NumberRule,
  format: LengthFormat,
): Result<number> {
  const { kind, emptyValue } = rule;
  if (text.trim() === "") {
    return emptyValue === undefined
      ? createFailure(`Enter ${rule.noun}.`)
      : createSuccess(emptyValue);
  }
  const number = parseValue(text, kind, format);
  if (number.ok && !isInRange(number.value, rule)) {
    return createFailure(describeRange(rule, format));
  }
  return number;
}

/** True for "15/1", which one more digit turns into the tape fraction 15/16. */
function endsInPartialDenominator(text: string): boolean {
  const [, numerator, firstDigit] = /(\d+) ?\/ ?(\d)$/.exec(text) ?? [];
  return TWO_DIGIT_TAPE_DENOMINATORS.some(
    (denominator) => String(denominator)[0] === firstDigit && Number(numerator) < denominator,
  );
}

/** Whether an invalid text is the beginning of a valid one, so that its error waits for commit. */
export function isUnfinishedNumber(rawText: string): boolean {
  const text = normalizeNumberText(rawText);
  return (
    UNFINISHED_PATTERNS.some((pattern) => pattern.test(text)) || endsInPartialDenominator(text)
  );
}
