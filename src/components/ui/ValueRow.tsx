import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Measurement } from "./Measurement";
import { SPACING } from "../theme/tokens";

interface Props {
  title: string;
  detail?: string | null;
  value: string;
  unit?: string;
}

/** A row of a card: what a number is, and the number. */
export function ValueRow({ title, detail, value, unit }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        {detail ? (
          <AppText variant="secondary" color="onSurfaceVariant">
            {detail}
          </AppText>
        ) : null}
      </View>
      <Measurement value={value} unit={unit} fontSize={30} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
