import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";

import {
  getTextPlacement,
  type Drawing,
  type Palette,
  type Shape,
} from "../../utils/drawing/drawing";
import { getCanvasPalette } from "../theme/colors";
import { useColors } from "../theme/theme";

/** On iOS a reused view keeps a rotation or dashes that are no longer set, so both are in its key. */
function renderShape(shape: Shape, index: number, palette: Palette): ReactNode {
  if (shape.kind === "text") {
    // A `fontFamily` would make Android look up font assets while it draws.
    return (
      <Text
        key={`${index}:${shape.rotationDeg}`}
        {...getTextPlacement(shape)}
        fill={palette[shape.fill]}
        fontSize={shape.fontSize}
        fontWeight="600"
        textAnchor="middle"
      >
        {shape.text}
      </Text>
    );
  }
  if (shape.data === "") return null;
  return (
    <Path
      key={`${index}:${shape.dashArray}`}
      d={shape.data}
      fill={shape.fill ? palette[shape.fill] : "none"}
      stroke={shape.stroke && palette[shape.stroke]}
      strokeWidth={shape.strokeWidth}
      strokeDasharray={shape.dashArray}
    />
  );
}

/** Renders a drawing over its parent. Touches pass through to the parent. */
export const DrawingView = memo(function DrawingView({ drawing }: { drawing: Drawing }): ReactNode {
  const palette = getCanvasPalette(useColors());
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={drawing.width} height={drawing.height}>
        {drawing.shapes.map((shape, index) => renderShape(shape, index, palette))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
