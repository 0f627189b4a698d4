import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { ignoreDoubleTap } from "./ignoreDoubleTap";
import { Sheet } from "./Sheet";
import { createStyleHook } from "../theme/theme";
import { SPACING } from "../theme/tokens";

export interface ModalSheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
}

/** A titled sheet over a scrim that fills its parent. */
export function ModalSheet({ title, subtitle, onClose, children }: ModalSheetProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.xl;
  return (
    <View
      role="dialog"
      aria-label={title}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[styles.scrim, { paddingTop }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={ignoreDoubleTap(onClose)}
        style={StyleSheet.absoluteFill}
      />
      <Sheet onClose={onClose}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.content}
        >
          <View>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="secondary" color="onSurfaceVariant">
                {subtitle}
              </AppText>
            )}
          </View>
          {children}
        </ScrollView>
      </Sheet>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", overflow: "hidden", backgroundColor: colors.scrim },
  content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
}));
