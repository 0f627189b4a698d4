import type { MarkOrigin } from "../project/schema";
import { formatLength } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

export type BlankEnd = "start" | "end";

/** Completes "measured from …". */
export const ORIGIN_DESCRIPTIONS: Record<MarkOrigin, string> = {
  start: "the start of the blank",
  middle: "the middle of the blank",
  end: "the end of the blank",
};

/**
 * Converts a position from the start of the blank to what a tape hooked at `origin` reads. From
 * the middle, a reading toward the start is negative.
 */
export function convertToTapeMm(positionMm: number, blankMm: number, origin: MarkOrigin): number {
  switch (origin) {
    case "start":
      return positionMm;
    case "middle":
      return positionMm - blankMm / 2;
    case "end":
      return blankMm - positionMm;
  }
}

/** A reading from the middle is shown as a distance and a side, never with a sign. */
export function formatTapeReading(
  tapeMm: number,
  origin: MarkOrigin,
  format: LengthFormat,
): { distance: string; side: string | null } {
  if (origin !== "middle") return { distance: formatLength(tapeMm, format), side: null };
  const distance = formatLength(Math.abs(tapeMm), format);
  if (distance === formatLength(0, format)) return { distance, side: "at middle" };
  return { distance, side: tapeMm < 0 ? "toward start" : "toward end" };
}

/** The reading as one text: "20.186 toward end". */
export function describeTapeReading(
  tapeMm: number,
  origin: MarkOrigin,
  format: LengthFormat,
): string {
  const { distance, side } = formatTapeReading(tapeMm, origin, format);
  return side === null ? distance : `${distance} ${side}`;
}
