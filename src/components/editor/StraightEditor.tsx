import type { ReactNode } from "react";

import { SegmentForm } from "./SegmentForm";
import { useLengthFormat } from "../../hooks/useAppStores";
import { useEditor, useEditorActions } from "../../hooks/useEditor";
import { useStraightDraft } from "../../hooks/useStraightDraft";
import {
  describeReferenceEffect,
  getLengthFieldLabel,
} from "../../utils/editor/describeLengthReference";
import { describeMinLength } from "../../utils/editor/segmentFields";
import type { StraightLayout } from "../../utils/geometry/layout";
import { LENGTH_REFERENCE_LABELS } from "../../utils/project/describeProject";
import { LENGTH_REFERENCES, type Straight } from "../../utils/project/schema";
import { HelpText } from "../form/HelpText";
import { InlineMessage } from "../ui/InlineMessage";
import { SegmentedControl } from "../ui/SegmentedControl";

const REFERENCE_OPTIONS = LENGTH_REFERENCES.map((value) => ({
  value,
  label: LENGTH_REFERENCE_LABELS[value],
}));

interface Props {
  index: number;
  straight: Straight;
  layout: StraightLayout;
}

export function StraightEditor({ index, straight, layout }: Props): ReactNode {
  const format = useLengthFormat();
  const { closeSegmentEditor, editNextSegment } = useEditorActions();
  const { draft, reference, chooseReference } = useStraightDraft(straight, layout);
  const label = useEditor((state) => getLengthFieldLabel(state.layout.segments, index, reference));
  const isAskingDiameter = draft.field === "outerDiameterMm";
  const lengthField = draft.getField("lengthMm");

  function renderMessage(): ReactNode {
    if (draft.error !== null) return <InlineMessage tone="error" text={draft.error} />;
    if (isAskingDiameter) {
      return <HelpText text={`Measuring to the ${reference} needs the tube’s size.`} />;
    }
    if (layout.isTooShort) {
      return <InlineMessage tone="warning" text={describeMinLength(layout, format)} />;
    }
    return <HelpText text={describeReferenceEffect(layout, reference, format)} />;
  }

  return (
    <SegmentForm
      index={index}
      segment={straight}
      title="Straight"
      fields={
        isAskingDiameter
          ? [lengthField, draft.getField("outerDiameterMm")]
          : [{ ...lengthField, label }]
      }
      message={renderMessage()}
      choice={
        <SegmentedControl
          label="Measured to"
          options={REFERENCE_OPTIONS}
          value={reference}
          onChange={chooseReference}
        />
      }
      keypad={{
        field: draft.getField(draft.field),
        isLastField: !isAskingDiameter,
        goToNext: isAskingDiameter ? lengthField.activate : () => draft.commitThen(editNextSegment),
        finish: () => draft.commitThen(closeSegmentEditor),
      }}
      commitThen={draft.commitThen}
    />
  );
}
