import {
  applyKey,
  getKeypadLayout,
  type KeypadKey,
  type KeypadLayout,
  type NumberEntry,
} from "../utils/units/numberEntry";
import { formatNumberInput, getUnitLabel } from "../utils/units/numberInput";
import type { NumberRule } from "../utils/units/numberRule";
import type { LengthFormat } from "../utils/units/units";

export interface NumberFieldDefinition {
  label: string;
  rule: NumberRule;
  /** The exact value while the text is untouched, or null for an empty field. */
  value: number | null;
}

interface NumberFieldState {
  isActive: boolean;
  error: string | null;
  /** Makes the field active and selects its text. */
  activate(): void;
  changeText(text: string): void;
  /** Handles Enter on a hardware keyboard. */
  submit(): void;
}

/** What `NumberField` and `Keypad` need to show and edit one number. */
export interface NumberFieldController extends NumberFieldState, NumberEntry {
  label: string;
  unit: string;
  keypadLayout: KeypadLayout;
  pressKey(key: KeypadKey): void;
}

/** `typedText` is undefined until the user changes the field. */
export function createFieldController(
  { label, rule, value }: NumberFieldDefinition,
  format: LengthFormat,
  {
    typedText,
    isSelected,
    ...state
  }: NumberFieldState & { typedText: string | undefined; isSelected: boolean },
): NumberFieldController {
  const text = typedText ?? (value === null ? "" : formatNumberInput(value, rule, format));
  const entry = { text, isSelected: state.isActive && isSelected };
  return {
    ...state,
    ...entry,
    label,
    unit: getUnitLabel(rule, format),
    keypadLayout: getKeypadLayout(rule, format),
    pressKey: (key) => state.changeText(applyKey(entry, key)),
  };
}
