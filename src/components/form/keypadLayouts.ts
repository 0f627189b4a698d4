import type { KeypadKey, KeypadLayout } from "../../utils/units/numberEntry";
import type { IconName } from "../ui/AppIcon";

export type KeyAction = KeypadKey | "next" | "done";

export interface KeyDefinition {
  label: string;
  spokenLabel?: string;
  icon?: IconName;
  tone: "digit" | "function" | "primary";
  action: KeyAction;
  longPressAction?: KeyAction;
}

function createDigitKey(text: string): KeyDefinition {
  return { label: text, tone: "digit", action: { kind: "text", text } };
}

function createSymbolKey(label: string, spokenLabel: string, text: string): KeyDefinition {
  return { label, spokenLabel, tone: "function", action: { kind: "text", text } };
}

const TOP_DIGITS = ["7", "8", "9"].map(createDigitKey);
const MIDDLE_DIGITS = ["4", "5", "6"].map(createDigitKey);
const BOTTOM_DIGITS = ["1", "2", "3"].map(createDigitKey);
const ZERO = createDigitKey("0");
const DOUBLE_ZERO = createDigitKey("00");
const POINT = { ...createDigitKey("."), spokenLabel: "Decimal point" };
const MINUS = createSymbolKey("−", "Minus", "-");
const SPACE = createSymbolKey("space", "Space", " ");
const SLASH = createSymbolKey("/", "Fraction slash", "/");
const FEET = createSymbolKey("ft", "Feet", "'");
const BACKSPACE: KeyDefinition = {
  label: "Backspace",
  icon: "backspace-outline",
  tone: "function",
  action: { kind: "backspace" },
  longPressAction: { kind: "clear" },
};
const CLEAR: KeyDefinition = { label: "Clear", tone: "function", action: { kind: "clear" } };
const NEXT: KeyDefinition = { label: "Next", tone: "function", action: "next" };
const PRIMARY_NEXT: KeyDefinition = { ...NEXT, tone: "primary" };
const DONE: KeyDefinition = { label: "Done", tone: "primary", action: "done" };

interface KeyGrid {
  rows: KeyDefinition[][];
  /** A key beside the rows, as tall as all of them. */
  sideKey?: KeyDefinition;
}

/** Four rows or, for a window too low for them, three wider ones. */
export function getKeyGrid(layout: KeypadLayout, isLastField: boolean, rowCount: 3 | 4): KeyGrid {
  const isInch = layout === "inch";
  const upperKey = isInch ? SPACE : CLEAR;
  const lowerKey = isInch ? SLASH : NEXT;
  const extraKey = { decimal: DOUBLE_ZERO, signed: MINUS, inch: FEET }[layout];
  const actionKey = isInch && !isLastField ? PRIMARY_NEXT : DONE;
  if (rowCount === 3) {
    return {
      rows: [
        [...TOP_DIGITS, extraKey, BACKSPACE],
        [...MIDDLE_DIGITS, POINT, upperKey],
        [...BOTTOM_DIGITS, ZERO, lowerKey],
      ],
      sideKey: actionKey,
    };
  }
  return {
    rows: [
      [...TOP_DIGITS, BACKSPACE],
      [...MIDDLE_DIGITS, upperKey],
      [...BOTTOM_DIGITS, lowerKey],
      [POINT, ZERO, extraKey, actionKey],
    ],
  };
}
