import { useRef } from "react";

import { useLeaveGuard, type LeaveGuard } from "./useLeaveGuard";

interface DiscardGuard extends LeaveGuard {
  leaveWithoutAsking(navigate: () => void): void;
  /** Runs `save`, and on success `navigate` without asking. A repeated tap does not save twice. */
  saveAndLeave(save: () => boolean, navigate: () => void): void;
}

/** Asks before a form with unsaved text closes. Pair it with `DiscardDialog`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const isLeavingRef = useRef(false);
  const guard = useLeaveGuard(isDirty, () => isLeavingRef.current);

  function leaveWithoutAsking(navigate: () => void): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigate();
  }

  return {
    ...guard,
    leaveWithoutAsking,
    saveAndLeave(save, navigate) {
      if (!isLeavingRef.current && save()) leaveWithoutAsking(navigate);
    },
  };
}
