import { DARK_COLORS, getCanvasPalette, LIGHT_COLORS, type ColorName } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;

const SCREEN_TEXT_COLORS: ColorName[] = [
  "onSurface",
  "onSurfaceVariant",
  "primary",
  "error",
  "warning",
  "success",
];

/** A segment row keeps these when it is selected or dragged. */
const ROW_TEXT_COLORS: ColorName[] = ["onSurface", "onSurfaceVariant", "error", "warning"];

const TEXT_COLORS_BY_BACKGROUND: [ColorName, ColorName[]][] = [
  ["background", SCREEN_TEXT_COLORS],
  ["surface", SCREEN_TEXT_COLORS],
  ["surfaceVariant", ["onSurface", "onSurfaceVariant"]],
  ["primary", ["onPrimary"]],
  ["primaryContainer", ["primary", ...ROW_TEXT_COLORS]],
  ["selection", ["onSelection"]],
  ["selectionContainer", ROW_TEXT_COLORS],
  ["errorContainer", ["error"]],
  ["canvas", ["onCanvas", "onCanvasVariant"]],
  ["canvasControl", ["onCanvas"]],
  ["leftBendContainer", ["leftBend"]],
  ["rightBendContainer", ["rightBend"]],
];

const TEXT_PAIRS = TEXT_COLORS_BY_BACKGROUND.flatMap(([background, textColors]) =>
  textColors.map((text) => [text, background] as const),
);

const DRAWING_TEXT_PAIRS = [
  ["label", "background"],
  ["dimension", "background"],
  ["start", "background"],
  ["error", "background"],
  ["selection", "background"],
  ["onSelection", "selection"],
  ["onTape", "tape"],
] as const;

/** The relative luminance of a "#RRGGBB" color, as WCAG 2 defines it. */
function computeLuminance(color: string): number {
  function readLinearChannel(offset: number): number {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * readLinearChannel(1) + 0.7152 * readLinearChannel(3) + 0.0722 * readLinearChannel(5)
  );
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ["#000000", 21],
  ["#767676", 4.54],
])("the contrast formula rates %s on white as %d", (color, expectedContrast) => {
  expect(computeContrast(color, "#FFFFFF")).toBeCloseTo(expectedContrast);
});

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_name, colors) => {
  test.each(TEXT_PAIRS)("has enough contrast for %s on %s", (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(DRAWING_TEXT_PAIRS)(
    "has enough contrast for %s on %s in a drawing",
    (text, background) => {
      const palette = getCanvasPalette(colors);

      expect(computeContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
