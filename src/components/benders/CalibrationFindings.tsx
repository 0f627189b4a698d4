import type { ReactNode } from "react";

import { MarkOffsetPicture } from "./MarkOffsetPicture";
import { useLengthFormat } from "../../hooks/useAppStores";
import {
  computeBendToDeg,
  computeRightAngleStretchMm,
  getBendStart,
} from "../../utils/bender/corrections";
import type { Bender } from "../../utils/bender/schema";
import { formatAngle } from "../../utils/units/formatAngle";
import { formatLength, formatLengthWithUnit } from "../../utils/units/formatLength";
import { formatDecimal } from "../../utils/units/rounding";
import { HelpText } from "../form/HelpText";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { ValueRow } from "../ui/ValueRow";

/** What the test bend showed, before it is saved. */
export function CalibrationFindings({ bender }: { bender: Omit<Bender, "id"> }): ReactNode {
  const format = useLengthFormat();
  const { markType, markOffsetMm, arcLengthFactor } = bender;
  const bendStart = getBendStart(markOffsetMm);
  const stretchMm = computeRightAngleStretchMm(bender);
  const bendToDeg = computeBendToDeg(bender, 90);
  return (
    <>
      <AppText role="heading" variant="display">
        What the test shows
      </AppText>
      <Card>
        <ValueRow
          title="Mark offset"
          detail={`The ${markType === "apex" ? "corner lands" : "bend starts"} ${bendStart} the mark`}
          value={formatLength(Math.abs(markOffsetMm), format)}
          unit={format.units}
        />
        <ValueRow
          title="Stretch factor"
          detail={`A 90° bend uses ${formatLengthWithUnit(Math.abs(stretchMm), format)} ${stretchMm < 0 ? "more" : "less"} tube than its arc`}
          value={formatDecimal(arcLengthFactor, 4)}
        />
        <ValueRow
          title="Springback"
          detail={`Bend to ${formatAngle(bendToDeg)} to get 90°, and to ${formatAngle(computeBendToDeg(bender, 45))} to get 45°`}
          value={formatAngle(bendToDeg - 90)}
        />
      </Card>
      <MarkOffsetPicture bendStart={bendStart} />
      <HelpText text="Nothing is saved yet. Projects you already have keep their marks." />
    </>
  );
}
