import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { DrawingView } from "./DrawingView";
import { useCanvasGestures } from "../../hooks/useCanvasGestures";
import {
  buildSchematic,
  findTappedSegmentIndex,
  fitSchematic,
  type SchematicOptions,
} from "../../utils/drawing/schematic";
import { applyZoom } from "../../utils/drawing/zoom";

interface Props extends SchematicOptions {
  /** Gets null for a tap away from the tube. */
  onTapSegment?(index: number | null): void;
}

export const ZoomableSchematic = memo(function ZoomableSchematic({
  onTapSegment,
  ...options
}: Props): ReactNode {
  const fittedViewport = fitSchematic(options);
  const { zoom, gesture } = useCanvasGestures((tap, tapZoom) => {
    const viewport = applyZoom(fittedViewport, tapZoom);
    onTapSegment?.(findTappedSegmentIndex({ ...options, viewport }, tap));
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <DrawingView drawing={buildSchematic(options, applyZoom(fittedViewport, zoom))} />
      </View>
    </GestureDetector>
  );
});
