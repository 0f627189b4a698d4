import { useState } from "react";

import { createFieldController, type NumberFieldController } from "./numberField";
import { useLengthFormat } from "./useAppStores";
import { useEditor, useEditorActions } from "./useEditor";
import {
  parseSegmentField,
  SEGMENT_FIELDS,
  type SegmentField,
} from "../utils/editor/segmentFields";
import type { SegmentLayout } from "../utils/geometry/layout";
import type { ProjectEdit } from "../utils/project/partEdits";
import { isUnfinishedNumber } from "../utils/units/numberInput";

interface Draft<Field> {
  field: Field;
  /** Undefined while the text is untouched, which commits nothing. */
  typedText?: string;
  isSelected: boolean;
  error: string | null;
}

interface DraftOptions<Field extends SegmentField> {
  layout: SegmentLayout;
  initialField: Field;
  values: Record<Field, number | null>;
  createEdit(field: Field, value: number): ProjectEdit;
}

export interface SegmentDraft<Field> extends Draft<Field> {
  getField(field: Field): NumberFieldController;
  /** Commits a valid draft as one undo step and runs `action`. An invalid one shows its error. */
  commitThen(action: () => void): void;
  showError(error: string): void;
  /** Discards the draft and activates `field`. */
  resetDraft(field: Field): void;
}

/** The text being typed in the Segment editor. While it is valid, the project previews it. */
export function useSegmentDraft<Field extends SegmentField>({
  layout,
  initialField,
  values,
  createEdit,
}: DraftOptions<Field>): SegmentDraft<Field> {
  const format = useLengthFormat();
  const project = useEditor((state) => state.project);
  const actions = useEditorActions();
  const [draft, setDraft] = useState<Draft<Field>>({
    field: initialField,
    isSelected: true,
    error: null,
  });

  function resetDraft(field: Field): void {
    actions.discardPreview();
    setDraft({ field, isSelected: true, error: null });
  }

  function changeText(field: Field, typedText: string): void {
    const parsed = parseSegmentField(field, typedText, { project, layout, format });
    if (parsed.ok) actions.previewEdit(createEdit(field, parsed.value));
    else actions.discardPreview();
    const error = parsed.ok || isUnfinishedNumber(typedText) ? null : parsed.error;
    setDraft({ field, typedText, isSelected: false, error });
  }

  function showError(error: string): void {
    setDraft({ ...draft, error });
  }

  function commitThen(action: () => void): void {
    const { field, typedText } = draft;
    if (typedText !== undefined || values[field] === null) {
      const parsed = parseSegmentField(field, typedText ?? "", { project, layout, format });
      if (!parsed.ok) return showError(parsed.error);
    }
    actions.commitPreview();
    resetDraft(field);
    action();
  }

  function getField(field: Field): NumberFieldController {
    const definition = { ...SEGMENT_FIELDS[field], value: values[field] };
    const submit = (): void => commitThen(actions.closeSegmentEditor);
    if (field === draft.field) {
      const { typedText, isSelected, error } = draft;
      return createFieldController(definition, format, {
        typedText,
        isSelected,
        error,
        submit,
        isActive: true,
        activate: () => setDraft({ ...draft, isSelected: true }),
        changeText: (text) => changeText(field, text),
      });
    }
    return createFieldController(definition, format, {
      typedText: undefined,
      isSelected: false,
      error: null,
      submit,
      isActive: false,
      activate: () => commitThen(() => resetDraft(field)),
      changeText: (text) => commitThen(() => changeText(field, text)),
    });
  }

  return { ...draft, getField, commitThen, showError, resetDraft };
}
