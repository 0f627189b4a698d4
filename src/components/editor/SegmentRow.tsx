import { memo, type ReactNode } from "react";
import { Pressable, View, type AccessibilityActionEvent } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { SegmentSummary } from "./SegmentSummary";
import { useLengthFormat } from "../../hooks/useAppStores";
import { useEditor, useEditorActions } from "../../hooks/useEditor";
import { useServices } from "../../hooks/useServices";
import { describeSegment, getSpokenDescription } from "../../utils/editor/describeSegment";
import { findSegmentIndex } from "../../utils/editor/segmentEdits";
import { createStyleHook } from "../theme/theme";
import { SPACING, TOUCH_TARGET } from "../theme/tokens";
import { AppIcon } from "../ui/AppIcon";
import { InlineMessage } from "../ui/InlineMessage";
import { Touchable } from "../ui/Touchable";

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

interface Props {
  segmentId: string;
  isDragging: boolean;
  onDragStart(): void;
  onOpenMenu(index: number): void;
}

/** Subscribes to its own texts, so that an edit re-renders only the rows that it changes. */
export const SegmentRow = memo(function SegmentRow({
  segmentId,
  isDragging,
  onDragStart,
  onOpenMenu,
}: Props): ReactNode {
  const styles = useStyles();
  const format = useLengthFormat();
  const { haptics } = useServices();
  const { openSegmentEditor, moveSegment } = useEditorActions();
  const isSelected = useEditor((state) => state.session.selectedSegmentId === segmentId);
  const description = useEditor(
    useShallow(({ project, layout }) =>
      describeSegment(project, layout, findSegmentIndex(project, segmentId), format),
    ),
  );
  if (!description) return null;
  const { index, notice, noticeTone } = description;

  function handlePress(): void {
    openSegmentEditor(segmentId);
    haptics.playTap();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "moveUp") moveSegment(index, index - 1);
    if (nativeEvent.actionName === "moveDown") moveSegment(index, index + 1);
  }

  return (
    <View style={[styles.row, isSelected && styles.selectedRow, isDragging && styles.draggedRow]}>
      <Touchable
        label={getSpokenDescription(description, format)}
        aria-selected={isSelected}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={handlePress}
        onLongPress={() => onOpenMenu(index)}
        style={styles.content}
      >
        <SegmentSummary description={description} isSelected={isSelected} />
        {notice !== null && (
          <View style={styles.notice}>
            <InlineMessage tone={noticeTone} text={notice} />
          </View>
        )}
      </Touchable>
      {/* Screen readers reorder through the row's actions. */}
      <Pressable aria-hidden tabIndex={-1} onPressIn={() => onDragStart()} style={styles.handle}>
        <AppIcon name="drag-vertical" color="onSurfaceVariant" />
      </Pressable>
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedRow: { backgroundColor: colors.selectionContainer },
  draggedRow: { backgroundColor: colors.primaryContainer },
  content: {
    flex: 1,
    justifyContent: "center",
    gap: 2,
    minHeight: 56,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  notice: { paddingLeft: 38 },
  handle: { width: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
}));
