import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState } from "react";

export interface LeaveGuard {
  isBlocked: boolean;
  stay(): void;
  /** Completes the navigation that was blocked. */
  leave(): void;
}

/** While `isActive`, blocks every way of leaving the screen unless `canLeave` returns true. */
export function useLeaveGuard(isActive: boolean, canLeave: () => boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data: { action } }) => {
    if (canLeave()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isBlocked: blockedAction !== null,
    stay: () => setBlockedAction(null),
    leave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}
