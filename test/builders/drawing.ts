import * as fc from "fast-check";

import { createDecimalArbitrary } from "./arbitraries";
import type { Drawing, TextShape } from "../../src/utils/drawing/drawing";

/** A view has a width and a height of 0 before its first layout. */
export const screenLengthArbitrary = fc.oneof(fc.constant(0), createDecimalArbitrary(0, 1400));

export const screenSizeArbitrary = fc.record({
  width: screenLengthArbitrary,
  height: screenLengthArbitrary,
});

/** Each property of `drawing` that is NaN or infinite, or has such a number in its text. */
export function listNonFiniteValues(drawing: Drawing): string[] {
  const json = JSON.stringify(
    drawing,
    (_key, value) => (typeof value === "number" ? String(value) : value),
    1,
  );
  return json.split("\n").filter((line) => /NaN|Infinity/.test(line));
}

export function listTextShapes({ shapes }: Drawing): TextShape[] {
  return shapes.filter((shape) => shape.kind === "text");
}

export function listTexts(drawing: Drawing): string[] {
  return listTextShapes(drawing).map(({ text }) => text);
}
