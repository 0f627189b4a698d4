import { formatBendLabel } from "../../utils/marks/bendSteps";
import type { MarkRowText } from "../../utils/marks/marksTable";
import { formatAngle } from "../../utils/units/formatAngle";
import { TYPOGRAPHY } from "../theme/typography";

// Widths at the default text size, in dp.
const CHARACTER_WIDTH = 9.2;
const BADGE_WIDTH = 48;
const WARNING_ICON_WIDTH = 24;
const SIDE_LABEL_WIDTH = 68;
const CELL_GAP = 10;

export interface TableMetrics {
  /** "100%" puts the numbers on a line of their own, under the bend. */
  bendCellWidth: number | "100%";
  numberFontSize: number;
}

function estimateBendCellWidth({ step, hasWarning }: MarkRowText): number {
  const text = formatBendLabel(step.bendIndex) + formatAngle(step.angleDeg);
  return text.length * CHARACTER_WIDTH + BADGE_WIDTH + (hasWarning ? WARNING_ICON_WIDTH : 0);
}

function estimateNumbersWidth({ cells }: MarkRowText): number {
  const widths = cells.map(({ value, side }) =>
    Math.max(value.length * CHARACTER_WIDTH, side === null ? 0 : SIDE_LABEL_WIDTH),
  );
  return cells.length * (Math.max(...widths) + CELL_GAP);
}

/** One arrangement for all rows, so that their columns align and no number is clipped. */
export function computeTableMetrics(
  rows: readonly MarkRowText[],
  rowWidth: number,
  fontScale: number,
): TableMetrics {
  const bendCellWidth = fontScale * Math.max(0, ...rows.map(estimateBendCellWidth));
  const numbersWidth = fontScale * Math.max(0, ...rows.map(estimateNumbersWidth));
  return {
    bendCellWidth: bendCellWidth + numbersWidth <= rowWidth ? bendCellWidth : "100%",
    numberFontSize: TYPOGRAPHY.number.fontSize * Math.min(rowWidth / numbersWidth, 1),
  };
}
