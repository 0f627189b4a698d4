import { useEffect, useEffectEvent } from "react";

import { useServices } from "./useServices";

/** While `isActive`, Android's Back calls `onPress` instead of leaving the screen. */
export function useBackButton(onPress: () => void, isActive = true): void {
  const { system } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isActive ? system.interceptBackButton(() => handlePress()) : undefined),
    [system, isActive],
  );
}
