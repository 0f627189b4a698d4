import type { Drawing, Size } from "./drawing";
import { buildMeasurementShapes, ROW_SPACING, type Measurement } from "./measurementShapes";
import { buildTubeShapes } from "./tubeShapes";
import { fitViewport, type Insets } from "./viewport";
import { cosDeg, sinDeg } from "../geometry/angle";
import { extendBounds } from "../geometry/bounds";
import { SIDES_DEG } from "../geometry/dimension";
import type { Layout, Part } from "../geometry/layout";

const MIN_INSETS: Insets = { top: 16, right: 32, bottom: 16, left: 32 };

/** Leaves room on each side for the labels that lie there. */
function computeInsets(measurements: readonly Measurement[]): Insets {
  const insets = { ...MIN_INSETS };
  function reserveRows(sideDeg: number, rowCount: number): void {
    const distance = (rowCount + 1) * ROW_SPACING + 2;
    insets.top = Math.max(insets.top, distance * sinDeg(sideDeg));
    insets.bottom = Math.max(insets.bottom, -distance * sinDeg(sideDeg));
    insets.right = Math.max(insets.right, distance * cosDeg(sideDeg));
    insets.left = Math.max(insets.left, -distance * cosDeg(sideDeg));
  }

  for (const { target } of measurements) {
    if ("dimension" in target) reserveRows(target.dimension.sideDeg, target.row ?? 1);
    if ("markPoint" in target) reserveRows(target.sideDeg, 1);
    if ("angleOfBendIndex" in target) reserveRows(SIDES_DEG.right, 3);
  }
  return insets;
}

/** A part with the measurements that a form asks for. */
export function buildMeasuredPart(
  part: Part,
  layout: Layout,
  measurements: readonly Measurement[],
  size: Size,
): Drawing {
  const measuredPoints = measurements.flatMap(({ target }) =>
    "dimension" in target ? [target.dimension.from, target.dimension.to] : [],
  );
  const viewport = fitViewport(
    extendBounds(layout.bounds, measuredPoints),
    size,
    computeInsets(measurements),
  );
  const scene = { part, layout, size, viewport };
  const highlightedLast = [...measurements].sort(
    (first, second) => Number(first.isHighlighted) - Number(second.isHighlighted),
  );
  return {
    ...size,
    shapes: [
      ...buildTubeShapes(scene, layout.segments),
      ...highlightedLast.flatMap((measurement) => buildMeasurementShapes(scene, measurement)),
    ],
  };
}
