import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyleHook } from "../theme/theme";
import { READABLE_COLUMN, SPACING } from "../theme/tokens";

const VERTICAL_PADDING = 10;

/** The row of main actions at the bottom of a screen. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING) },
      ]}
    >
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.outlineVariant },
  row: {
    ...READABLE_COLUMN,
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: VERTICAL_PADDING,
  },
}));
