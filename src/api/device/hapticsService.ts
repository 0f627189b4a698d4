import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { HapticsService } from "../services";

export const hapticsService: HapticsService = {
  playTap() {
    // Rejects on a phone without a vibrator.
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  },
};
