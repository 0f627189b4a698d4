import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "./Chip";
import { InlineMessage } from "./InlineMessage";
import { createStyleHook } from "../theme/theme";
import { RADII, SPACING } from "../theme/tokens";

interface Props {
  tone: "warning" | "info";
  text: string;
  action?: { label: string; onPress(): void };
}

/** A message on a tinted panel, with the action that resolves it. */
export function Notice({ tone, text, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles[tone]]}>
      <InlineMessage tone={tone} text={text} />
      {action && <Chip {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.field },
  warning: { backgroundColor: colors.selectionContainer },
  info: { backgroundColor: colors.surfaceVariant },
  action: { alignSelf: "flex-end" },
}));
