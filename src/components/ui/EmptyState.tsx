import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { useWindowClass } from "../../hooks/useWindowClass";
import { createStyleHook } from "../theme/theme";
import { RADII, SPACING } from "../theme/tokens";

export interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  text: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  text,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const hasRoomForPicture = !useWindowClass().isLandscapePhone;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {illustration && hasRoomForPicture && <View style={styles.illustration}>{illustration}</View>}
      {icon && hasRoomForPicture && (
        <View style={styles.iconTile}>
          <AppIcon name={icon} size={36} color="primary" />
        </View>
      )}
      <AppText role="heading" variant="display" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.centered}>
        {text}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  illustration: { width: 256, marginBottom: SPACING.lg },
  iconTile: {
    padding: 18,
    marginBottom: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: colors.primaryContainer,
  },
  centered: { maxWidth: 340, textAlign: "center" },
  actions: { minWidth: 256, gap: SPACING.sm, marginTop: SPACING.lg },
}));
