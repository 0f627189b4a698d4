import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SegmentNumber } from "./SegmentNumber";
import type { NumberFieldController } from "../../hooks/numberField";
import { useAddSegment, useEditorActions } from "../../hooks/useEditor";
import type { KeypadController } from "../../hooks/useNumberForm";
import { useWindowClass } from "../../hooks/useWindowClass";
import type { Segment } from "../../utils/project/schema";
import { FieldRow } from "../form/FieldRow";
import { Keypad } from "../form/Keypad";
import { SPACING, TOUCH_TARGET } from "../theme/tokens";
import { useFontScale } from "../theme/typography";
import { ActionButton } from "../ui/ActionButton";
import { AppText } from "../ui/AppText";
import { IconAction } from "../ui/IconAction";

const NEXT_SEGMENTS = {
  straight: { type: "bend", label: "Bend" },
  bend: { type: "straight", label: "Straight" },
} as const;

interface Props {
  index: number;
  segment: Segment;
  title: string;
  fields: readonly NumberFieldController[];
  /** The line under the fields: an error, a hint or the angle chips. */
  message: ReactNode;
  /** The choice of length reference or direction. */
  choice: ReactNode;
  keypad: KeypadController;
  /** Runs an action that keeps the typed value, unless that value is invalid. */
  commitThen(action: () => void): void;
}

/** The layout and the buttons that the editors of a straight and of a bend share. */
export function SegmentForm({
  index,
  segment,
  title,
  fields,
  message,
  choice,
  keypad,
  commitThen,
}: Props): ReactNode {
  const { duplicateSegment, deleteSegment } = useEditorActions();
  const addSegment = useAddSegment();
  const { isShort } = useWindowClass();
  const hasLargeText = useFontScale() > 1;
  const next = NEXT_SEGMENTS[segment.type];
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={styles.controls}
      >
        <View style={styles.header}>
          <SegmentNumber index={index} isSelected />
          <AppText
            role="heading"
            variant={hasLargeText ? "bodyStrong" : "heading"}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </AppText>
          <IconAction
            icon="content-copy"
            label="Duplicate segment"
            color="onSurfaceVariant"
            onPress={() => commitThen(() => duplicateSegment(segment))}
          />
          <IconAction
            icon="trash-can-outline"
            label="Delete segment"
            color="error"
            onPress={() => deleteSegment(segment.id)}
          />
          <ActionButton
            label={next.label}
            accessibilityLabel={`Add ${next.type}`}
            icon="plus"
            tone="tonal"
            size="small"
            onPress={() => commitThen(() => addSegment(next.type))}
          />
        </View>
        <FieldRow fields={fields} />
        <View style={[styles.message, isShort && styles.shortMessage]}>{message}</View>
        {choice}
      </ScrollView>
      <Keypad {...keypad} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, marginBottom: 6 },
  header: { flexDirection: "row", alignItems: "center", marginBottom: 6 },
  title: { flex: 1, marginLeft: SPACING.sm },
  message: { minHeight: TOUCH_TARGET + SPACING.xs, justifyContent: "center" },
  shortMessage: { minHeight: 30 },
});
