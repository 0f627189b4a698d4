import type { Shape } from "./drawing";
import { buildLinePath, buildRectanglePath } from "./pathData";
import { convertToStripX, type StripScale } from "./stripScale";
import { clamp } from "../clamp";
import { estimateTextWidth } from "./textWidth";
import { formatDecimal } from "../units/rounding";
import { convertToMm, type Units } from "../units/units";

const MIN_NUMBER_SPACING = 56;
const FONT_SIZE = 11;
const MAJOR_TICK_LENGTH = 9;
const MINOR_TICK_LENGTH = 5;
const TICKS_PER_NUMBER = 5;
const HEIGHT = 27;

/** The smallest 1, 2 or 5 times a power of ten that is at least `minStep`. */
function roundUpToRulerStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((multiple) => multiple * magnitude >= minStep) ?? 10);
}

/** The tape under the blank, from `top` down. Only the ticks within the window are built. */
export function buildRulerShapes(scale: StripScale, top: number, units: Units): Shape[] {
  const { minTapeMm, maxTapeMm, dpPerMm, windowWidth } = scale;
  const left = convertToStripX(minTapeMm, scale);
  const right = convertToStripX(maxTapeMm, scale);
  const zeroX = convertToStripX(0, scale);
  const numberStep = roundUpToRulerStep(MIN_NUMBER_SPACING / convertToMm(dpPerMm, units));
  const tickSpacing = (convertToMm(numberStep, units) * dpPerMm) / TICKS_PER_NUMBER;
  const firstTick = Math.ceil((Math.max(left, -MIN_NUMBER_SPACING) - zeroX) / tickSpacing);
  const lastTick = Math.floor(
    (Math.min(right, windowWidth + MIN_NUMBER_SPACING) - zeroX) / tickSpacing,
  );

  let ticksData = "";
  const numbers: Shape[] = [];
  for (let tick = firstTick; tick <= lastTick; tick++) {
    const x = zeroX + tick * tickSpacing;
    const isNumbered = tick % TICKS_PER_NUMBER === 0;
    ticksData += buildLinePath(
      { x, y: top },
      { x, y: top + (isNumbered ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH) },
    );
    if (!isNumbered) continue;
    const text = formatDecimal(Math.abs(tick / TICKS_PER_NUMBER) * numberStep, 3);
    const edgeDistance = estimateTextWidth(text, FONT_SIZE) / 2 + 3;
    const center = { x: clamp(x, left + edgeDistance, right - edgeDistance), y: top + HEIGHT - 9 };
    numbers.push({ kind: "text", text, center, fontSize: FONT_SIZE, fill: "onTape" });
  }

  return [
    { kind: "path", data: buildRectanglePath(left, top, right, top + HEIGHT), fill: "tape" },
    { kind: "path", data: ticksData, stroke: "onTape", strokeWidth: 1 },
    ...numbers,
  ];
}
