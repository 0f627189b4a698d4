import type { ReactNode } from "react";

import { CalibrationFindings } from "../../src/components/benders/CalibrationFindings";
import { CalibrationStepFields } from "../../src/components/benders/CalibrationStepFields";
import { DiscardDialog } from "../../src/components/form/DiscardDialog";
import { FormScreen } from "../../src/components/form/FormScreen";
import { ActionButton } from "../../src/components/ui/ActionButton";
import { StepHeader } from "../../src/components/ui/StepHeader";
import { goBack } from "../../src/hooks/goBack";
import { useLibraryActions } from "../../src/hooks/useAppStores";
import { useBackButton } from "../../src/hooks/useBackButton";
import { useCalibration } from "../../src/hooks/useCalibration";
import { useDiscardGuard } from "../../src/hooks/useDiscardGuard";
import { useRouteBender } from "../../src/hooks/useRouteRecords";
import { useServices } from "../../src/hooks/useServices";
import { CALIBRATION_STEPS } from "../../src/utils/bender/calibrationSteps";

export default function CalibrationScreen(): ReactNode {
  const { generateId } = useServices();
  const { saveBender } = useLibraryActions();
  const bender = useRouteBender();
  const flow = useCalibration(bender);
  const guard = useDiscardGuard(flow.isDirty);
  const { stepIndex, numbers, calibratedBender } = flow;
  const step = CALIBRATION_STEPS[stepIndex];
  useBackButton(flow.goToPreviousStep, stepIndex > 0 && numbers.keypad === null);

  function saveCalibration(): void {
    if (calibratedBender) {
      guard.saveAndLeave(
        () => saveBender({ ...calibratedBender, id: bender?.id ?? generateId() }),
        goBack,
      );
    }
  }

  const header = (
    <StepHeader title="Calibrate" stepIndex={stepIndex} stepCount={CALIBRATION_STEPS.length + 1} />
  );
  const actions = (
    <>
      {stepIndex > 0 && (
        <ActionButton
          fillsRow
          label="Back"
          accessibilityLabel="Previous step"
          tone="tonal"
          onPress={flow.goToPreviousStep}
        />
      )}
      {step ? (
        <ActionButton fillsRow label="Next step" icon="arrow-right" onPress={flow.goToNextStep} />
      ) : (
        <ActionButton fillsRow label="Save bender" onPress={saveCalibration} />
      )}
    </>
  );
  return (
    <FormScreen key={stepIndex} header={header} numbers={numbers} actions={actions}>
      {step && <CalibrationStepFields step={step} flow={flow} />}
      {!step && calibratedBender && <CalibrationFindings bender={calibratedBender} />}
      <DiscardDialog guard={guard} />
    </FormScreen>
  );
}
