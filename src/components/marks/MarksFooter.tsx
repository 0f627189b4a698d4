import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTableStyles } from "./tableStyles";
import { useLengthFormat } from "../../hooks/useAppStores";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { describeCorrections, describeTrimMarks, DISCLAIMER } from "../../utils/marks/describePlan";
import { SPACING } from "../theme/tokens";
import { AppText } from "../ui/AppText";
import { BlankLength } from "../ui/BlankLength";
import { InlineMessage } from "../ui/InlineMessage";

export function MarksFooter({ plan }: { plan: BendPlan }): ReactNode {
  const tableStyles = useTableStyles();
  const trimMarks = describeTrimMarks(plan, useLengthFormat());
  const { bender } = plan.project;
  return (
    <>
      {trimMarks !== null && (
        <View accessible style={tableStyles.row}>
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.label}>
            Trim marks
          </AppText>
          <AppText color="onSurfaceVariant">{trimMarks}</AppText>
        </View>
      )}
      <View accessible style={[tableStyles.row, tableStyles.lastRow]}>
        <AppText variant="bodyStrong" style={styles.label}>
          Blank length
        </AppText>
        <BlankLength layout={plan.layout} />
      </View>
      <View style={styles.disclaimer}>
        {bender && <InlineMessage tone="info" text={describeCorrections(bender)} />}
        <InlineMessage tone="info" text={DISCLAIMER} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginRight: SPACING.sm },
  disclaimer: { gap: SPACING.sm, marginTop: SPACING.md, marginHorizontal: SPACING.xs },
});
