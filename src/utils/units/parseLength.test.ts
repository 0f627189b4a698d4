import * as fc from "fast-check";

import { formatLengthWithUnit } from "./formatLength";
import { parseLength } from "./parseLength";
import { createDecimalArbitrary, SEEDED_RUNS } from "../../../test/builders/arbitraries";
import {
  DECIMAL_INCHES,
  MILLIMETERS,
  SIXTEENTHS,
  THIRTY_SECONDS,
} from "../../../test/builders/lengthFormats";
import { unwrapError, unwrapValue } from "../../../test/builders/unwrap";

describe("parseLength", () => {
  it.each([
    ["12.5", 12.5],
    ["12,5", 12.5],
    [".5", 0.5],
    [",5", 0.5],
    ["12.", 12],
    ["  12.5  ", 12.5],
    ["\u00a012.5\t\r\n", 12.5],
    ["010", 10],
    ["1.250", 1.25],
    ["0,250", 0.25],
    ["1,25", 1.25],
    ["1234,567", 1234.567],
    ["15/16", 0.9375],
    ["4 1/2", 4.5],
    ["4-1/2", 4.5],
    ["4  1 / 2", 4.5],
    ["4–1⁄2", 4.5],
    ["¾", 0.75],
    ["4½", 4.5],
    ["4 ½", 4.5],
    ["4-⅜", 4.375],
  ])("reads %j as %d in the display unit", (text, expected) => {
    expect(unwrapValue(parseLength(text, "mm"))).toBeCloseTo(expected, 9);
    expect(unwrapValue(parseLength(text, "in"))).toBeCloseTo(expected * 25.4, 9);
  });

  it.each([
    ["250mm", 250],
    ["250 MM", 250],
    ["25 cm", 250],
    ["1.2 m", 1200],
    ["1,2M", 1200],
    ["3 in", 76.2],
    ["3 In.", 76.2],
    ["3 inches", 76.2],
    ['3/4"', 19.05],
    ["¾”", 19.05],
    ["6''", 152.4],
    ["6’’", 152.4],
    ["10'", 3048],
    ["1.5 ft", 457.2],
    [`10'6"`, 3200.4],
    ["10’6”", 3200.4],
    ["10′ 6″", 3200.4],
    [`10'-6"`, 3200.4],
    [`10'-06"`, 3200.4],
    [`10'-0"`, 3048],
    [`2' 3-1/2"`, 698.5],
    ["2'3½", 698.5],
    [`2' 1/2"`, 622.3],
    ["2' .5", 622.3],
    ["5 ft 2", 1574.8],
    ["5FT2IN", 1574.8],
    ["5 ft. 2 in.", 1574.8],
    ["5 feet 2 inches", 1574.8],
  ])("reads %s as %d mm in either display unit", (text, expectedMm) => {
    expect(unwrapValue(parseLength(text, "mm"))).toBeCloseTo(expectedMm, 9);
    expect(unwrapValue(parseLength(text, "in"))).toBeCloseTo(expectedMm, 9);
  });

  it.each([
    ["1,250", "1250 or 1.25?"],
    ["1,250 mm", "1250 or 1.25?"],
    ["100,000", "100000 or 100?"],
    ["41/2", "4 1/2 or 20.5?"],
    ["115/16", "1 15/16 or 7.1875?"],
    [`2' 31/2"`, "3 1/2 or 15.5?"],
  ])("refuses %s as ambiguous, with both readings", (text, expectedQuestion) => {
    expect(unwrapError(parseLength(text, "in"))).toContain(expectedQuestion);
  });

  it.each([
    ["", /Enter a number/],
    ["mm", /Enter a number/],
    ["1/0", /0 below the line/],
    ["1,2,3", /one decimal mark/],
    ["1.250,5", /one decimal mark/],
    ["1,250.5", /one decimal mark/],
    ["1 250", /spaces between thousands/],
    ["1\u202f250,5", /spaces between thousands/],
    ["1e3", /not a number/],
    ["0x10", /not a number/],
    ["12abc", /not a number/],
    ["Infinity", /not a number/],
    ["-5", /minus sign/],
    ["−5", /minus sign/],
    ["4 1/", /Finish the fraction/],
    ["4 3/2", /fraction below 1/],
    ["3/2", /not below 1/],
    ["5' 12", /under 12 inches/],
    ["1".repeat(41), /at most 40/],
  ])("refuses %j and names the cause", (text, expectedCause) => {
    expect(unwrapError(parseLength(text, "mm"))).toMatch(expectedCause);
  });

  it.each(["1'250", "1'000", "10’000", "2'005.5", "1'010"])(
    "does not read the thousands separator of %s as feet",
    (text) => {
      expect(unwrapError(parseLength(text, "mm"))).toMatch(/thousands/);
    },
  );

  it.each([
    "5ft.6in.",
    "½3",
    "4.1/2",
    "4,1/2",
    "1/2/3",
    "1/2.5",
    "4¹/₂",
    "10²",
    "10-6",
    "10 6",
    "100+50",
    "2x300",
    "1m20",
    "1 m 20 cm",
    "5 km",
    "5 min",
    `6"3`,
    `6" 1/2`,
    `6"10'`,
    "5' 6 mm",
    "1O0",
    "200\n300",
    "12..5",
    "12. 5",
  ])("refuses %j instead of guessing", (text) => {
    expect(parseLength(text, "in").ok).toBe(false);
  });

  it.each([
    [MILLIMETERS, 0.1],
    [DECIMAL_INCHES, 0.0254],
    [SIXTEENTHS, 25.4 / 16],
    [THIRTY_SECONDS, 25.4 / 32],
  ])("reads back any length displayed as %j to half a step", (format, stepMm) => {
    fc.assert(
      fc.property(createDecimalArbitrary(0, 100_000), (lengthMm) => {
        const parsedMm = unwrapValue(parseLength(formatLengthWithUnit(lengthMm, format), "mm"));
        expect(Math.abs(parsedMm - lengthMm)).toBeLessThan(stepMm / 2 + 1e-5);
      }),
      SEEDED_RUNS,
    );
  });
});
