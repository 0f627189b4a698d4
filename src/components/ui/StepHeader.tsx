import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { ScreenHeader } from "./ScreenHeader";
import { createStyleHook } from "../theme/theme";
import { SPACING } from "../theme/tokens";

/** With more steps, each bar stands for several. */
const MAX_BAR_COUNT = 16;

interface Props {
  title: string;
  stepIndex: number;
  stepCount: number;
}

/** The header of a sequence of steps, with its progress. */
export function StepHeader({ title, stepIndex, stepCount }: Props): ReactNode {
  const styles = useStyles();
  const barCount = Math.min(stepCount, MAX_BAR_COUNT);
  const currentBarIndex = Math.floor((stepIndex * barCount) / stepCount);
  return (
    <View>
      <ScreenHeader title={title} exit="close">
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          style={styles.counter}
        >{`Step ${stepIndex + 1} of ${stepCount}`}</AppText>
      </ScreenHeader>
      <View aria-hidden style={styles.bars}>
        {Array.from({ length: barCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index < currentBarIndex && styles.doneBar,
              index === currentBarIndex && styles.currentBar,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  counter: { marginHorizontal: SPACING.md },
  bars: {
    flexDirection: "row",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  bar: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.outlineVariant },
  doneBar: { backgroundColor: colors.primary },
  currentBar: { backgroundColor: colors.selection },
}));
