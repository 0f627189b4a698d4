import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { ColorName } from "../theme/colors";

export type MessageTone = "error" | "warning" | "info" | "success";

export const MESSAGE_TONES: Record<MessageTone, { icon: IconName; color: ColorName }> = {
  error: { icon: "alert-circle-outline", color: "error" },
  warning: { icon: "alert-outline", color: "warning" },
  info: { icon: "information-outline", color: "onSurfaceVariant" },
  success: { icon: "check-circle-outline", color: "success" },
};

/** A line of text with the icon of its tone. An error is also announced. */
export function InlineMessage({ tone, text }: { tone: MessageTone; text: string }): ReactNode {
  const { icon, color } = MESSAGE_TONES[tone];
  useAnnouncement(tone === "error" ? text : null);
  return (
    <View style={styles.row}>
      <AppIcon name={icon} size={18} color={color} />
      <AppText
        role={tone === "error" ? "alert" : undefined}
        variant={tone === "info" ? "secondary" : "secondaryStrong"}
        color={color}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  text: { flex: 1 },
});
