import type { ReactNode } from "react";

import type { LeaveGuard } from "../../hooks/useLeaveGuard";
import { AppDialog } from "../ui/AppDialog";

export function DiscardDialog({ guard }: { guard: LeaveGuard }): ReactNode {
  if (!guard.isBlocked) return null;
  return (
    <AppDialog
      title="Discard what you entered?"
      text="It has not been saved."
      actions={[{ label: "Discard", tone: "danger", onPress: guard.leave }]}
      dismissLabel="Keep editing"
      onDismiss={guard.stay}
    />
  );
}
