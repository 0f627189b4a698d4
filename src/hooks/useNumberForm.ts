import { useState } from "react";

import {
  createFieldController,
  type NumberFieldController,
  type NumberFieldDefinition,
} from "./numberField";
import { useLengthFormat } from "./useAppStores";
import { createSuccess, type Result } from "../utils/result";
import { isUnfinishedNumber, parseNumberInput } from "../utils/units/numberInput";
import type { FieldError } from "../utils/units/numberRule";
import type { LengthFormat } from "../utils/units/units";

export interface FormField extends NumberFieldDefinition {
  /** An empty optional field has the value null. */
  isOptional?: true;
}

type FieldName<Fields> = keyof Fields & string;
type FormValues<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends { isOptional: true } ? number | null : number;
};

/** What `Keypad` needs from the form or the draft that it edits. */
export interface KeypadController {
  field: NumberFieldController;
  /** Whether the single action key of the inch keypad is Done instead of Next. */
  isLastField: boolean;
  goToNext(): void;
  finish(): void;
}

export interface NumberForm<Name extends string, Output> {
  getField(name: Name): NumberFieldController;
  activeName: Name | null;
  /** Null while no field is active. */
  keypad: KeypadController | null;
  /** Null while the form has an error. */
  output: Output | null;
  isDirty: boolean;
  activateField(name: Name | null): void;
  /** Shows the errors of `names`, then activates and returns the first field that has one. */
  revealErrors(names: readonly Name[]): Name | null;
  /** Shows every error and returns `output`. */
  submit(): Output | null;
}

function parseField(
  { rule, value, isOptional }: FormField,
  typedText: string | undefined,
  format: LengthFormat,
): Result<number | null> {
  if (typedText === undefined && value !== null) return createSuccess(value);
  const text = typedText ?? "";
  return isOptional && text.trim() === ""
    ? createSuccess(null)
    : parseNumberInput(text, rule, format);
}

/**
 * The state of number fields that share one keypad, which visits them in key order. Once every
 * field is valid by itself, `buildOutput` checks them together.
 */
export function useNumberForm<const Fields extends Record<string, FormField>, Output>(
  fields: Fields,
  buildOutput: (
    values: FormValues<Fields>,
  ) => Result<Output, FieldError<NoInfer<FieldName<Fields>>>>,
  initialActiveName: NoInfer<FieldName<Fields>> | null = null,
): NumberForm<FieldName<Fields>, Output> {
  type Name = FieldName<Fields>;
  const format = useLengthFormat();
  const [typedTexts, setTypedTexts] = useState<Partial<Record<Name, string>>>({});
  const initialFocus = { name: initialActiveName, isSelected: true };
  const [lastFocus, setFocus] = useState(initialFocus);
  // `fields` can lose the active field, as a shape's outer diameter once the details have one.
  const focus = lastFocus.name === null || lastFocus.name in fields ? lastFocus : initialFocus;
  const [revealedNames, setRevealedNames] = useState<readonly Name[]>([]);

  const definitions: Record<Name, FormField> = fields;
  const allNames = Object.keys(fields) as Name[];
  const values: Partial<Record<Name, number | null>> = {};
  const errors: Partial<Record<Name, string>> = {};
  for (const name of allNames) {
    const parsed = parseField(definitions[name], typedTexts[name], format);
    if (parsed.ok) values[name] = parsed.value;
    else errors[name] = parsed.error;
  }
  const result =
    Object.keys(errors).length === 0 ? buildOutput(values as FormValues<Fields>) : null;
  if (result && !result.ok) errors[result.error.field] = result.error.message;

  const output = result?.ok ? result.value : null;

  function isErrorVisible(name: Name): boolean {
    const typedText = typedTexts[name];
    if (revealedNames.includes(name)) return true;
    if (typedText === undefined) return definitions[name].value !== null;
    return name !== focus.name || !isUnfinishedNumber(typedText);
  }

  function activateField(name: Name | null): void {
    setFocus({ name, isSelected: true });
  }

  function revealErrors(names: readonly Name[]): Name | null {
    const invalidName = names.find((name) => errors[name] !== undefined) ?? null;
    setRevealedNames(names);
    if (invalidName !== null) activateField(invalidName);
    return invalidName;
  }

  /** Only an error in the field itself blocks; one between fields may be fixed in another. */
  function leaveField(name: Name, nextName: Name | null): void {
    if (values[name] === undefined) setRevealedNames([...revealedNames, name]);
    else activateField(nextName);
  }

  function goToNext(name: Name): void {
    leaveField(name, allNames[allNames.indexOf(name) + 1] ?? null);
  }

  function getField(name: Name): NumberFieldController {
    return createFieldController(definitions[name], format, {
      typedText: typedTexts[name],
      isActive: name === focus.name,
      isSelected: focus.isSelected,
      error: isErrorVisible(name) ? (errors[name] ?? null) : null,
      activate: () => activateField(name),
      submit: () => goToNext(name),
      changeText(text) {
        setTypedTexts({ ...typedTexts, [name]: text });
        setFocus({ name, isSelected: false });
        setRevealedNames(revealedNames.filter((revealedName) => revealedName !== name));
      },
    });
  }

  function createKeypad(name: Name): KeypadController {
    return {
      field: getField(name),
      isLastField: name === allNames.at(-1),
      goToNext: () => goToNext(name),
      finish: () => leaveField(name, null),
    };
  }

  return {
    getField,

    activeName: focus.name,
    keypad: focus.name === null ? null : createKeypad(focus.name),
    output,
    isDirty: Object.keys(typedTexts).length > 0,
    activateField,
    revealErrors,
    submit() {
      revealErrors(allNames);
      return output;
    },
  };
}
