import type { GestureResponderEvent } from "react-native";

import { getDistance, type Point } from "../../utils/geometry/point";

export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

/** Controls that are meant to be tapped in quick succession. */
export type RepeatGroup = "keypad" | "history";

/** Shared by all controls, since the second tap usually lands on another one. */
let lastTap: { point: Point; timeMs: number; repeatGroup?: RepeatGroup } | null = null;

function acceptTap(point: Point, repeatGroup: RepeatGroup | undefined): boolean {
  const timeMs = performance.now();
  const isDoubleTap =
    lastTap !== null &&
    timeMs - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    getDistance(lastTap.point, point) < DOUBLE_TAP_DISTANCE;
  const isIntended = repeatGroup !== undefined && repeatGroup === lastTap?.repeatGroup;
  if (isDoubleTap && !isIntended) return false;
  lastTap = { point, timeMs, repeatGroup };
  return true;
}

/**
 * Wraps a press handler. The second tap of a double tap would otherwise press whatever the first
 * put under the finger: a key of the keypad, the next bend or the confirmation of a deletion.
 */
export function ignoreDoubleTap(
  onPress: () => void,
  repeatGroup?: RepeatGroup,
): (event?: GestureResponderEvent) => void {
  return (event) => {
    if (
      !event ||
      acceptTap({ x: event.nativeEvent.pageX, y: event.nativeEvent.pageY }, repeatGroup)
    ) {
      onPress();
    }
  };
}
