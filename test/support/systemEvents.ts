import { router } from "expo-router";
import { act } from "expo-router/testing-library";

import type { TestDevice } from "./renderApp";
import { advanceFrame } from "./userActions";

/** As on Android, the latest listener takes the event. Without one, the navigator does. */
export async function pressSystemBack({ services }: TestDevice): Promise<void> {
  const handleBack = [...services.system.backButtonListeners].at(-1) ?? router.back;
  act(() => handleBack());
  await advanceFrame();
}

/** Advances no timer, since Android stops them in the background. */
export function sendAppToBackground({ services }: TestDevice): void {
  act(() => services.system.inactiveListeners.forEach((listener) => listener()));
}
