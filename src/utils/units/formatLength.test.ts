import { formatLength, roundLengthUp } from "./formatLength";
import {
  DECIMAL_INCHES,
  MILLIMETERS,
  SIXTEENTHS,
  THIRTY_SECONDS,
} from "../../../test/builders/lengthFormats";
import { convertInchesToMm } from "../../../test/builders/project";

describe("formatLength", () => {
  it("converts the exact value and rounds once", () => {
    // 757.0796 mm is 29.806 in, not 29.807, which comes from converting the rounded 757.1.
    expect(formatLength(757.0796, MILLIMETERS)).toBe("757.1");
    expect(formatLength(757.0796, DECIMAL_INCHES)).toBe("29.806");
  });

  it.each([
    [3 / 4, "19.1", MILLIMETERS],
    [1 / 4, "6.4", MILLIMETERS],
    [3 / 16, "0.188", DECIMAL_INCHES],
    [3 / 32, "1/8", SIXTEENTHS],
    [3 / 64, "1/16", THIRTY_SECONDS],
  ])("rounds the tie %d in up to %s", (inches, expected, format) => {
    expect(formatLength(convertInchesToMm(inches), format)).toBe(expected);
  });

  it.each([
    [0, "0", SIXTEENTHS],
    [0.5, "1/2", SIXTEENTHS],
    [4.75, "4 3/4", THIRTY_SECONDS],
    [5.19, "5 3/16", SIXTEENTHS],
    [11.97, "12", SIXTEENTHS],
    [11.97, "11 31/32", THIRTY_SECONDS],
    [-1.25, "-1 1/4", SIXTEENTHS],
  ])("shows %d in as the reduced fraction %s", (inches, expected, format) => {
    expect(formatLength(convertInchesToMm(inches), format)).toBe(expected);
  });

  it("ignores the inch format in millimeters", () => {
    expect(formatLength(250, { units: "mm", inchFormat: "1/16" })).toBe("250.0");
  });

  it("shows no negative zero", () => {
    expect(formatLength(-0.01, MILLIMETERS)).toBe("0.0");
    expect(formatLength(-0.01, SIXTEENTHS)).toBe("0");
  });
});

describe("roundLengthUp", () => {
  it("rounds up to the next displayed step", () => {
    expect(roundLengthUp(25.5, SIXTEENTHS)).toBeCloseTo(convertInchesToMm(17 / 16), 9);
  });

  it("does not round up floating-point error", () => {
    expect(roundLengthUp(0.1 + 0.2, MILLIMETERS)).toBe(0.3);
  });
});
