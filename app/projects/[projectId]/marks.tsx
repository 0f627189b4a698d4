import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { SaveFailureBanner } from "../../../src/components/editor/SaveFailureBanner";
import { MarksActionBar } from "../../../src/components/marks/MarksActionBar";
import { MarksLayout } from "../../../src/components/marks/MarksLayout";
import { MarksTable } from "../../../src/components/marks/MarksTable";
import { TapeStrip } from "../../../src/components/marks/TapeStrip";
import { TooShortState } from "../../../src/components/marks/TooShortState";
import { IconAction } from "../../../src/components/ui/IconAction";
import { ScreenFrame } from "../../../src/components/ui/ScreenFrame";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";
import { useAwakeWhileFocused } from "../../../src/hooks/useAwakeWhileFocused";
import { useBendPlan, useEditor } from "../../../src/hooks/useEditor";

export default function MarksScreen(): ReactNode {
  const { id, name } = useEditor((state) => state.project);
  const plan = useBendPlan();
  const [highlightedBendIndex, setHighlightedBendIndex] = useState<number | null>(null);
  useAwakeWhileFocused();

  const header = (
    <>
      <ScreenHeader title="Marks" subtitle={name}>
        <IconAction
          icon="export-variant"
          label="Export"
          onPress={() => router.navigate(`/projects/${id}/export`)}
        />
      </ScreenHeader>
      {plan && plan.layout.blankMm > 0 && (
        <TapeStrip plan={plan} highlightedBendIndex={highlightedBendIndex} />
      )}
      <SaveFailureBanner />
    </>
  );
  const table = plan ? (
    <MarksTable
      plan={plan}
      highlightedBendIndex={highlightedBendIndex}
      onHighlightBend={setHighlightedBendIndex}
    />
  ) : (
    <TooShortState />
  );
  const actionBar = plan && plan.steps.length > 0 && <MarksActionBar plan={plan} />;
  return (
    <ScreenFrame>
      <MarksLayout header={header} table={table} actionBar={actionBar} />
    </ScreenFrame>
  );
}
