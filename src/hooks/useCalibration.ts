import { useState } from "react";

import { createDieFields } from "./useBenderForm";
import { useNameField, type NameField } from "./useNameField";
import { useNumberForm, type NumberForm } from "./useNumberForm";
import { calibrateBender, type Calibration, type Die } from "../utils/bender/calibration";
import {
  CALIBRATION_STEPS,
  READING_FIELDS,
  type CalibrationField,
} from "../utils/bender/calibrationSteps";
import { NEUTRAL_CORRECTIONS, type Bender } from "../utils/bender/schema";
import { createSuccess } from "../utils/result";

export interface CalibrationFlow {
  /** Equals the number of steps while the findings are shown. */
  stepIndex: number;
  name: NameField;
  markType: Bender["markType"];
  numbers: NumberForm<CalibrationField, Die & Calibration>;
  /** The bender to save; null while a reading is missing or implausible. */
  calibratedBender: Omit<Bender, "id"> | null;
  isDirty: boolean;
  setMarkType(markType: Bender["markType"]): void;
  goToNextStep(): void;
  goToPreviousStep(): void;
}

/** The state of guided calibration. `bender` is the one to recalibrate, or null for a new one. */
export function useCalibration(bender: Bender | null): CalibrationFlow {
  const current = bender ?? NEUTRAL_CORRECTIONS;
  const [stepIndex, setStepIndex] = useState(0);
  const [markType, setMarkType] = useState(current.markType);
  const name = useNameField(bender?.name ?? "");
  const numbers = useNumberForm(
    { ...createDieFields(bender), ...READING_FIELDS },
    ({ outerDiameterMm, radiusMm, ...readings }) => {
      const die = { outerDiameterMm, radiusMm, markType };
      const calibration = calibrateBender(die, readings);
      return calibration.ok ? createSuccess({ ...die, ...calibration.value }) : calibration;
    },
  );

  function showStep(index: number): void {
    numbers.activateField(null);
    setStepIndex(index);
  }

  /** A later reading can make an earlier one implausible, so this may also go back. */
  function goToNextStep(): void {
    if (name.submit() === null) return;
    const visitedSteps = CALIBRATION_STEPS.slice(0, stepIndex + 1);
    const invalidName = numbers.revealErrors(visitedSteps.flatMap((step) => step.fieldNames));
    if (invalidName === null) showStep(stepIndex + 1);
    else setStepIndex(visitedSteps.findIndex((step) => step.fieldNames.includes(invalidName)));
  }

  // The keypad's Next stops at the last field of a step, since the next one is not on screen.
  const isStepEnd = numbers.activeName === CALIBRATION_STEPS[stepIndex]?.fieldNames.at(-1);
  const keypad =
    numbers.keypad && isStepEnd
      ? { ...numbers.keypad, isLastField: true, goToNext: goToNextStep }
      : numbers.keypad;

  return {
    stepIndex,
    name,
    markType,
    numbers: { ...numbers, keypad },
    calibratedBender: numbers.output && { ...current, ...numbers.output, name: name.text.trim() },
    isDirty: name.isDirty || numbers.isDirty,
    setMarkType,
    goToNextStep,
    goToPreviousStep: () => showStep(stepIndex - 1),
  };
}
