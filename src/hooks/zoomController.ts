import { createStore, type StoreApi } from "zustand";

import {
  canReuseDrawing,
  FIT_ZOOM,
  interpolateToFit,
  panZoom,
  scaleZoom,
  type Zoom,
} from "../utils/drawing/zoom";
import type { Point } from "../utils/geometry/point";

const REDRAW_DELAY_MS = 80;

/** During a gesture the last drawing is transformed to `shownZoom`, which costs no redraw. */
export interface ZoomState {
  shownZoom: Zoom;
  drawnZoom: Zoom;
}

interface ZoomController {
  store: StoreApi<ZoomState>;
  /** Sets the screen point that `scaleBy` keeps stationary. */
  setFocus(point: Point): void;
  scaleBy(scaleChange: number): void;
  panBy(changeX: number, changeY: number): void;
  animateToFit(durationMs: number): void;
  stop(): void;
}

/** Accumulates gesture events, and publishes the zoom at most once a frame. */
export function createZoomController(): ZoomController {
  const store = createStore(() => ({ shownZoom: FIT_ZOOM, drawnZoom: FIT_ZOOM }));
  let zoom = FIT_ZOOM;
  let focus: Point = { x: 0, y: 0 };
  let animation: { startZoom: Zoom; startMs: number; durationMs: number } | null = null;
  let frameId: number | null = null;
  let redrawTimer: ReturnType<typeof setTimeout> | undefined;

  function renderFrame(): void {
    frameId = null;
    if (animation) {
      const elapsedMs = Date.now() - animation.startMs;
      const progress = elapsedMs >= animation.durationMs ? 1 : elapsedMs / animation.durationMs;
      const easedProgress = 1 - (1 - progress) ** 3;
      zoom = interpolateToFit(animation.startZoom, easedProgress);
      if (progress < 1) requestFrame();
    }
    store.setState(({ drawnZoom }) => ({
      shownZoom: zoom,
      drawnZoom: canReuseDrawing(drawnZoom, zoom) ? drawnZoom : zoom,
    }));
    clearTimeout(redrawTimer);
    redrawTimer = setTimeout(
      () => store.setState({ shownZoom: zoom, drawnZoom: zoom }),
      REDRAW_DELAY_MS,
    );
  }

  function requestFrame(): void {
    frameId ??= requestAnimationFrame(renderFrame);
  }

  function setZoom(nextZoom: Zoom): void {
    animation = null;
    zoom = nextZoom;
    requestFrame();
  }

  return {
    store,
    setFocus(point) {
      focus = point;
    },
    scaleBy: (scaleChange) => setZoom(scaleZoom(zoom, scaleChange, focus)),
    panBy: (changeX, changeY) => setZoom(panZoom(zoom, changeX, changeY)),
    animateToFit(durationMs) {
      animation = { startZoom: zoom, startMs: Date.now(), durationMs };
      requestFrame();
    },
    stop() {
      clearTimeout(redrawTimer);
      if (frameId !== null) cancelAnimationFrame(frameId);
      frameId = null;
    },
  };
}
