import { useEffect, useRef, type ReactNode } from "react";
import type { TextInput } from "react-native";

import { TextField, type TextFieldProps } from "./TextField";
import type { NameField } from "../../hooks/useNameField";

interface Props extends Omit<TextFieldProps, "label" | "value"> {
  field: NameField;
}

export function NameInput({ field, ...textFieldProps }: Props): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const { text, error, rejectionCount, changeText } = field;
  useEffect(() => {
    if (error !== null) inputRef.current?.focus();
  }, [error, rejectionCount]);

  return (
    <TextField
      ref={inputRef}
      label="Name"
      value={text}
      error={error}
      onChangeText={changeText}
      returnKeyType="done"
      {...textFieldProps}
    />
  );
}
