import { useState, type ReactNode } from "react";

import { DiscardDialog } from "../../../src/components/form/DiscardDialog";
import { FormScreen } from "../../../src/components/form/FormScreen";
import { ProjectFields } from "../../../src/components/projectForm/ProjectFields";
import { ActionButton } from "../../../src/components/ui/ActionButton";
import { ListRow } from "../../../src/components/ui/ListRow";
import { OverlayHost } from "../../../src/components/ui/OverlayHost";
import { ScreenHeader } from "../../../src/components/ui/ScreenHeader";
import { goBack } from "../../../src/hooks/goBack";
import { useLengthFormat } from "../../../src/hooks/useAppStores";
import { useDiscardGuard } from "../../../src/hooks/useDiscardGuard";
import { useEditor, useEditorActions } from "../../../src/hooks/useEditor";
import { useProjectForm } from "../../../src/hooks/useProjectForm";
import { formatDieRadius } from "../../../src/utils/bender/describeBender";
import { matchesDieRadius } from "../../../src/utils/bender/dieMatch";
import type { ProjectDetails } from "../../../src/utils/project/createProject";
import { setAllRadii } from "../../../src/utils/project/partEdits";

export default function ProjectDetailsScreen(): ReactNode {
  const format = useLengthFormat();
  const { applyEdit } = useEditorActions();
  const project = useEditor((state) => state.project);
  const form = useProjectForm(project, project.segments);
  const [usesDieRadius, setUsesDieRadius] = useState(false);
  const guard = useDiscardGuard(form.isDirty || usesDieRadius);
  const { bender } = form;
  const hasOtherRadius =
    bender &&
    project.segments.some(
      (segment) => segment.type === "bend" && !matchesDieRadius(bender, segment.radiusMm),
    );

  function applyDetails(details: ProjectDetails): void {
    applyEdit((draft) => {
      Object.assign(draft, details);
      if (hasOtherRadius && usesDieRadius) setAllRadii(draft, bender.radiusMm);
    });
  }

  function submit(): void {
    const details = form.submit();
    if (!details) return;
    applyDetails(details);
    guard.leaveWithoutAsking(goBack);
  }

  const radiusOffer = hasOtherRadius && (
    <ListRow
      title={`Set all bends to ${formatDieRadius(bender, format)}`}
      detail="Only bends of the die’s radius are corrected"
      icon="radius-outline"
      accessory="checkbox"
      isChecked={usesDieRadius}
      onPress={() => setUsesDieRadius(!usesDieRadius)}
    />
  );
  return (
    <OverlayHost>
      <FormScreen
        header={<ScreenHeader title="Project details" exit="close" />}
        numbers={form.numbers}
        actions={<ActionButton fillsRow label="Save" onPress={submit} />}
      >
        <ProjectFields form={form} radiusOffer={radiusOffer} />
      </FormScreen>
      <DiscardDialog guard={guard} />
    </OverlayHost>
  );
}
