import type { ReactNode } from "react";

import { EditorCanvas } from "../../../src/components/editor/EditorCanvas";
import { EditorHeader } from "../../../src/components/editor/EditorHeader";
import { SaveFailureBanner } from "../../../src/components/editor/SaveFailureBanner";
import { SegmentPane } from "../../../src/components/editor/SegmentPane";
import { TotalsBar } from "../../../src/components/editor/TotalsBar";
import { UnsavedEditsDialog } from "../../../src/components/editor/UnsavedEditsDialog";
import { ScreenFrame } from "../../../src/components/ui/ScreenFrame";
import { SplitLayout } from "../../../src/components/ui/SplitLayout";
import { useEditor } from "../../../src/hooks/useEditor";
import { useWindowClass } from "../../../src/hooks/useWindowClass";

export default function EditorScreen(): ReactNode {
  const { isWide, isShort } = useWindowClass();
  const isEditingSegment = useEditor((state) => state.isSegmentEditorOpen);
  // A short phone needs the header's height to show the part above the Segment editor.
  const hidesHeader = isEditingSegment && isShort && !isWide;
  const drawingPane = (
    <>
      {!hidesHeader && <EditorHeader />}
      <EditorCanvas />
      <TotalsBar />
      <SaveFailureBanner />
    </>
  );
  return (
    <ScreenFrame>
      <SplitLayout
        drawingPane={drawingPane}
        controlPane={<SegmentPane />}
        controlHeight={isEditingSegment ? "content" : 0.88}
      />
      <UnsavedEditsDialog />
    </ScreenFrame>
  );
}
