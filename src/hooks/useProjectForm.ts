import { useState } from "react";
import { shallow } from "zustand/shallow";

import { useLengthFormat } from "./useAppStores";
import { useNameField, type NameField } from "./useNameField";
import { useNumberForm, type NumberForm } from "./useNumberForm";
import type { ProjectDetails } from "../utils/project/createProject";
import { ALLOWANCE_RULE, OUTER_DIAMETER_RULE, WALL_RULE } from "../utils/project/limits";
import { isWallAllowed, requiresOuterDiameter, type Segment } from "../utils/project/schema";
import { createFailure, createSuccess, type Result } from "../utils/result";
import { formatLengthWithUnit, getTubeSizeFormat } from "../utils/units/formatLength";
import type { FieldError } from "../utils/units/numberRule";
import type { LengthFormat } from "../utils/units/units";

type Numbers = Pick<
  ProjectDetails,
  "outerDiameterMm" | "wallMm" | "startAllowanceMm" | "endAllowanceMm"
>;
type OtherValues = Pick<ProjectDetails, "notes" | "bender"> & { material: string };

export interface ProjectForm extends OtherValues {
  name: NameField;
  numbers: NumberForm<keyof Numbers, Numbers>;
  isDirty: boolean;
  updateValues(changes: Partial<OtherValues>): void;
  /** Returns the details or, after showing the errors, null. */
  submit(): ProjectDetails | null;
}

function checkNumbers(
  numbers: Numbers,
  segments: readonly Segment[],
  format: LengthFormat,
): Result<Numbers, FieldError<keyof Numbers>> {
  const { outerDiameterMm, wallMm } = numbers;
  if (outerDiameterMm === null && requiresOuterDiameter(segments)) {
    return createFailure({
      field: "outerDiameterMm",
      message: "Enter an outer diameter. A straight is measured to the outside or inside.",
    });
  }
  if (outerDiameterMm !== null && !isWallAllowed(wallMm, outerDiameterMm)) {
    const maxWall = formatLengthWithUnit(outerDiameterMm / 2, getTubeSizeFormat(format), "down");
    return createFailure({
      field: "wallMm",
      message: `Enter a wall of up to ${maxWall}, half the outer diameter.`,
    });
  }
  return createSuccess(numbers);
}

/** The state of New project and Project details. */
export function useProjectForm(details: ProjectDetails, segments: readonly Segment[]): ProjectForm {
  const format = useLengthFormat();
  const name = useNameField(details.name);
  const initialValues = {
    material: details.material ?? "",
    notes: details.notes,
    bender: details.bender,
  };
  const [values, setValues] = useState<OtherValues>(initialValues);
  const chosenBender = values.bender === details.bender ? null : values.bender;

  const numbers = useNumberForm(
    {
      outerDiameterMm: {
        label: "Outer diameter",
        rule: OUTER_DIAMETER_RULE,
        value: details.outerDiameterMm ?? chosenBender?.outerDiameterMm ?? null,
        isOptional: true,
      },
      wallMm: { label: "Wall thickness", rule: WALL_RULE, value: details.wallMm, isOptional: true },
      startAllowanceMm: {
        label: "Start allowance",
        rule: ALLOWANCE_RULE,
        value: details.startAllowanceMm,
      },
      endAllowanceMm: {
        label: "End allowance",
        rule: ALLOWANCE_RULE,
        value: details.endAllowanceMm,
      },
    },
    (typedNumbers) => checkNumbers(typedNumbers, segments, format),
  );

  function submit(): ProjectDetails | null {
    const validName = name.submit();
    if (validName === null) return null;
    const validNumbers = numbers.submit();
    if (!validNumbers) return null;
    return {
      ...values,
      ...validNumbers,
      name: validName,
      material: values.material.trim() || null,
    };
  }

  return {
    ...values,
    name,
    numbers,
    isDirty: name.isDirty || numbers.isDirty || !shallow(values, initialValues),
    updateValues: (changes) => setValues({ ...values, ...changes }),
    submit,
  };
}
