import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { MESSAGE_TONES } from "./InlineMessage";
import { Touchable } from "./Touchable";
import type { ToastTone } from "../../hooks/toast";
import { createStyleHook, useColors } from "../theme/theme";
import { RADII, SPACING } from "../theme/tokens";

function ToastCard({
  tone,
  toast,
}: {
  tone: ToastTone;
  toast: ToastConfigParams<unknown>;
}): ReactNode {
  const styles = useStyles();
  const { icon, color } = MESSAGE_TONES[tone];
  const { text1: title, text2: detail, isVisible, hide } = toast;
  const borderColor = useColors()[color];
  if (!title) return null;
  return (
    <Touchable
      label={`Dismiss: ${title}`}
      accessibilityHint={detail}
      aria-hidden={!isVisible}
      onPress={hide}
      style={[styles.toast, { borderColor }]}
    >
      <AppIcon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail ? (
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={6}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const TOAST_CONFIG: Record<ToastTone, ToastConfig[string]> = {
  success: (toast) => <ToastCard tone="success" toast={toast} />,
  warning: (toast) => <ToastCard tone="warning" toast={toast} />,
  error: (toast) => <ToastCard tone="error" toast={toast} />,
};

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    width: "92%",
    maxWidth: 480,
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: 1,

    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  texts: { flex: 1 },
}));
