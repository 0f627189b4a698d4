import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../theme/tokens";
import { AppText } from "../ui/AppText";

export function HelpText({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="secondary" color="onSurfaceVariant" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { marginHorizontal: SPACING.xs } });
