import type { ReactNode } from "react";
import { Portal } from "react-native-paper";

import { useLibraryActions } from "../../hooks/useAppStores";
import { useNameField } from "../../hooks/useNameField";
import { updateTimestamp } from "../../utils/project/createProject";
import { MAX_NAME_LENGTH } from "../../utils/project/limits";
import type { Project } from "../../utils/project/schema";
import { NameInput } from "../form/NameInput";
import { DialogPanel } from "../ui/AppDialog";

interface Props {
  project: Project;
  onClose(): void;
}

function RenameForm({ project, onClose }: Props): ReactNode {
  const { saveProject } = useLibraryActions();
  const nameField = useNameField(project.name);

  function saveName(): void {
    const name = nameField.submit();
    if (name === null) return;
    if (name === project.name || saveProject(updateTimestamp({ ...project, name }))) onClose();
  }

  return (
    <DialogPanel
      title="Rename project"
      field={
        <NameInput
          field={nameField}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          selectTextOnFocus
          onSubmitEditing={saveName}
        />
      }
      actions={[{ label: "Rename", tone: "primary", onPress: saveName }]}
      onDismiss={onClose}
    />
  );
}

/** The text state lives inside the portal, which passes props a render late and would move the caret. */
export function RenameDialog(props: Props): ReactNode {
  return (
    <Portal>
      <RenameForm {...props} />
    </Portal>
  );
}
