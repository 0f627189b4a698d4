import { useEffect, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { ActionButton, type ButtonTone } from "./ActionButton";
import { AppText } from "./AppText";
import { useModalOverlay } from "./OverlayHost";
import { useColors } from "../theme/theme";
import { RADII, SPACING } from "../theme/tokens";

const MAX_WIDTH = 400;

interface Props {
  title: string;
  text?: string;
  /** A text field. The dialog then sits at the top, since Paper's modal ignores the keyboard. */
  field?: ReactNode;
  actions: readonly { label: string; tone: ButtonTone; onPress(): void }[];
  dismissLabel?: string;
  onDismiss(): void;
}

/** A dialog for use inside a `Portal`. */
export function DialogPanel({
  title,
  text,
  field,
  actions,
  dismissLabel = "Cancel",
  onDismiss,
}: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  // On iOS, Paper splits this style across two nested views, which would compound percentages.
  const panelStyle = {
    width: Math.min(0.88 * width, MAX_WIDTH),
    maxHeight: 0.86 * height,
    backgroundColor: useColors().surface,
  };
  useModalOverlay();
  const hasField = field !== undefined;
  const isSingleRow = actions.length === 1;

  return (
    <Modal
      visible
      onDismiss={onDismiss}
      style={hasField && styles.topAligned}
      contentContainerStyle={[styles.dialog, panelStyle]}
    >
      <ScrollView
        role="alertdialog"
        aria-label={title}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {text !== undefined && <AppText color="onSurfaceVariant">{text}</AppText>}
        {field}
        <View style={[styles.actions, isSingleRow && styles.actionRow]}>
          {actions.map((action) => (
            <ActionButton key={action.label} {...action} fillsRow={isSingleRow} />
          ))}
          <ActionButton
            label={dismissLabel}
            tone="text"
            onPress={onDismiss}
            fillsRow={isSingleRow}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

export function AppDialog(props: Omit<Props, "field">): ReactNode {
  // An open keyboard would cover the dialog.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <DialogPanel {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  topAligned: { justifyContent: "flex-start", paddingTop: SPACING.xl },
  dialog: {
    alignSelf: "center",

    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.md, padding: 20 },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
  actionRow: { flexDirection: "row-reverse" },
});
