import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { RenameDialog } from "./RenameDialog";
import type { StoredRecord } from "../../api/database/storedRecord";
import { showToast } from "../../hooks/toast";
import { useLibraryActions } from "../../hooks/useAppStores";
import { useServices } from "../../hooks/useServices";
import { duplicateProject } from "../../utils/project/createProject";
import type { Project } from "../../utils/project/schema";
import { AppDialog } from "../ui/AppDialog";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { OverlaySheet } from "../ui/OverlaySheet";

interface Props {
  record: StoredRecord<Project>;
  onClose(): void;
}

/** The menu of a project card and the dialogs that it opens. A damaged project can only be deleted. */
export function ProjectActions({
  record: { id, name, value: project },
  onClose,
}: Props): ReactNode {
  const { generateId } = useServices();
  const { saveProject, deleteProject } = useLibraryActions();
  const [dialog, setDialog] = useState<"rename" | "delete" | null>(null);

  function saveCopy(original: Project): void {
    const copy = duplicateProject(original, generateId);
    onClose();
    if (saveProject(copy)) showToast("success", { title: `Created “${copy.name}”` });
  }

  function openExport(): void {
    onClose();
    router.navigate(`/export/${id}`);
  }

  function confirmDeletion(): void {
    onClose();
    deleteProject(id);
  }

  if (dialog === "rename" && project) return <RenameDialog project={project} onClose={onClose} />;
  if (dialog === "delete") {
    return (
      <AppDialog
        title={`Delete “${name}”?`}
        text="This cannot be undone."
        actions={[{ label: "Delete", tone: "danger", onPress: confirmDeletion }]}
        onDismiss={onClose}
      />
    );
  }
  return (
    <OverlaySheet title={name} onClose={onClose}>
      <Card>
        {project && (
          <ListRow title="Duplicate" icon="content-copy" onPress={() => saveCopy(project)} />
        )}
        {project && (
          <ListRow title="Rename" icon="pencil-outline" onPress={() => setDialog("rename")} />
        )}
        {project && <ListRow title="Export" icon="export-variant" onPress={openExport} />}
        <ListRow
          title="Delete"
          icon="trash-can-outline"
          isDestructive
          onPress={() => setDialog("delete")}
        />
      </Card>
    </OverlaySheet>
  );
}
