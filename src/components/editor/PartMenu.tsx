import type { ReactNode } from "react";

import { useEditor, useEditorActions } from "../../hooks/useEditor";
import { mirrorPart, reversePart, rotateView } from "../../utils/project/partEdits";
import { MenuSheet } from "../ui/MenuSheet";

export function PartMenu({
  onSetRadius,
  onClose,
}: {
  onSetRadius(): void;
  onClose(): void;
}): ReactNode {
  const { applyEdit } = useEditorActions();
  const hasSegments = useEditor((state) => state.project.segments.length > 0);
  const hasBends = useEditor((state) => state.layout.marks.length > 0);
  return (
    <MenuSheet
      title="Whole part"
      onClose={onClose}
      items={[
        {
          title: "Mirror",
          detail: "Swaps every left and right bend",
          icon: "flip-horizontal",
          isDisabled: !hasBends,
          onPress: () => applyEdit(mirrorPart),
        },
        {
          title: "Reverse",
          detail: "Starts from the other end",
          icon: "swap-horizontal",
          isDisabled: !hasSegments,
          onPress: () => applyEdit(reversePart),
        },
        {
          title: "Rotate view",
          detail: "Turns the drawing; the marks stay",
          icon: "rotate-left",
          isDisabled: !hasSegments,
          onPress: () => applyEdit(rotateView),
        },
        {
          title: "Set radius of all bends",
          detail: "For another die",
          icon: "radius-outline",
          isDisabled: !hasBends,
          onPress: onSetRadius,
        },
      ]}
    />
  );
}
