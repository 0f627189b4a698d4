import { useFocusEffect } from "expo-router";
import { useCallback, useId } from "react";

import { useServices } from "./useServices";

/** Keeps the display on while the calling screen is the focused one. */
export function useAwakeWhileFocused(): void {
  const { system } = useServices();
  const tag = useId();
  useFocusEffect(useCallback(() => system.keepScreenAwake(tag), [system, tag]));
}
