import { applyTemplate, getDefaultValues, type TemplateValues } from "./applyTemplate";
import { ARCH } from "./shapes/arch";
import { FRAME } from "./shapes/frame";
import { HOOP } from "./shapes/hoop";
import { L_BEND } from "./shapes/lBend";
import { OFFSET } from "./shapes/offset";
import { SADDLE } from "./shapes/saddle";
import { U_BEND } from "./shapes/uBend";
import type { Template } from "./template";
import { TEMPLATES } from "./templates";
import { DECIMAL_INCHES, MILLIMETERS } from "../../../test/builders/lengthFormats";
import { buildBender, convertInchesToMm } from "../../../test/builders/project";
import { unwrapError, unwrapValue } from "../../../test/builders/unwrap";
import { getBoundsSize } from "../geometry/bounds";
import { computeLayout } from "../geometry/computeLayout";
import { findEndGapMm } from "../geometry/endGap";
import type { Layout } from "../geometry/layout";
import { EMPTY_PROJECT_DETAILS } from "../project/createProject";

function applyToTube(
  template: Template,
  values: TemplateValues,
  outerDiameterMm: number | null = null,
) {
  return applyTemplate(
    template,
    values,
    { ...EMPTY_PROJECT_DETAILS, outerDiameterMm },
    MILLIMETERS,
  );
}

function listTangentLengths({ segments }: Layout): number[] {
  return segments
    .filter((segment) => segment.type === "straight")
    .map(({ tangentLengthMm }) => tangentLengthMm);
}

function roundMm(lengthMm: number): number {
  return Number(lengthMm.toFixed(3));
}

function roundToInches(lengthMm: number): number {
  return Number((lengthMm / 25.4).toFixed(3));
}

describe("worked examples", () => {
  it("lays out a 62 × 40 in hoop", () => {
    const values = {
      widthMm: convertInchesToMm(62),
      heightMm: convertInchesToMm(40),
      topWidthMm: convertInchesToMm(50),
      leanDeg: 20,
      radiusMm: convertInchesToMm(6),
    };
    const { layout } = unwrapValue(applyToTube(HOOP, values, convertInchesToMm(1.75)));
    expect(listTangentLengths(layout).map(roundToInches)).toEqual([
      22.303, 11.517, 40.372, 11.517, 22.303,
    ]);
    expect(layout.marks.map(({ startMm }) => roundToInches(startMm))).toEqual([
      22.303, 35.914, 83.616, 102.463,
    ]);
    expect(roundToInches(layout.blankMm)).toBe(126.861);
  });

  it("lays out a 4 in offset", () => {
    const values = {
      heightMm: convertInchesToMm(4),
      angleDeg: 45,
      cornerDistanceMm: convertInchesToMm(6),
      runMm: convertInchesToMm(20),
      radiusMm: convertInchesToMm(15 / 16),
    };
    const { layout } = unwrapValue(applyToTube(OFFSET, values));
    expect(listTangentLengths(layout).map(roundToInches)).toEqual([5.612, 4.88, 9.612]);
    expect(roundToInches(layout.blankMm)).toBe(21.576);
  });

  it("lays out a 150 mm saddle", () => {
    const { layout } = unwrapValue(
      applyToTube(SADDLE, {
        heightMm: 150,
        angleDeg: 90,
        centerDistanceMm: 500,
        runMm: 1000,
        radiusMm: 100,
      }),
    );
    expect(listTangentLengths(layout).map(roundMm)).toEqual([267.157, 129.289, 129.289, 267.157]);
    expect(roundMm(layout.blankMm)).toBe(1107.052);
  });

  it("lays out a 3000 × 900 mm arch", () => {
    const { layout } = unwrapValue(applyToTube(ARCH, { spanMm: 3000, riseMm: 900 }, 20));
    expect(layout.segments).toMatchObject([
      { radiusMm: 1690, angleDeg: expect.closeTo(123.86), arcMm: expect.closeTo(3653.2, 1) },
    ]);
  });

  it("lays out a 1000 × 1800 mm frame", () => {
    const { layout } = unwrapValue(
      applyToTube(FRAME, { widthMm: 1000, heightMm: 1800, gapMm: 2, radiusMm: 100 }, 33.7),
    );
    expect(listTangentLengths(layout).map(roundMm)).toEqual([
      382.15, 1566.3, 766.3, 1566.3, 382.15,
    ]);
    expect(layout.blankMm).toBeCloseTo(5291.5, 1);
    expect(findEndGapMm(layout)).toBeCloseTo(2, 6);
  });

  it("puts an arch that rises over half its span on legs", () => {
    const { part } = unwrapValue(applyToTube(ARCH, { spanMm: 1000, riseMm: 800 }, 20));
    expect(part.segments).toMatchObject([
      { lengthMm: 300 },
      { radiusMm: 490, angleDeg: 180 },
      { lengthMm: 300 },
    ]);
  });

  it("makes the narrowest U with one 180° bend", () => {
    const { part } = unwrapValue(
      applyToTube(U_BEND, { widthMm: 240, heightMm: 400, radiusMm: 100 }, 40),
    );
    expect(part.segments).toMatchObject([{ lengthMm: 400 }, { angleDeg: 180 }, { lengthMm: 400 }]);
  });
});

