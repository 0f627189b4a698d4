import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { BendInstructions } from "./BendInstructions";
import { CutInstructions } from "./CutInstructions";
import { FinishInstructions } from "./FinishInstructions";
import { MarkInstructions } from "./MarkInstructions";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useWindowClass } from "../../hooks/useWindowClass";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { describeCorrections, DISCLAIMER } from "../../utils/marks/describePlan";
import { getWorkStepTitle, type WorkStep } from "../../utils/marks/workSteps";
import { SPACING } from "../theme/tokens";
import { AppText } from "../ui/AppText";
import { DirectionBadge } from "../ui/DirectionBadge";

interface Props {
  plan: BendPlan;
  workStep: WorkStep;
}

function renderInstructions({ plan, workStep }: Props): ReactNode {
  switch (workStep.kind) {
    case "cut":
      return <CutInstructions plan={plan} />;
    case "mark":
      return <MarkInstructions plan={plan} />;
    case "bend":
      return <BendInstructions plan={plan} bend={workStep.bend} cue={workStep.cue} />;
    case "finish":
      return <FinishInstructions plan={plan} />;
  }
}

export function StepInstructions({ plan, workStep }: Props): ReactNode {
  const title = getWorkStepTitle(workStep, plan);
  const { bender } = plan.project;
  const { isShort } = useWindowClass();
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={[styles.content, isShort && styles.shortContent]}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant={isShort ? "display" : "title"}>
          {title}
        </AppText>
        {workStep.kind === "bend" && (
          <>
            <DirectionBadge direction={workStep.bend.direction} />
            <AppText
              color="onSurfaceVariant"
              style={styles.count}
            >{`of ${plan.steps.length}`}</AppText>
          </>
        )}
      </View>
      {renderInstructions({ plan, workStep })}
      {bender && (
        <AppText variant="caption" color="onSurfaceVariant">
          {describeCorrections(bender)}
        </AppText>
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {DISCLAIMER}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  shortContent: { gap: 6, paddingTop: 6 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  count: { marginLeft: "auto" },
});
