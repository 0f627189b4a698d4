import { useNavigation } from "expo-router";
import { useEffect, useRef } from "react";

import { goBack } from "./goBack";
import { showToast, type ToastTone } from "./toast";
import type { Message } from "../utils/message";

/**
 * Returns a function that closes a modal route and then shows a toast. One shown earlier would
 * go to the modal's own toast host and disappear with it.
 */
export function useCloseWithToast(): (tone: ToastTone, message: Message) => void {
  const navigation = useNavigation();
  const onUnmountRef = useRef<() => void>(null);
  useEffect(() => () => onUnmountRef.current?.(), []);
  return (tone, message) => {
    // The user may have closed the route already; going back again would leave the screen under it.
    if (!navigation.isFocused()) return showToast(tone, message);
    onUnmountRef.current = () => showToast(tone, message);
    goBack();
  };
}
