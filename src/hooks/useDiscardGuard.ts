import { useRef } from "react";

import { useLeaveGuard, type LeaveGuard } from "./useLeaveGuard";

interface DiscardGuard extends LeaveGuard {
  leaveWithoutAsking(navigate: () => void): void;
  /** Runs `save`, and on success `navigate` without asking. A repeated tap does not save twice. */
  saveAndLeave(save: () => boolean, navigate: () => void): void;
}

/** Asks before a form with unsaved text closes. Pair it with `DiscardDialog`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const isSavedRef = useRef(false);
  const guard = useLeaveGuard(isDirty, () => isSavedRef.current);

  function leaveWithoutAsking(navigate: () => void): void {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    navigate();
  }

  return {
    ...guard,
    leaveWithoutAsking,
    saveAndLeave(save, navigate) {
      if (!isSavedRef.current && save()) leaveWithoutAsking(navigate);
    },
  };
}
