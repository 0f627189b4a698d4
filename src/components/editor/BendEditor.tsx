import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { AngleChips } from "./AngleChips";
import { SegmentForm } from "./SegmentForm";
import { useLengthFormat } from "../../hooks/useAppStores";
import { useEditor, useEditorActions } from "../../hooks/useEditor";
import { useSegmentDraft } from "../../hooks/useSegmentDraft";
import { useWindowClass } from "../../hooks/useWindowClass";
import { listRadiusWarnings } from "../../utils/editor/describeSegment";
import { createSegmentEdit } from "../../utils/editor/segmentFields";
import type { BendLayout } from "../../utils/geometry/layout";
import { DIRECTION_LABELS } from "../../utils/project/describeProject";
import type { Bend, BendShape } from "../../utils/project/schema";
import { DIRECTION_STYLES } from "../ui/DirectionBadge";
import { InlineMessage } from "../ui/InlineMessage";
import { SegmentedControl } from "../ui/SegmentedControl";

const DIRECTION_OPTIONS = (["L", "R"] as const).map((value) => ({
  value,
  label: DIRECTION_LABELS[value],
  icon: DIRECTION_STYLES[value].icon,
}));

interface Props {
  index: number;
  bend: Bend;
  layout: BendLayout;
}

export function BendEditor({ index, bend, layout }: Props): ReactNode {
  const format = useLengthFormat();
  const { isShort } = useWindowClass();
  const { applyEdit, closeSegmentEditor, editNextSegment } = useEditorActions();
  const [radiusWarning] = useEditor(
    useShallow((state) => listRadiusWarnings(state.project, bend.radiusMm, format)),
  );
  // Later bends usually share the radius of the first.
  const isOnlyBend = useEditor((state) => state.layout.marks.length === 1);
  const draft = useSegmentDraft<"radiusMm" | "angleDeg">({
    layout,
    initialField: isOnlyBend ? "radiusMm" : "angleDeg",
    values: bend,
    createEdit: (field, value) => createSegmentEdit(bend.id, { [field]: value }),
  });
  const angleField = draft.getField("angleDeg");

  function updateBend(changes: Partial<BendShape>): void {
    draft.commitThen(() => applyEdit(createSegmentEdit(bend.id, changes), bend.id));
  }

  function chooseAngle(angleDeg: number): void {
    if (!angleField.isActive) return updateBend({ angleDeg });
    draft.resetDraft("angleDeg");
    applyEdit(createSegmentEdit(bend.id, { angleDeg }), bend.id);
  }

  function renderMessage(): ReactNode {
    if (draft.error !== null) return <InlineMessage tone="error" text={draft.error} />;
    if (radiusWarning && (isShort || !angleField.isActive)) {
      return <InlineMessage tone="warning" text={radiusWarning} />;
    }
    return isShort ? null : <AngleChips angleDeg={bend.angleDeg} onChoose={chooseAngle} />;
  }

  return (
    <SegmentForm
      index={index}
      segment={bend}
      title={`Bend ${layout.bendIndex + 1}`}
      fields={[draft.getField("radiusMm"), angleField]}
      message={renderMessage()}
      choice={
        <SegmentedControl
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={bend.direction}
          onChange={(direction) => updateBend({ direction })}
        />
      }
      keypad={{
        field: draft.getField(draft.field),
        isLastField: angleField.isActive,
        goToNext: angleField.isActive
          ? () => draft.commitThen(editNextSegment)
          : angleField.activate,
        finish: () => draft.commitThen(closeSegmentEditor),
      }}
      commitThen={draft.commitThen}
    />
  );
}
