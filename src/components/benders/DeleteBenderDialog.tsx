import type { ReactNode } from "react";

import { AppDialog } from "../ui/AppDialog";

interface Props {
  name: string;
  onDelete(): void;
  onDismiss(): void;
}

export function DeleteBenderDialog({ name, onDelete, onDismiss }: Props): ReactNode {
  function confirmDeletion(): void {
    onDismiss();
    onDelete();
  }

  return (
    <AppDialog
      title={`Delete “${name}”?`}
      text="Projects that use it keep their marks."
      actions={[{ label: "Delete", tone: "danger", onPress: confirmDeletion }]}
      onDismiss={onDismiss}
    />
  );
}
