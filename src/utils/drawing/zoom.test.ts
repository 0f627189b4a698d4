import * as fc from "fast-check";

import { convertToPart, convertToScreen } from "./viewport";
import { applyZoom, FIT_ZOOM, getRelativeZoom, interpolateToFit, panZoom, scaleZoom } from "./zoom";
import { createDecimalArbitrary, SEEDED_RUNS } from "../../../test/builders/arbitraries";

const VIEWPORT = { scale: 0.4, origin: { x: 60, y: 240 } };
const ZOOM = { factor: 2, offsetX: -70, offsetY: 30 };

describe("scaleZoom", () => {
  it("multiplies the scale", () => {
    expect(applyZoom(VIEWPORT, scaleZoom(ZOOM, 1.5, { x: 0, y: 0 })).scale).toBeCloseTo(1.2, 9);
  });

  it("keeps the point under the focus stationary, also at the zoom limits", () => {
    const coordinateArbitrary = createDecimalArbitrary(0, 400);
    const scaleChangeArbitrary = createDecimalArbitrary(-3, 3).map((exponent) => 10 ** exponent);
    fc.assert(
      fc.property(
        scaleChangeArbitrary,
        coordinateArbitrary,
        coordinateArbitrary,
        (scaleChange, x, y) => {
          const point = convertToPart({ x, y }, applyZoom(VIEWPORT, ZOOM));
          const zoomedViewport = applyZoom(VIEWPORT, scaleZoom(ZOOM, scaleChange, { x, y }));
          expect(convertToScreen(point, zoomedViewport)).toEqual({
            x: expect.closeTo(x, 6),
            y: expect.closeTo(y, 6),
          });
        },
      ),
      SEEDED_RUNS,
    );
  });

  it("ignores a scale change of NaN", () => {
    expect(scaleZoom(ZOOM, NaN, { x: 10, y: 10 })).toEqual(ZOOM);
  });
});

describe("panZoom", () => {
  it("moves the picture by the screen distance", () => {
    const { x, y } = applyZoom(VIEWPORT, ZOOM).origin;
    expect(applyZoom(VIEWPORT, panZoom(ZOOM, 15, -25)).origin).toEqual({ x: x + 15, y: y - 25 });
  });
});

describe("interpolateToFit", () => {
  it.each([
    [0, ZOOM],
    [1, FIT_ZOOM],
  ])("at a progress of %d shows %j", (progress, expectedZoom) => {
    expect(applyZoom(VIEWPORT, interpolateToFit(ZOOM, progress))).toEqual(
      applyZoom(VIEWPORT, expectedZoom),
    );
  });
});

describe("getRelativeZoom", () => {
  it("moves a drawing to where the later zoom would draw it", () => {
    const viewport = { scale: 1, origin: { x: 10, y: 20 } };
    const drawnZoom = { factor: 2, offsetX: -30, offsetY: 5 };
    const shownZoom = { factor: 3, offsetX: 40, offsetY: -60 };

    const transformed = applyZoom(
      applyZoom(viewport, drawnZoom),
      getRelativeZoom(drawnZoom, shownZoom),
    );

    expect(transformed).toEqual({ scale: 3, origin: { x: 70, y: 0 } });
  });
});
