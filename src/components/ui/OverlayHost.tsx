import { createContext, use, useCallback, useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { ToastHost } from "./ToastHost";

/** Registers an open overlay, and returns the function that unregisters it. */
const OverlayContext = createContext<(() => () => void) | null>(null);

/** Hides the screen behind the calling dialog or menu from screen readers. */
export function useModalOverlay(): void {
  const registerOverlay = use(OverlayContext);
  useEffect(() => registerOverlay?.(), [registerOverlay]);
}

/** Hosts dialogs, menus and toasts. Each modal route has its own: on iOS the root's is behind it. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
      <ToastHost />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
