import type { ReactNode } from "react";

import { BenderField } from "./BenderField";
import { MaterialField } from "./MaterialField";
import type { ProjectForm } from "../../hooks/useProjectForm";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "../../utils/project/limits";
import { FieldGroup } from "../form/FieldGroup";
import { NameInput } from "../form/NameInput";
import { TextField } from "../form/TextField";

interface Props {
  form: ProjectForm;
  /** Shown under the name. */
  templatePicker?: ReactNode;
  /** Shown under the bender. */
  radiusOffer?: ReactNode;
}

/** The fields of New project and Project details. */
export function ProjectFields({ form, templatePicker, radiusOffer }: Props): ReactNode {
  const { numbers, updateValues } = form;
  const closeKeypad = (): void => numbers.activateField(null);
  const diameterField = numbers.getField("outerDiameterMm");
  return (
    <>
      <NameInput
        field={form.name}
        maxLength={MAX_NAME_LENGTH}
        placeholder="Required"
        onFocus={closeKeypad}
      />
      {templatePicker}
      <MaterialField
        material={form.material}
        onChange={(material) => updateValues({ material })}
        onFocus={closeKeypad}
      />
      <BenderField bender={form.bender} onChange={(bender) => updateValues({ bender })}>
        {radiusOffer}
      </BenderField>
      <FieldGroup
        fields={[diameterField, numbers.getField("wallMm")]}
        help={
          diameterField.isActive
            ? "For a rectangular profile, enter its depth in the bend plane."
            : undefined
        }
      />
      <FieldGroup
        fields={[numbers.getField("startAllowanceMm"), numbers.getField("endAllowanceMm")]}
      />
      <TextField
        label="Notes"
        value={form.notes}
        onChangeText={(notes) => updateValues({ notes })}
        maxLength={MAX_NOTES_LENGTH}
        placeholder="Optional"
        multiline
        onFocus={closeKeypad}
      />
    </>
  );
}