describe("impossible sizes", () => {
  it("names the field and its limit", () => {
    expect(
      unwrapError(applyToTube(U_BEND, { widthMm: 239, heightMm: 400, radiusMm: 100 }, 40)),
    ).toEqual({
      field: "widthMm",
      message: "Width: enter at least 240.0 mm to fit the bends.",
    });
  });

  it("refuses a diameter under twice the wall", () => {
    const details = { ...EMPTY_PROJECT_DETAILS, outerDiameterMm: 10, wallMm: 6 };
    expect(
      unwrapError(applyTemplate(ARCH, { spanMm: 3000, riseMm: 900 }, details, MILLIMETERS)).field,
    ).toBe("outerDiameterMm");
  });

  it("names no minimum that is over the field's maximum", () => {
    const values = {
      heightMm: 250,
      angleDeg: 0.1,
      cornerDistanceMm: 300,
      runMm: 850,
      radiusMm: 100,
    };
    expect(unwrapError(applyToTube(OFFSET, values)).message).toMatch(/over 100000.0 mm/);
  });

  it("refuses an arch whose radius is 50,000.05 mm", () => {
    expect(applyToTube(ARCH, { spanMm: 200, riseMm: 0.1 }).ok).toBe(false);
  });

  it("refuses an offset whose slope is too short by 2e-6 mm", () => {
    const minHeightMm = 200 * (1 - Math.cos(Math.PI / 18));
    const heightMm = minHeightMm - 2e-6 * Math.sin(Math.PI / 18);
    expect(
      applyToTube(OFFSET, {
        heightMm,
        angleDeg: 10,
        cornerDistanceMm: 300,
        runMm: 850,
        radiusMm: 100,
      }).ok,
    ).toBe(false);
  });
});

describe("a later change of radius", () => {
  it.each([L_BEND, U_BEND, OFFSET, HOOP, FRAME])("keeps the size of the $noun", (template) => {
    const values = getDefaultValues(template, EMPTY_PROJECT_DETAILS, MILLIMETERS);
    const { part, layout } = unwrapValue(applyToTube(template, values, 40));
    const segments = part.segments.map((segment) =>
      segment.type === "bend" ? { ...segment, radiusMm: 175 } : segment,
    );
    const { widthMm, heightMm } = getBoundsSize(layout.bounds);
    expect(getBoundsSize(computeLayout({ ...part, segments }).bounds)).toEqual({
      widthMm: expect.closeTo(widthMm, 6),
      heightMm: expect.closeTo(heightMm, 6),
    });
  });
});

describe.each([MILLIMETERS, DECIMAL_INCHES])("default values in $units", (format) => {
  it.each([
    ["no diameter", {}],
    ["a 42.4 mm tube", { outerDiameterMm: 42.4 }],
    ["a 600 mm pipe", { outerDiameterMm: 600 }],
    ["a 14 mm die", { outerDiameterMm: 6, bender: buildBender({ radiusMm: 14 }) }],
    ["a 900 mm die", { outerDiameterMm: 114.3, bender: buildBender({ radiusMm: 900 }) }],
  ])("are workable for every template with %s", (_description, overrides) => {
    const details = { ...EMPTY_PROJECT_DETAILS, ...overrides };
    const results = TEMPLATES.map((template) =>
      applyTemplate(template, getDefaultValues(template, details, format), details, format),
    );
    expect(results.filter(({ ok }) => !ok)).toEqual([]);
  });

  it("use the radius of the bender's die", () => {
    const details = { ...EMPTY_PROJECT_DETAILS, bender: buildBender({ radiusMm: 123 }) };
    expect(getDefaultValues(HOOP, details, format).radiusMm).toBe(123);
  });
});
