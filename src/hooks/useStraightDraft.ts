import { useState } from "react";

import { useLengthFormat } from "./useAppStores";
import { useEditor, useEditorActions } from "./useEditor";
import { useSegmentDraft, type SegmentDraft } from "./useSegmentDraft";
import { createSegmentEdit } from "../utils/editor/segmentFields";
import type { StraightLayout } from "../utils/geometry/layout";
import { LENGTH_RULE } from "../utils/project/limits";
import type { ProjectEdit } from "../utils/project/partEdits";
import { isFaceReference, type LengthReference, type Straight } from "../utils/project/schema";
import { parseNumberInput } from "../utils/units/numberInput";

type StraightField = "lengthMm" | "outerDiameterMm";

interface StraightDraft {
  draft: SegmentDraft<StraightField>;
  /** The straight's reference, or the one that is waiting for an outer diameter. */
  reference: LengthReference;
  chooseReference(reference: LengthReference): void;
}

/** The draft of a straight. Outside and Inside first ask for an outer diameter that is missing. */
export function useStraightDraft(straight: Straight, layout: StraightLayout): StraightDraft {
  const format = useLengthFormat();
  const { applyEdit } = useEditorActions();
  const outerDiameterMm = useEditor((state) => state.project.outerDiameterMm);
  const [pendingReference, setPendingReference] = useState(straight.lengthReference);

  function createEdit(field: StraightField, value: number): ProjectEdit {
    if (field === "lengthMm") return createSegmentEdit(straight.id, { lengthMm: value });
    return (project) => {
      project.outerDiameterMm = value;
      createSegmentEdit(straight.id, { lengthReference: pendingReference })(project);
    };
  }

  const draft = useSegmentDraft<StraightField>({
    layout,
    initialField: "lengthMm",
    values: { lengthMm: straight.lengthMm, outerDiameterMm },
    createEdit,
  });

  function applyReference(lengthReference: LengthReference, lengthMm: number): void {
    const needsDiameter = isFaceReference(lengthReference) && outerDiameterMm === null;
    applyEdit(
      createSegmentEdit(straight.id, needsDiameter ? { lengthMm } : { lengthMm, lengthReference }),
      straight.id,
    );
    setPendingReference(lengthReference);
    draft.resetDraft(needsDiameter ? "outerDiameterMm" : "lengthMm");
  }

  function chooseReference(reference: LengthReference): void {
    if (draft.field !== "lengthMm" || draft.typedText === undefined) {
      return applyReference(reference, straight.lengthMm);
    }
    // The typed number is kept even when it was too short for the previous reference.
    const typedLength = parseNumberInput(draft.typedText, LENGTH_RULE, format);
    if (typedLength.ok) applyReference(reference, typedLength.value);
    else draft.showError(typedLength.error);
  }

  return {
    draft,
    reference: draft.field === "outerDiameterMm" ? pendingReference : straight.lengthReference,
    chooseReference,
  };
}
