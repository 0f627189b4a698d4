import type { ReactNode } from "react";

import { goBack } from "../../hooks/goBack";
import { useEditor, useEditorActions } from "../../hooks/useEditor";
import { ActionButton } from "../ui/ActionButton";
import { EmptyState } from "../ui/EmptyState";

/** Replaces the marks while a straight is too short, and leads to that straight. */
export function TooShortState(): ReactNode {
  const { openSegmentEditor } = useEditorActions();
  const index = useEditor((state) =>
    state.layout.segments.findIndex((segment) => segment.type === "straight" && segment.isTooShort),
  );
  const straight = useEditor((state) => state.project.segments[index]);

  function editStraight(): void {
    if (straight) openSegmentEditor(straight.id);
    goBack();
  }

  return (
    <EmptyState
      icon="ruler"
      title="A straight is too short"
      text={`Segment ${index + 1} is shorter than its bends need, so this part has no blank length or marks yet.`}
    >
      <ActionButton label={`Fix segment ${index + 1}`} onPress={editStraight} />
    </EmptyState>
  );
}
