import type { ReactNode } from "react";
import { View } from "react-native";

import { ReadingCard } from "./ReadingCard";
import { useLengthFormat } from "../../hooks/useAppStores";
import { useWindowClass } from "../../hooks/useWindowClass";
import type { BendPlan } from "../../utils/marks/bendPlan";
import type { BendStep } from "../../utils/marks/bendSteps";
import { getWarningsOfBend } from "../../utils/marks/bendWarnings";
import { describeAlignment, type HandlingCue } from "../../utils/marks/describePlan";
import { describeWarnings } from "../../utils/marks/describeWarning";
import { formatTapeReading } from "../../utils/marks/tapeReading";
import { formatAngle } from "../../utils/units/formatAngle";
import { createStyleHook } from "../theme/theme";
import { RADII, SPACING } from "../theme/tokens";
import { AppIcon, type IconName } from "../ui/AppIcon";
import { AppText } from "../ui/AppText";
import { Notice } from "../ui/Notice";

const CUE_ICONS: Record<HandlingCue["kind"], IconName> = {
  feed: "ray-start-arrow",
  roll: "rotate-360",
  turn: "swap-horizontal",
};

interface Props {
  plan: BendPlan;
  bend: BendStep;
  cue: HandlingCue | null;
}

export function BendInstructions({ plan: { project, warnings }, bend, cue }: Props): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowClass();
  const format = useLengthFormat();
  const { distance, side } = formatTapeReading(bend.machineMarkMm, project.markOrigin, format);
  return (
    <>
      {describeWarnings(getWarningsOfBend(warnings, bend.bendIndex), project, format).map(
        ({ text }) => (
          <Notice key={text} tone="warning" text={text} />
        ),
      )}
      {cue && (
        <View style={styles.cue}>
          <AppIcon name={CUE_ICONS[cue.kind]} color="warning" />
          <AppText
            variant={isShort ? "secondaryStrong" : "bodyStrong"}
            color="warning"
            style={styles.cueText}
          >
            {cue.text}
          </AppText>
        </View>
      )}
      <ReadingCard
        label={describeAlignment(project, bend)}
        value={distance}
        unit={format.units}
        note={side}
      />
      <ReadingCard
        label="Bend to"
        value={formatAngle(bend.bendToDeg)}
        emphasis="secondary"
        note={
          bend.bendToDeg === bend.angleDeg ? null : `springs back to ${formatAngle(bend.angleDeg)}`
        }
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  cue: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.selectionContainer,
  },
  cueText: { flex: 1 },
}));
