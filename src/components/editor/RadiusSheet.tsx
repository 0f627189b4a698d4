import type { ReactNode } from "react";

import { useEditor, useEditorActions } from "../../hooks/useEditor";
import { useNumberForm } from "../../hooks/useNumberForm";
import { SEGMENT_FIELDS } from "../../utils/editor/segmentFields";
import { setAllRadii } from "../../utils/project/partEdits";
import { createSuccess } from "../../utils/result";
import { FieldGroup } from "../form/FieldGroup";
import { Keypad } from "../form/Keypad";
import { OverlaySheet } from "../ui/OverlaySheet";

export function RadiusSheet({ onClose }: { onClose(): void }): ReactNode {
  const { applyEdit } = useEditorActions();
  const firstBend = useEditor((state) =>
    state.project.segments.find((segment) => segment.type === "bend"),
  );
  const form = useNumberForm(
    { radiusMm: { ...SEGMENT_FIELDS.radiusMm, value: firstBend?.radiusMm ?? null } },
    ({ radiusMm }) => createSuccess(radiusMm),
    "radiusMm",
  );

  function submit(): void {
    const radiusMm = form.submit();
    if (radiusMm === null) return;
    applyEdit((project) => setAllRadii(project, radiusMm));
    onClose();
  }

  const field = { ...form.getField("radiusMm"), submit };
  return (
    <OverlaySheet title="Set radius of all bends" onClose={onClose}>
      <FieldGroup fields={[field]} help="Corner, outside and inside lengths keep their size." />
      <Keypad field={field} isLastField goToNext={submit} finish={submit} />
    </OverlaySheet>
  );
}
