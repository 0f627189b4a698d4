import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "../theme/theme";

interface Props {
  background?: "background" | "surface";
  children: ReactNode;
}

/** Clears the status bar and side cutouts. The bar at the bottom of a screen clears the home bar. */
export function ScreenFrame({ background = "background", children }: Props): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors()[background];
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
