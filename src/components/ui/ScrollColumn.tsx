import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { READABLE_COLUMN, SPACING } from "../theme/tokens";

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  contentRef?: Ref<View>;
}

/** The scrolling body of a screen: a padded column of readable width. */
export function ScrollColumn({ contentRef, children, ...scrollProps }: Props): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView} {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={[styles.column, { paddingBottom }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  column: {
    ...READABLE_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
