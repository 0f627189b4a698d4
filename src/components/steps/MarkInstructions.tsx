import { useDeferredValue, type ReactNode } from "react";

import { useLengthFormat } from "../../hooks/useAppStores";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { formatBendLabel } from "../../utils/marks/bendSteps";
import { describeMiddleMark } from "../../utils/marks/describePlan";
import { formatTapeReading, ORIGIN_DESCRIPTIONS } from "../../utils/marks/tapeReading";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { ValueRow } from "../ui/ValueRow";

/** Fills the screen. The rows below it follow in a deferred render. */
const INITIAL_ROW_COUNT = 16;

export function MarkInstructions({ plan }: { plan: BendPlan }): ReactNode {
  const format = useLengthFormat();
  const { markOrigin } = plan.project;
  const marks = [
    ...plan.steps.map((step) => ({
      title: formatBendLabel(step.bendIndex),
      tapeMm: step.machineMarkMm,
    })),
    ...plan.trimMarks.map(({ trimMm }) => ({ title: "Trim", tapeMm: trimMm })),
  ].sort((first, second) => first.tapeMm - second.tapeMm);
  const renderedCount = useDeferredValue(marks.length, INITIAL_ROW_COUNT);
  const firstAction =
    markOrigin === "middle"
      ? describeMiddleMark(plan, format)
      : `Hook the tape on ${ORIGIN_DESCRIPTIONS[markOrigin]}.`;
  return (
    <>
      <AppText color="onSurfaceVariant">{`${firstAction} Scribe every mark from there before you bend.`}</AppText>
      <Card>
        {marks.slice(0, renderedCount).map(({ title, tapeMm }, index) => {
          const { distance, side } = formatTapeReading(tapeMm, markOrigin, format);
          return (
            <ValueRow
              key={index}
              title={title}
              detail={side}
              value={distance}
              unit={format.units}
            />
          );
        })}
      </Card>
    </>
  );
}
