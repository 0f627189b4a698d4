import type { ReactNode } from "react";

import { ReadingCard } from "./ReadingCard";
import { useLengthFormat } from "../../hooks/useAppStores";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { describeWarnings } from "../../utils/marks/describeWarning";
import { describeTube } from "../../utils/project/describeProject";
import { joinDetails } from "../../utils/text";
import { formatLength } from "../../utils/units/formatLength";
import { Notice } from "../ui/Notice";

/** Also shows every warning: this is the last step at which the blank can still change. */
export function CutInstructions({
  plan: { project, layout, warnings },
}: {
  plan: BendPlan;
}): ReactNode {
  const format = useLengthFormat();
  return (
    <>
      {describeWarnings(warnings, project, format).map(({ text }) => (
        <Notice key={text} tone="warning" text={text} />
      ))}
      <ReadingCard
        label="Cut the blank to"
        value={formatLength(layout.blankMm, format)}
        unit={format.units}
        note={joinDetails([project.material, describeTube(project, format)])}
      />
    </>
  );
}
