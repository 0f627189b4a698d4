import type { ReactNode } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useEditor, useEditorActions } from "../../hooks/useEditor";
import { createStyleHook } from "../theme/theme";
import { SPACING, TOUCH_TARGET } from "../theme/tokens";
import { AppIcon } from "../ui/AppIcon";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

const FAILURE_TEXT = "Not saved – retry";

export function SaveFailureBanner(): ReactNode {
  const styles = useStyles();
  const { saveNow } = useEditorActions();
  const hasFailed = useEditor((state) => state.saveStatus === "failed");
  useAnnouncement(hasFailed ? FAILURE_TEXT : null);
  if (!hasFailed) return null;
  return (
    <Touchable label={FAILURE_TEXT} onPress={saveNow} style={styles.banner}>
      <AppIcon name="alert-circle-outline" size={20} color="error" />
      <AppText variant="bodyStrong" color="error" style={styles.text}>
        {FAILURE_TEXT}
      </AppText>
      <AppIcon name="refresh" color="error" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.errorContainer,
  },
  text: { flex: 1 },
}));
