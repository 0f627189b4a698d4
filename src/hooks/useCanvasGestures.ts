import { useEffect, useState } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import type { StoreApi } from "zustand";

import { createZoomController, type ZoomState } from "./zoomController";
import type { Zoom } from "../utils/drawing/zoom";
import { getMidpoint, type Point } from "../utils/geometry/point";

const MAX_TAP_MOVEMENT = 12;
const FIT_DURATION_MS = 220;

/**
 * Pinch, two-finger pan, double-tap to fit, and tap. The callbacks run on the JavaScript thread,
 * which redraws the part so that strokes and labels keep their size.
 */
export function useCanvasGestures(onTap: (point: Point, zoom: Zoom) => void): {
  zoomStore: StoreApi<ZoomState>;
  gesture: ComposedGesture;
} {
  const [controller] = useState(createZoomController);
  const fitDurationMs = useReducedMotion() ? 0 : FIT_DURATION_MS;
  useEffect(() => controller.stop, [controller]);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    // Touches are always relative to the view, which the pinch's own focal point is not.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (first && second) controller.setFocus(getMidpoint(first, second));
    })
    .onChange(({ scaleChange }) => controller.scaleBy(scaleChange));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => controller.panBy(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(2 * MAX_TAP_MOVEMENT)
    .onStart(() => controller.animateToFit(fitDurationMs));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId("canvas-tap")
    .maxDistance(MAX_TAP_MOVEMENT)
    .onStart(({ x, y }) => onTap({ x, y }, controller.store.getState().shownZoom));

  // The taps are simultaneous, since waiting for the double tap to fail would delay a selection.
  const gesture = Gesture.Race(
    Gesture.Simultaneous(pinch, pan),
    Gesture.Simultaneous(doubleTap, tap),
  );
  return { zoomStore: controller.store, gesture };
}
