import { useState } from "react";

export interface NameField {
  text: string;
  error: string | null;
  /** Increases each time `submit` rejects the name, which moves the focus to the field. */
  rejectionCount: number;
  isDirty: boolean;
  changeText(text: string): void;
  /** Returns the trimmed name or, after showing the error, null. */
  submit(): string | null;
}

/** The state of a required name. */
export function useNameField(initialName: string): NameField {
  const [text, setText] = useState(initialName);
  const [rejectionCount, setRejectionCount] = useState(0);
  const name = text.trim() || null;
  return {
    text,
    error: name === null && rejectionCount > 0 ? "Enter a name." : null,
    rejectionCount,
    isDirty: text !== initialName,
    changeText: setText,
    submit() {
      if (name === null) setRejectionCount(rejectionCount + 1);
      return name;
    },
  };
}
