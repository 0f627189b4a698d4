import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowClass } from "../../hooks/useWindowClass";
import { createStyleHook } from "../theme/theme";

interface Props {
  drawingPane: ReactNode;
  controlPane: ReactNode;
  /** When stacked: the control pane's height relative to the drawing pane's, or its content's. */
  controlHeight: number | "content";
}

/** A drawing above its controls or, on a wide window, beside them. */
export function SplitLayout({ drawingPane, controlPane, controlHeight }: Props): ReactNode {
  const styles = useStyles();
  const { isWide } = useWindowClass();
  const { bottom } = useSafeAreaInsets();
  const stackedStyle = controlHeight === "content" ? styles.contentHeight : { flex: controlHeight };
  return (
    <View style={[styles.container, isWide && styles.wideContainer]}>
      <View style={[styles.drawingPane, isWide && { paddingBottom: bottom }]}>{drawingPane}</View>
      <View style={[styles.controlPane, isWide ? styles.sidePane : stackedStyle]}>
        {controlPane}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1 },
  wideContainer: { flexDirection: "row" },
  drawingPane: { flex: 1, minHeight: 170 },
  controlPane: { justifyContent: "flex-end" },
  contentHeight: { flexShrink: 1 },
  sidePane: {
    width: "50%",
    minWidth: 350,
    maxWidth: 420,
    borderLeftWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
