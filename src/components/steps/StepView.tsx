import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { StepCanvas } from "./StepCanvas";
import { StepInstructions } from "./StepInstructions";
import { goBack } from "../../hooks/goBack";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { getWorkStepTitle, listWorkSteps } from "../../utils/marks/workSteps";
import { TapeStrip } from "../marks/TapeStrip";
import { createStyleHook } from "../theme/theme";
import { ActionBar } from "../ui/ActionBar";
import { ActionButton } from "../ui/ActionButton";
import { SplitLayout } from "../ui/SplitLayout";
import { StepHeader } from "../ui/StepHeader";

export function StepView({ plan }: { plan: BendPlan }): ReactNode {
  const styles = useStyles();
  const [stepIndex, setStepIndex] = useState(0);
  const workSteps = listWorkSteps(plan);
  const [workStep, nextStep] = workSteps.slice(stepIndex);
  if (!workStep) return null;

  const drawingPane =
    workStep.kind === "mark" ? (
      <View style={styles.stripPane}>
        <TapeStrip plan={plan} highlightedBendIndex={null} />
      </View>
    ) : (
      <StepCanvas plan={plan} workStep={workStep} />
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
          onPress={() => setStepIndex(stepIndex - 1)}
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
    <>
      <StepHeader title={plan.project.name} stepIndex={stepIndex} stepCount={workSteps.length} />
      <SplitLayout drawingPane={drawingPane} controlPane={controlPane} controlHeight={2.6} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  stripPane: { flex: 1, justifyContent: "center", backgroundColor: colors.canvas },
  backButton: { minWidth: 100 },
}));
