import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentEditor } from "./SegmentEditor";
import { SegmentList } from "./SegmentList";
import { useAddSegment, useEditor } from "../../hooks/useEditor";
import { useWindowClass } from "../../hooks/useWindowClass";
import { createStyleHook } from "../theme/theme";
import { ActionBar } from "../ui/ActionBar";
import { ActionButton } from "../ui/ActionButton";

function EditorToolbar(): ReactNode {
  const addSegment = useAddSegment();
  const isEmpty = useEditor((state) => state.project.segments.length === 0);
  const projectId = useEditor((state) => state.project.id);
  return (
    <ActionBar>
      <ActionButton
        fillsRow
        label="Straight"
        accessibilityLabel="Add straight"
        icon="plus"
        tone={isEmpty ? "primary" : "tonal"}
        onPress={() => addSegment("straight")}
      />
      <ActionButton
        fillsRow
        label="Bend"
        accessibilityLabel="Add bend"
        icon="plus"
        tone="tonal"
        onPress={() => addSegment("bend")}
      />
      <ActionButton
        fillsRow
        label="Marks"
        icon="ruler"
        tone={isEmpty ? "tonal" : "primary"}
        onPress={() => router.navigate(`/projects/${projectId}/marks`)}
      />
    </ActionBar>
  );
}

/** The segment list with its toolbar, or the Segment editor. A tablet has room for both. */
export function SegmentPane(): ReactNode {
  const styles = useStyles();
  const { isWide, isShort } = useWindowClass();
  const isEditing = useEditor((state) => state.isSegmentEditorOpen);
  // A covered list stays mounted, so that it keeps its scroll position.
  const isListCovered = isEditing && (!isWide || isShort);
  return (
    <View style={styles.pane}>
      <View
        aria-hidden={isListCovered}
        style={isListCovered ? [StyleSheet.absoluteFill, styles.coveredList] : styles.list}
      >
        <SegmentList />
      </View>
      {isEditing ? <SegmentEditor /> : <EditorToolbar />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pane: { flexGrow: 1, flexShrink: 1, justifyContent: "flex-end", backgroundColor: colors.surface },
  list: { flex: 1, borderTopWidth: 1, borderColor: colors.outlineVariant },
  coveredList: { opacity: 0, pointerEvents: "none" },
}));
