import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import type { Message } from "../utils/message";

export type ToastTone = "success" | "warning" | "error";

const VISIBLE_TIMES_MS: Record<ToastTone, number> = { success: 3000, warning: 8000, error: 8000 };

export function showToast(tone: ToastTone, { title, detail }: Message): void {
  Toast.show({ type: tone, text1: title, text2: detail, visibilityTime: VISIBLE_TIMES_MS[tone] });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}
