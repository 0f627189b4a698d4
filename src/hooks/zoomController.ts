import { createStore, type StoreApi } from "zustand";

import { FIT_ZOOM, interpolateToFit, type Zoom } from "../utils/drawing/zoom";

interface ZoomController {
  store: StoreApi<Zoom>;
  update(getNextZoom: (zoom: Zoom) => Zoom): void;
  animateToFit(durationMs: number): void;
  stop(): void;
}

/** Accumulates gesture events, and publishes the zoom at most once a frame. */
export function createZoomController(): ZoomController {
  const store = createStore(() => FIT_ZOOM);
  let zoom = FIT_ZOOM;
  let animation: { startZoom: Zoom; startMs: number; durationMs: number } | null = null;
  let frameId: number | null = null;

  function renderFrame(): void {
    frameId = null;
    if (animation) {
      const elapsedMs = Date.now() - animation.startMs;
      const progress = elapsedMs >= animation.durationMs ? 1 : elapsedMs / animation.durationMs;
      const easedProgress = 1 - (1 - progress) ** 3;
      zoom = interpolateToFit(animation.startZoom, easedProgress);
      if (progress < 1) requestFrame();
    }
    store.setState(zoom);
  }

  function requestFrame(): void {
    frameId ??= requestAnimationFrame(renderFrame);
  }

  return {
    store,
    update(getNextZoom) {
      animation = null;
      zoom = getNextZoom(zoom);
      requestFrame();
    },
    animateToFit(durationMs) {
      animation = { startZoom: zoom, startMs: Date.now(), durationMs };
      requestFrame();
    },
    stop() {
      if (frameId !== null) cancelAnimationFrame(frameId);
      frameId = null;
    },
  };
}
