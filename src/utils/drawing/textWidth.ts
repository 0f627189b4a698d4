/** Upper estimates in em for common sans-serif fonts. The first matching pattern applies. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ .,:;'!|()/·ijlft]/, 0.34],
  [/[mwMW@%]/, 1],
  [/[a-z0-9°×"-]/, 0.58],
  [/[ -~]/, 0.78],
];
/** Other scripts and emoji. */
const FALLBACK_WIDTH = 1.25;

/** Estimates a width where no text measurement exists: in the drawing model and in static HTML. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH;
  }
  return width * fontSize;
}
