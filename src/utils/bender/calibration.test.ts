import { calibrateBender, type Die } from "./calibration";
import { computeBendToDeg } from "./corrections";
import { convertInchesToMm } from "../../../test/builders/project";
import { unwrapError, unwrapValue } from "../../../test/builders/unwrap";

type Readings = Parameters<typeof calibrateBender>[1];

// The die, the cut length, the mark and the legs are from the Pro-Tools 105 manual.
const DIE: Die = {
  radiusMm: convertInchesToMm(6),
  outerDiameterMm: convertInchesToMm(1.5),
  markType: "tangent",
};
const READINGS: Readings = {
  cutLengthMm: convertInchesToMm(36),
  markMm: convertInchesToMm(12),
  dialAngleDeg: 93,
  measuredAngleDeg: 90,
  clampedLegMm: convertInchesToMm(20),
  freeLegMm: convertInchesToMm(20.5),
  secondDialAngleDeg: null,
  secondMeasuredAngleDeg: null,
};

describe("calibrateBender", () => {
  it("finds how far past the mark the bend starts", () => {
    expect(unwrapValue(calibrateBender(DIE, READINGS)).markOffsetMm).toBeCloseTo(
      convertInchesToMm(1.25),
      6,
    );
  });

  it("finds the arc length factor of a bend that consumed 9 in", () => {
    expect(unwrapValue(calibrateBender(DIE, READINGS)).arcLengthFactor).toBeCloseTo(0.9549, 4);
  });

  it("treats the springback of one bend as fixed", () => {
    expect(unwrapValue(calibrateBender(DIE, READINGS))).toMatchObject({
      springbackRatio: 0,
      springbackOffsetDeg: 3,
    });
  });

  it("interpolates the springback of two bends (TubeBendSheet's tests)", () => {
    const readings = {
      ...READINGS,
      dialAngleDeg: 90,
      measuredAngleDeg: 83,
      freeLegMm: convertInchesToMm(19.5),
      secondDialAngleDeg: 45,
      secondMeasuredAngleDeg: 42,
    };
    expect(computeBendToDeg(unwrapValue(calibrateBender(DIE, readings)), 60)).toBeCloseTo(
      64.756,
      3,
    );
  });

  it("measures the offset of a hand bender from the corner", () => {
    const { markOffsetMm } = unwrapValue(calibrateBender({ ...DIE, markType: "apex" }, READINGS));
    expect(markOffsetMm).toBeCloseTo(convertInchesToMm(1.25 + 6), 6);
  });

  it("finds no offset on an exact hand bender whose test bend springs back", () => {
    // A mark at 300 on the 90° graduation starts the bend at 200. At 86° the arc is 150.098 and
    // the outside setback is 111.902.
    const die: Die = { radiusMm: 100, outerDiameterMm: 40, markType: "apex" };
    const readings = {
      ...READINGS,
      cutLengthMm: 1000,
      markMm: 300,
      dialAngleDeg: 90,
      measuredAngleDeg: 86,
      clampedLegMm: 311.902,
      freeLegMm: 761.804,
    };
    expect(unwrapValue(calibrateBender(die, readings)).markOffsetMm).toBeCloseTo(0);
  });

  it.each<[string, Partial<Readings>, keyof Readings, RegExp]>([
    [
      "a mark at the cut length",
      { markMm: READINGS.cutLengthMm },
      "markMm",
      /less than the cut length/,
    ],
    ["an angle under 60°", { measuredAngleDeg: 59.9 }, "measuredAngleDeg", /at least 60°/],
    ["a clamped leg within the bend", { clampedLegMm: 170 }, "clampedLegMm", /clamped leg/],
    ["a free leg within the bend", { freeLegMm: 170 }, "freeLegMm", /free leg/],
    [
      "a factor of 0.849",
      { freeLegMm: convertInchesToMm(21.5) },
      "freeLegMm",
      /too long.*both legs/,
    ],
    [
      "a factor of 1.0504",
      { freeLegMm: convertInchesToMm(19.6) },
      "freeLegMm",
      /too short.*both legs/,
    ],
    [
      "a mark over 1 m from the bend",
      { cutLengthMm: convertInchesToMm(76), clampedLegMm: convertInchesToMm(60) },
      "markMm",
      /too far from the bend/,
    ],
    [
      "a dial over 30° from the measured angle",
      { dialAngleDeg: 121 },
      "dialAngleDeg",
      /dial angle/,
    ],
    [
      "a second dial angle alone",
      { secondDialAngleDeg: 45 },
      "secondMeasuredAngleDeg",
      /both angles/,
    ],
    [
      "a second measured angle alone",
      { secondMeasuredAngleDeg: 42 },
      "secondDialAngleDeg",
      /both angles/,
    ],
    [
      "a second bend too near the first",
      { secondDialAngleDeg: 83, secondMeasuredAngleDeg: 80 },
      "secondMeasuredAngleDeg",
      /at least 20°/,
    ],
    [
      "a second bend read as its inside angle",
      { secondDialAngleDeg: 45, secondMeasuredAngleDeg: 138 },
      "secondDialAngleDeg",
      /do not fit/,
    ],
  ])(
    "refuses %s and names the reading to check",
    (_description, overrides, field, expectedMessage) => {
      expect(unwrapError(calibrateBender(DIE, { ...READINGS, ...overrides }))).toEqual({
        field,
        message: expect.stringMatching(expectedMessage),
      });
    },
  );
});
