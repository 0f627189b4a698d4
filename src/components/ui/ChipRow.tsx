import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { CHIP_HIT_SLOP } from "./Chip";
import { SPACING } from "../theme/tokens";

/** A row of chips that scrolls to the screen edges, through the padding of its parent. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -CHIP_HIT_SLOP,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: CHIP_HIT_SLOP },
});
