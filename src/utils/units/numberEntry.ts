import { isLengthKind, type NumberRule } from "./numberRule";
import { MAX_NUMBER_TEXT_LENGTH } from "./parseNumber";
import type { LengthFormat } from "./units";

/**
 * The text of a number field. As on a calculator, a key replaces a selected text and otherwise
 * appends, so a late caret event from the native input can never reorder digits.
 */
export interface NumberEntry {
  text: string;
  isSelected: boolean;
}

export type KeypadKey = { kind: "text"; text: string } | { kind: "backspace" } | { kind: "clear" };

export type KeypadLayout = "decimal" | "signed" | "inch";

export function getKeypadLayout({ kind, min }: NumberRule, { units }: LengthFormat): KeypadLayout {
  if (isLengthKind(kind)) return units === "in" ? "inch" : "decimal";
  return min < 0 ? "signed" : "decimal";
}

/** Returns the text after pressing `key`. */
export function applyKey({ text, isSelected }: NumberEntry, key: KeypadKey): string {
  const keptText = isSelected ? "" : text;
  switch (key.kind) {
    case "text":
      return (keptText + key.text).slice(0, MAX_NUMBER_TEXT_LENGTH);
    case "backspace":
      return keptText.slice(0, -1);
    case "clear":
      return "";
  }
}
