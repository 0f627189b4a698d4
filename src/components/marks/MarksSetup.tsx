import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLengthFormat } from "../../hooks/useAppStores";
import { useEditorActions } from "../../hooks/useEditor";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { describeMiddleMark } from "../../utils/marks/describePlan";
import { describeWarnings } from "../../utils/marks/describeWarning";
import type { MarkOrigin, Project } from "../../utils/project/schema";
import { BenderUpdateNotice } from "../benders/BenderUpdateNotice";
import { HelpText } from "../form/HelpText";
import { SPACING } from "../theme/tokens";
import { Notice } from "../ui/Notice";
import { Section } from "../ui/Section";
import { SegmentedControl, type SegmentedOption } from "../ui/SegmentedControl";

const ORIGIN_OPTIONS: readonly SegmentedOption<MarkOrigin>[] = [
  { value: "start", label: "Start of blank" },
  { value: "middle", label: "Middle" },
  { value: "end", label: "End of blank" },
];

/** What to settle before reading the marks: where the tape is hooked, and the bender's warnings. */
export function MarksSetup({ plan }: { plan: BendPlan }): ReactNode {
  const format = useLengthFormat();
  const { applyEdit } = useEditorActions();
  const { markOrigin, bender } = plan.project;
  const updateProject = (changes: Partial<Project>): void =>
    applyEdit((project) => Object.assign(project, changes));
  const warnings = describeWarnings(plan.warnings, plan.project, format);
  return (
    <View style={styles.setup}>
      <Section title="Measured from">
        <SegmentedControl
          label="Measured from"
          options={ORIGIN_OPTIONS}
          value={markOrigin}
          onChange={(origin) => updateProject({ markOrigin: origin })}
        />
        {markOrigin === "middle" && (
          <View>
            <HelpText text={describeMiddleMark(plan, format)} />
            <HelpText text="Bend from there outward, in the order below." />
          </View>
        )}
      </Section>
      <BenderUpdateNotice
        bender={bender}
        onUpdate={(savedBender) => updateProject({ bender: savedBender })}
      />
      {warnings.map(({ text, fix }) => (
        <Notice
          key={text}
          tone="warning"
          text={text}
          action={fix && { label: fix.label, onPress: () => applyEdit(fix.edit) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ setup: { gap: SPACING.md, marginBottom: SPACING.md } });
