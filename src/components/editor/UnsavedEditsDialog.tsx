import { router } from "expo-router";
import type { ReactNode } from "react";

import { showToast } from "../../hooks/toast";
import { useEditor, useEditorActions } from "../../hooks/useEditor";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { AppDialog } from "../ui/AppDialog";

/** Saves when the Editor is left, and asks what to do when that fails. */
export function UnsavedEditsDialog(): ReactNode {
  const { saveNow, discardUnsavedEdits } = useEditorActions();
  const projectId = useEditor((state) => state.project.id);
  const guard = useLeaveGuard(
    useEditor((state) => state.saveStatus !== "saved"),
    saveNow,
  );
  if (!guard.isBlocked) return null;

  function retrySave(): void {
    if (saveNow()) guard.leave();
    else showToast("error", { title: "Still not saved" });
  }

  function exportProjectFile(): void {
    guard.stay();
    router.navigate(`/projects/${projectId}/export?kind=projectFile`);
  }

  function discardEdits(): void {
    discardUnsavedEdits();
    guard.leave();
  }

  return (
    <AppDialog
      title="Your last edits are not saved"
      text="The phone may be out of storage. Retry, or export a project file to keep them."
      actions={[
        { label: "Retry", tone: "primary", onPress: retrySave },
        { label: "Export project file", tone: "tonal", onPress: exportProjectFile },
        { label: "Discard", tone: "danger", onPress: discardEdits },
      ]}
      onDismiss={guard.stay}
    />
  );
}
