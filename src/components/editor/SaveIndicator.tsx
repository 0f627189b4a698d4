import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useEditor } from "../../hooks/useEditor";
import { AppIcon } from "../ui/AppIcon";
import { AppText } from "../ui/AppText";

/** Saving or Saved. `SaveFailureBanner` shows a failure. */
export const SaveIndicator = memo(function SaveIndicator(): ReactNode {
  const saveStatus = useEditor((state) => state.saveStatus);
  switch (saveStatus) {
    case "failed":
      return null;
    case "saving":
      return (
        <AppText variant="captionStrong" color="onSurfaceVariant">
          Saving
        </AppText>
      );
    case "saved":
      return (
        <View style={styles.row}>
          <AppIcon name="check" size={14} color="success" />
          <AppText variant="captionStrong" color="success">
            Saved
          </AppText>
        </View>
      );
  }
});

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center", gap: 2 } });
