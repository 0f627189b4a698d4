import { memo, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useStore, type StoreApi } from "zustand";

import { DrawingView } from "./DrawingView";
import { useCanvasGestures } from "../../hooks/useCanvasGestures";
import type { ZoomState } from "../../hooks/zoomController";
import {
  buildSchematic,
  findTappedSegmentIndex,
  fitSchematic,
  type SchematicOptions,
} from "../../utils/drawing/schematic";
import type { Viewport } from "../../utils/drawing/viewport";
import { applyZoom, getRelativeZoom } from "../../utils/drawing/zoom";

interface ZoomedDrawingProps {
  options: SchematicOptions;
  fittedViewport: Viewport;
  zoomStore: StoreApi<ZoomState>;
}

/** The only component that renders on each frame of a gesture. */
function ZoomedDrawing({ options, fittedViewport, zoomStore }: ZoomedDrawingProps): ReactNode {
  const { shownZoom, drawnZoom } = useStore(zoomStore);
  const drawing = useMemo(
    () => buildSchematic(options, applyZoom(fittedViewport, drawnZoom)),
    [options, fittedViewport, drawnZoom],
  );
  const { factor, offsetX, offsetY } = getRelativeZoom(drawnZoom, shownZoom);
  const transform = [{ translateX: offsetX }, { translateY: offsetY }, { scale: factor }];
  return (
    <View collapsable={false} style={[styles.drawingLayer, { transform }]}>
      <DrawingView drawing={drawing} />
    </View>
  );
}

interface Props extends SchematicOptions {
  /** Gets null for a tap away from the tube. */
  onTapSegment?(index: number | null): void;
}

export const ZoomableSchematic = memo(function ZoomableSchematic({
  onTapSegment,
  ...options
}: Props): ReactNode {
  const fittedViewport = fitSchematic(options);
  const { zoomStore, gesture } = useCanvasGestures((tap, zoom) => {
    const viewport = applyZoom(fittedViewport, zoom);
    onTapSegment?.(findTappedSegmentIndex({ ...options, viewport }, tap));
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <ZoomedDrawing options={options} fittedViewport={fittedViewport} zoomStore={zoomStore} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  drawingLayer: { flex: 1, transformOrigin: "top left", pointerEvents: "none" },
});
