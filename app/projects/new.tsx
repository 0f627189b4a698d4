import { router } from "expo-router";
import { Activity, useState, type ReactNode } from "react";

import { DiscardDialog } from "../../src/components/form/DiscardDialog";
import { FormScreen } from "../../src/components/form/FormScreen";
import { ProjectFields } from "../../src/components/projectForm/ProjectFields";
import { ShapeForm } from "../../src/components/projectForm/ShapeForm";
import { TemplatePicker } from "../../src/components/projectForm/TemplatePicker";
import { ActionButton } from "../../src/components/ui/ActionButton";
import { OverlayHost } from "../../src/components/ui/OverlayHost";
import { ScreenHeader } from "../../src/components/ui/ScreenHeader";
import { useLibraryActions } from "../../src/hooks/useAppStores";
import { useDiscardGuard } from "../../src/hooks/useDiscardGuard";
import { useProjectForm } from "../../src/hooks/useProjectForm";
import { useServices } from "../../src/hooks/useServices";
import {
  createProject,
  EMPTY_PROJECT_DETAILS,
  type ProjectContent,
  type ProjectDetails,
} from "../../src/utils/project/createProject";
import type { Template } from "../../src/utils/templates/template";

export default function NewProjectScreen(): ReactNode {
  const { generateId } = useServices();
  const { saveProject } = useLibraryActions();
  const form = useProjectForm(EMPTY_PROJECT_DETAILS, []);
  const guard = useDiscardGuard(form.isDirty);
  const [template, setTemplate] = useState<Template | null>(null);
  const [submittedDetails, setSubmittedDetails] = useState<ProjectDetails | null>(null);
  const [isSizing, setIsSizing] = useState(false);

  function createAndOpenProject(content: ProjectContent): void {
    const project = createProject(content, generateId);
    guard.saveAndLeave(
      () => saveProject(project),
      () => router.replace(`/projects/${project.id}`),
    );
  }

  function submitDetails(): void {
    const details = form.submit();
    if (!details) return;
    if (!template) return createAndOpenProject(details);
    setSubmittedDetails(details);
    setIsSizing(true);
  }

  const submitButton = template ? (
    <ActionButton
      fillsRow
      label={`Next: ${template.noun} size`}
      icon="arrow-right"
      onPress={submitDetails}
    />
  ) : (
    <ActionButton fillsRow label="Save" onPress={submitDetails} />
  );
  return (
    <OverlayHost>
      {!isSizing && (
        <FormScreen
          header={<ScreenHeader title="New project" exit="close" />}
          numbers={form.numbers}
          actions={submitButton}
        >
          <ProjectFields
            form={form}
            templatePicker={<TemplatePicker value={template} onChange={setTemplate} />}
          />
        </FormScreen>
      )}
      {/* Hidden instead of unmounted, so that going back to the details keeps the typed sizes. */}
      <Activity mode={isSizing ? "visible" : "hidden"}>
        {template && submittedDetails && (
          <ShapeForm
            key={template.name}
            template={template}
            details={submittedDetails}
            onBack={() => setIsSizing(false)}
            onCreate={createAndOpenProject}
          />
        )}
      </Activity>
      <DiscardDialog guard={guard} />
    </OverlayHost>
  );
}
