import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { StepCanvas } from "./StepCanvas";
import { StepInstructions } from "./StepInstructions";
import { goBack } from "../../hooks/goBack";
import { useBackButton } from "../../hooks/useBackButton";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { getWarningsOfBend } from "../../utils/marks/bendWarnings";
import { getWorkStepTitle, listWorkSteps } from "../../utils/marks/workSteps";
import { useFontScale } from "../theme/typography";
import { ActionBar } from "../ui/ActionBar";
import { ActionButton } from "../ui/ActionButton";
import { SplitLayout } from "../ui/SplitLayout";
import { StepHeader } from "../ui/StepHeader";

/** The height of the instructions and buttons, relative to that of the header and drawing. */
const CONTROL_RATIO = 1.85;
const TALL_CONTROL_RATIO = 3.2;

export function StepView({ plan }: { plan: BendPlan }): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackButton(showPreviousStep, stepIndex > 0);
  const hasLargeText = useFontScale() > 1;
  const workSteps = listWorkSteps(plan);
  const [workStep, nextStep] = workSteps.slice(stepIndex);
  if (!workStep) return null;

  // The drawing gives up the height that a warning or large text takes from the readings.
  const hasWarning =
    workStep.kind === "bend" &&
    getWarningsOfBend(plan.warnings, workStep.bend.bendIndex).length > 0;
  const drawingPane = (
    <>
      <StepHeader title={plan.project.name} stepIndex={stepIndex} stepCount={workSteps.length} />
      <StepCanvas plan={plan} workStep={workStep} />
    </>
  );
  const controlPane = (
    <>
      <StepInstructions key={stepIndex} plan={plan} workStep={workStep} />
      <ActionBar>
        <ActionButton
          label="Back"
          accessibilityLabel="Previous step"
          tone="tonal"
          size="large"
          isDisabled={stepIndex === 0}
          onPress={showPreviousStep}
          style={styles.backButton}
        />
        {nextStep ? (
          <ActionButton
            fillsRow
            label={`Next: ${getWorkStepTitle(nextStep, plan).toLowerCase()}`}
            icon="arrow-right"
            tone="selection"
            size="large"
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        ) : (
          <ActionButton
            fillsRow
            label="Done"
            icon="check"
            tone="selection"
            size="large"
            onPress={goBack}
          />
        )}
      </ActionBar>
    </>
  );
  return (
    <SplitLayout
      drawingPane={drawingPane}
      controlPane={controlPane}
      controlHeight={hasWarning || hasLargeText ? TALL_CONTROL_RATIO : CONTROL_RATIO}
    />
  );
}

const styles = StyleSheet.create({ backButton: { minWidth: 100 } });
