import { memo, useCallback, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { useShallow } from "zustand/react/shallow";

import { SegmentMenu } from "./SegmentMenu";
import { SegmentRow } from "./SegmentRow";
import { useEditor, useEditorActions, useSelectedIndex } from "../../hooks/useEditor";
import { useScrollToIndex } from "../../hooks/useScrollToIndex";
import { useServices } from "../../hooks/useServices";
import { TOUCH_TARGET } from "../theme/tokens";
import { EmptyState } from "../ui/EmptyState";

/** Only here does the drag gesture compete with scrolling. */
const HANDLE_COLUMN = { right: 0, width: TOUCH_TARGET };

type DragState = Record<"touchTranslate" | "activeIndexAnim", SharedValue<number>>;

export const SegmentList = memo(function SegmentList(): ReactNode {
  const { haptics } = useServices();
  const { moveSegment } = useEditorActions();
  const segmentIds = useEditor(useShallow((state) => state.project.segments.map(({ id }) => id)));
  const listRef = useRef<FlatList<string>>(null);
  const dragStateRef = useRef<DragState>(null);
  const scrollHandlers = useScrollToIndex(listRef, useSelectedIndex());
  const [menuIndex, setMenuIndex] = useState<number | null>(null);

  const renderRow = useCallback(
    ({ item, drag, isActive }: RenderItemParams<string>): ReactNode => (
      <SegmentRow
        segmentId={item}
        isDragging={isActive}
        onDragStart={drag}
        onOpenMenu={setMenuIndex}
      />
    ),
    [],
  );

  // The library resets its drag state only when the order changes. Without the two resets below,
  // an earlier swipe offsets the next drag, and a tap on a handle leaves the row grabbed.
  function handleDragBegin(): void {
    dragStateRef.current?.touchTranslate.set(0);
  }

  function handleDragEnd({ from, to }: DragEndParams<string>): void {
    if (from === to) return dragStateRef.current?.activeIndexAnim.set(-1);
    moveSegment(from, to);
    haptics.playTap();
  }

  if (segmentIds.length === 0) {
    return (
      <EmptyState
        title="Add a straight or bend to start"
        text="Work from one end of the tube to the other. The drawing and the blank length follow as you type."
      />
    );
  }
  return (
    <>
      <DraggableFlatList
        ref={listRef}
        aria-label="Segments"
        data={segmentIds}
        keyExtractor={String}
        renderItem={renderRow}
        onAnimValInit={(dragState) => {
          dragStateRef.current = dragState;
        }}
        onDragBegin={handleDragBegin}
        onDragEnd={handleDragEnd}
        dragHitSlop={HANDLE_COLUMN}
        keyboardShouldPersistTaps="always"
        {...scrollHandlers}
        windowSize={5}
        containerStyle={styles.list}
        style={styles.list}
      />
      {menuIndex !== null && <SegmentMenu index={menuIndex} onClose={() => setMenuIndex(null)} />}
    </>
  );
});

const styles = StyleSheet.create({ list: { flex: 1 } });
