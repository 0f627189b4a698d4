import type { ReactNode } from "react";

import { useLengthFormat } from "../../hooks/useAppStores";
import { getBoundsSize } from "../../utils/geometry/bounds";
import { findEndGapMm } from "../../utils/geometry/endGap";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { getEndGapLabel, getSizeReferenceLabel } from "../../utils/project/describeSize";
import { formatLength } from "../../utils/units/formatLength";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { ValueRow } from "../ui/ValueRow";

function LengthRow({ title, lengthMm }: { title: string; lengthMm: number }): ReactNode {
  const format = useLengthFormat();
  return <ValueRow title={title} value={formatLength(lengthMm, format)} unit={format.units} />;
}

export function FinishInstructions({
  plan: { project, layout, trimMarks },
}: {
  plan: BendPlan;
}): ReactNode {
  const { widthMm, heightMm } = getBoundsSize(layout.bounds);
  const endGapMm = findEndGapMm(layout);
  return (
    <>
      {trimMarks.length > 0 && (
        <Section title="Cut at the trim marks">
          <Card>
            {trimMarks.map(({ end, allowanceMm }) => (
              <LengthRow key={end} title={`Off the ${end}`} lengthMm={allowanceMm} />
            ))}
          </Card>
        </Section>
      )}
      <Section title={`Check the overall size, ${getSizeReferenceLabel(project)}`}>
        <Card>
          <LengthRow title="Width" lengthMm={widthMm} />
          <LengthRow title="Height" lengthMm={heightMm} />
          {endGapMm !== null && <LengthRow title={getEndGapLabel(layout)} lengthMm={endGapMm} />}
        </Card>
      </Section>
    </>
  );
}
