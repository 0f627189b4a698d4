import { useMemo, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { DrawingView } from "./DrawingView";
import { useMeasuredSize } from "../../hooks/useMeasuredSize";
import type { Size } from "../../utils/drawing/drawing";
import { buildGrid } from "../../utils/drawing/grid";
import { useColors } from "../theme/theme";
import { RADII } from "../theme/tokens";

interface Props {
  /** What a screen reader says instead of the drawing. */
  label: string;
  /** Makes the canvas a rounded card of this height. Without it, the canvas fills its parent. */
  cardHeight?: number;
  children(size: Size): ReactNode;
}

/** The blue, gridded ground of a drawing. It measures itself and passes its size to `children`. */
export function Canvas({ label, cardHeight, children }: Props): ReactNode {
  const { size, onLayout } = useMeasuredSize();
  const grid = useMemo(() => size && buildGrid(size), [size]);
  const sizeStyle: StyleProp<ViewStyle> =
    cardHeight === undefined ? styles.filling : [styles.card, { height: cardHeight }];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={[sizeStyle, { backgroundColor: useColors().canvas }]}
    >
      {grid && <DrawingView drawing={grid} />}
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1, overflow: "hidden" },
  card: { borderRadius: RADII.card, overflow: "hidden" },
});
