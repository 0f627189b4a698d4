import { estimateTextWidth } from "../drawing/textWidth";

/** Breaks `text` into lines of at most `maxWidth`, so that pagination can count them. */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  const fitsMaxWidth = (line: string): boolean =>
    estimateTextWidth(line.trimEnd(), fontSize) <= maxWidth;
  return text.split(/\r\n|\r|\n/).flatMap((paragraph) => {
    const words = paragraph.match(/\S+\s*/g) ?? [];
    // A word that is wider than a line can break after any character.
    const pieces = words.flatMap((word) => (fitsMaxWidth(word) ? [word] : Array.from(word)));
    const lines: string[] = [];
    let line = "";
    for (const piece of pieces) {
      if (!fitsMaxWidth(line + piece)) {
        lines.push(line.trimEnd());
        line = "";
      }
      line += piece;
    }
    return [...lines, line.trimEnd()];
  });
}
