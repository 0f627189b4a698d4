import type { ReactNode } from "react";

import { useEditor, useEditorActions } from "../../hooks/useEditor";
import { MenuSheet } from "../ui/MenuSheet";

export function SegmentMenu({ index, onClose }: { index: number; onClose(): void }): ReactNode {
  const { moveSegment, deleteSegment } = useEditorActions();
  const segments = useEditor((state) => state.project.segments);
  const segment = segments[index];
  if (!segment) return null;
  return (
    <MenuSheet
      title={`Segment ${index + 1}`}
      onClose={onClose}
      items={[
        {
          title: "Move up",
          icon: "arrow-up",
          isDisabled: index === 0,
          onPress: () => moveSegment(index, index - 1),
        },
        {
          title: "Move down",
          icon: "arrow-down",
          isDisabled: index === segments.length - 1,
          onPress: () => moveSegment(index, index + 1),
        },
        {
          title: "Delete segment",
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: () => deleteSegment(segment.id),
        },
      ]}
    />
  );
}
