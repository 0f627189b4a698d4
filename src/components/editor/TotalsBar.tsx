import type { ReactNode } from "react";
import { View } from "react-native";

import { SaveIndicator } from "./SaveIndicator";
import { useLengthFormat } from "../../hooks/useAppStores";
import { useEditor } from "../../hooks/useEditor";
import { describeAllowances } from "../../utils/project/describeProject";
import { formatLength } from "../../utils/units/formatLength";
import { createStyleHook } from "../theme/theme";
import { SPACING } from "../theme/tokens";
import { createNumberStyle, useFontScale } from "../theme/typography";
import { AppText } from "../ui/AppText";
import { BlankLength } from "../ui/BlankLength";

/** With more characters than this in Developed and Allowances, the numbers are set smaller. */
const MAX_FULL_SIZE_LENGTH = 22;

export function TotalsBar(): ReactNode {
  const styles = useStyles();
  const format = useLengthFormat();
  const layout = useEditor((state) => state.layout);
  const allowances = useEditor((state) => describeAllowances(state.project, format));
  const developed = layout.hasTooShortStraight ? "–" : formatLength(layout.developedMm, format);
  const isCrowded = (developed.length + allowances.length) * useFontScale() > MAX_FULL_SIZE_LENGTH;
  const numberStyle = createNumberStyle(isCrowded ? 15 : 18);
  return (
    <View style={styles.bar}>
      <View style={styles.subtotals}>
        <View accessible style={styles.total}>
          <AppText variant="caption" color="onSurfaceVariant">
            Developed
          </AppText>
          <AppText style={numberStyle}>{developed}</AppText>
        </View>
        <View accessible style={styles.total}>
          <AppText variant="caption" color="onSurfaceVariant">
            Allowances
          </AppText>
          <AppText style={numberStyle}>{allowances}</AppText>
        </View>
      </View>
      <View style={styles.blank}>
        <View style={styles.blankLabel}>
          <AppText variant="caption" color="onSurfaceVariant">
            Blank
          </AppText>
          <SaveIndicator />
        </View>
        <BlankLength layout={layout} fontSize={isCrowded ? 22 : 30} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: 6,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.surface,
  },
  total: { gap: 6 },
  subtotals: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  blank: { minWidth: 104, alignItems: "flex-end" },
  blankLabel: {
    alignSelf: "stretch",
    flexDirection: "row",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
}));
