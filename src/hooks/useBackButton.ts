import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "./useServices";

/** While `isActive` on the focused screen, Android's Back calls `onPress` instead of leaving it. */
export function useBackButton(onPress: () => void, isActive = true): void {
  const { system } = useServices();
  const isIntercepting = useIsFocused() && isActive;
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isIntercepting ? system.interceptBackButton(() => handlePress()) : undefined),
    [system, isIntercepting],
  );
}
