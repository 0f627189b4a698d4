import { formatNumberInput, isUnfinishedNumber, parseNumberInput } from "./numberInput";
import {
  DECIMAL_INCHES,
  LENGTH_FORMATS,
  MILLIMETERS,
  SIXTEENTHS,
} from "../../../test/builders/lengthFormats";
import { convertInchesToMm } from "../../../test/builders/project";
import { unwrapError, unwrapValue } from "../../../test/builders/unwrap";
import {
  ARC_LENGTH_FACTOR_RULE,
  MIN_STRAIGHT_RULE,
  SPRINGBACK_OFFSET_RULE,
  SPRINGBACK_RATIO_RULE,
} from "../bender/limits";
import {
  ALLOWANCE_RULE,
  ANGLE_RULE,
  LENGTH_RULE,
  OUTER_DIAMETER_RULE,
  RADIUS_RULE,
  WALL_RULE,
} from "../project/limits";

const POSITIVE_RULES = [LENGTH_RULE, RADIUS_RULE, ANGLE_RULE, OUTER_DIAMETER_RULE, WALL_RULE];
const CLOSED_RANGE_RULES = [
  ALLOWANCE_RULE,
  MIN_STRAIGHT_RULE,
  ARC_LENGTH_FACTOR_RULE,
  SPRINGBACK_OFFSET_RULE,
  SPRINGBACK_RATIO_RULE,
];

describe("parseNumberInput", () => {
  it.each([
    ["180", 180],
    ["22,5", 22.5],
    ["22 1/2", 22.5],
    ["22½°", 22.5],
    ["90 °", 90],
  ])("reads the angle %s", (text, expectedDeg) => {
    expect(unwrapValue(parseNumberInput(text, ANGLE_RULE, DECIMAL_INCHES))).toBe(expectedDeg);
  });

  it.each(["0", "200", "180.01", "-45"])("names the range for the angle %s", (text) => {
    expect(unwrapError(parseNumberInput(text, ANGLE_RULE, MILLIMETERS))).toBe(
      "Enter an angle above 0° and up to 180°.",
    );
  });

  it.each(["90mm", "22°30'", "--5", "1e2"])("refuses the angle %s", (text) => {
    expect(parseNumberInput(text, ANGLE_RULE, MILLIMETERS).ok).toBe(false);
  });

  it("reads a percentage as a ratio", () => {
    expect(unwrapValue(parseNumberInput("5%", SPRINGBACK_RATIO_RULE, MILLIMETERS))).toBe(0.05);
  });

  it("reads an empty allowance as 0", () => {
    expect(unwrapValue(parseNumberInput(" ", ALLOWANCE_RULE, MILLIMETERS))).toBe(0);
  });

  it("refuses an empty radius", () => {
    expect(unwrapError(parseNumberInput("", RADIUS_RULE, MILLIMETERS))).toBe("Enter a radius.");
  });

  // 100,000 mm is 3937.00787 in.
  it.each([
    ["100000 mm", MILLIMETERS],
    ["3937.007 in", DECIMAL_INCHES],
    ["3937 in", SIXTEENTHS],
  ])("rounds the longest length down to %s", (expectedLimit, format) => {
    expect(unwrapError(parseNumberInput("100001", LENGTH_RULE, format))).toBe(
      `Enter a length above 0 and up to ${expectedLimit}.`,
    );
  });

  describe.each(LENGTH_FORMATS)("in $units, $inchFormat", (format) => {
    it.each([...POSITIVE_RULES, ...CLOSED_RANGE_RULES])(
      "accepts the maximum that it names for $noun",
      (rule) => {
        const message = unwrapError(parseNumberInput("999999", rule, format));
        const maxText = message.replace(/^.* to (.+)\.$/, "$1");
        expect(parseNumberInput(maxText, rule, format).ok).toBe(true);
      },
    );

    it.each(CLOSED_RANGE_RULES)("accepts the minimum that it names for $noun", (rule) => {
      const message = unwrapError(parseNumberInput("999999", rule, format));
      const minText = message.replace(/^.* from (.+) to .*$/, "$1");
      expect(parseNumberInput(minText, rule, format).ok).toBe(true);
    });
  });
});

describe("formatNumberInput", () => {
  it("reopens 19.05 mm as typed", () => {
    expect(formatNumberInput(19.05, LENGTH_RULE, MILLIMETERS)).toBe("19.05");
  });

  it("opens a length on a tape mark as a fraction", () => {
    expect(formatNumberInput(convertInchesToMm(4.5), LENGTH_RULE, SIXTEENTHS)).toBe("4 1/2");
  });

  it("opens a length between tape marks as a decimal", () => {
    expect(formatNumberInput(convertInchesToMm(10.03), LENGTH_RULE, SIXTEENTHS)).toBe("10.03");
  });

  it("opens a tube size as a decimal in a fractional format", () => {
    expect(formatNumberInput(convertInchesToMm(1.75), OUTER_DIAMETER_RULE, SIXTEENTHS)).toBe(
      "1.75",
    );
  });

  it("opens a ratio as a percentage", () => {
    expect(formatNumberInput(0.07, SPRINGBACK_RATIO_RULE, MILLIMETERS)).toBe("7");
  });
});

describe("isUnfinishedNumber", () => {
  it.each(["", ".", "0.", "0,0", "4 1", "4-", "4 1/", "4 1/1", "31/3", "2'-", "2' 3-1/"])(
    "defers the error of %j",
    (text) => {
      expect(isUnfinishedNumber(text)).toBe(true);
    },
  );

  it.each(["0", "200", "41/2", "1/0", "1,250", "12abc", "-5"])(
    "does not defer the error of %j",
    (text) => {
      expect(isUnfinishedNumber(text)).toBe(false);
    },
  );
});
