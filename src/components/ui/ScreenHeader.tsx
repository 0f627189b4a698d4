import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { goBack } from "../../hooks/goBack";
import { SPACING } from "../theme/tokens";

const EXIT_BUTTONS = {
  back: { icon: "arrow-left", label: "Back" },
  close: { icon: "close", label: "Close" },
} as const;

interface Props {
  title: string;
  subtitle?: string;
  exit?: keyof typeof EXIT_BUTTONS;
  onExit?(): void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exit = "back",
  onExit = goBack,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.header}>
      <IconAction {...EXIT_BUTTONS[exit]} onPress={onExit} />
      <View style={styles.texts}>
        <AppText role="heading" variant={subtitle ? "subheading" : "heading"} numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
  },
  texts: { flex: 1, paddingRight: SPACING.xs },
});
