import type { ReactNode } from "react";

import { BendEditor } from "./BendEditor";
import { StraightEditor } from "./StraightEditor";
import { useBackButton } from "../../hooks/useBackButton";
import { useEditor, useEditorActions, useSelectedIndex } from "../../hooks/useEditor";
import { Sheet } from "../ui/Sheet";

function SelectedSegmentForm(): ReactNode {
  const index = useSelectedIndex() ?? -1;
  const segment = useEditor((state) => state.project.segments[index]);
  const layout = useEditor((state) => state.layout.segments[index]);
  // Another segment, Undo and Redo each start a new draft.
  const key = useEditor((state) => `${segment?.id}:${state.historyRevision}`);
  if (segment?.type === "straight" && layout?.type === "straight") {
    return <StraightEditor key={key} index={index} straight={segment} layout={layout} />;
  }
  if (segment?.type === "bend" && layout?.type === "bend") {
    return <BendEditor key={key} index={index} bend={segment} layout={layout} />;
  }
  return null;
}

/** A sheet inside the Editor screen: a modal route would block the live schematic. */
export function SegmentEditor(): ReactNode {
  const { closeSegmentEditor } = useEditorActions();
  useBackButton(closeSegmentEditor);
  return (
    <Sheet onClose={closeSegmentEditor}>
      <SelectedSegmentForm />
    </Sheet>
  );
}
