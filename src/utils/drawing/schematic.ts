import { buildDimension } from "./dimensionShapes";
import type { Drawing, Size } from "./drawing";
import { buildLinePath } from "./pathData";
import { getTubeWidth, getVisibleIndexes, type Annotation, type Scene } from "./scene";
import { buildSegmentLabels } from "./segmentLabels";
import { buildStartMarker } from "./startMarker";
import {
  buildAllowanceShape,
  buildHighlightShapes,
  buildTickShapes,
  buildTubeShapes,
  CENTERLINE_DASHES,
  getBlankEnds,
} from "./tubeShapes";
import {
  convertToPart,
  createUniformInsets,
  fitViewport,
  type Insets,
  type Viewport,
} from "./viewport";
import { extendBounds } from "../geometry/bounds";
import {
  createHeightDimension,
  createStraightDimension,
  createWidthDimension,
  getDimensionLengthMm,
  type Dimension,
} from "../geometry/dimension";
import { getHalfDiameterMm, type Bounds, type Layout, type Part } from "../geometry/layout";
import { findNearestSegmentIndex } from "../geometry/nearestSegment";
import type { Point } from "../geometry/point";
import { getSegment } from "../geometry/segmentPoints";
import { getSizeReferenceLabel } from "../project/describeSize";
import { formatLength, formatLengthWithUnit } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

/** Distances from the tube, in dp. */
const INNER_DIMENSION_DISTANCE = 18;
const OUTER_DIMENSION_DISTANCE = 42;
const LABEL_INSET = 33;
const DIMENSION_LABEL_INSET = 23;
const MAX_TAP_DISTANCE = 24;

/** On a very low canvas the part takes priority over the labels above it. */
const MAX_TOP_INSET_RATIO = 0.22;

export interface SchematicOptions {
  part: Part;
  layout: Layout;
  size: Size;
  format: LengthFormat;
  selectedIndex: number | null;
  showsSegmentNumbers: boolean;
  /** Thins out the segment numbers. Without it, every one that has room is shown. */
  maxLabelCount?: number;
  showsOverallSize: boolean;
  /** The size of the controls that cover the top left corner. */
  controlsSize?: Size;
  /** The height of the caption that covers the top edge. */
  captionHeight?: number;
}

const NO_CONTROLS: Size = { width: 0, height: 0 };

function findSelectedDimension({
  part,
  layout,
  selectedIndex,
}: SchematicOptions): Dimension | null {
  if (selectedIndex === null) return null;
  const segment = part.segments[selectedIndex];
  const segmentLayout = layout.segments[selectedIndex];
  if (
    segment?.type !== "straight" ||
    segmentLayout?.type !== "straight" ||
    segmentLayout.isTooShort
  ) {
    return null;
  }
  return createStraightDimension(
    layout.segments,
    selectedIndex,
    segment.lengthReference,
    getHalfDiameterMm(part),
  );
}

/** The overall dimensions lie outside the segment numbers. */
function getOverallDistance({ showsSegmentNumbers }: SchematicOptions): number {
  return showsSegmentNumbers ? OUTER_DIMENSION_DISTANCE : INNER_DIMENSION_DISTANCE;
}

function getInsets(options: SchematicOptions): Insets {
  const { size, showsOverallSize, captionHeight = 0 } = options;
  const dimensionInset = getOverallDistance(options) + DIMENSION_LABEL_INSET;
  const topInset = Math.min(LABEL_INSET, MAX_TOP_INSET_RATIO * size.height);
  const insets = {
    ...createUniformInsets(LABEL_INSET),
    top: topInset + captionHeight,
  };
  return showsOverallSize ? { ...insets, right: dimensionInset, bottom: dimensionInset } : insets;
}

function isClearOfControls(
  { segments }: Layout,
  viewport: Viewport,
  { width, height }: Size,
): boolean {
  const clearanceMm = (height / 2 + OUTER_DIMENSION_DISTANCE) / viewport.scale;
  return [height / 2, width - height / 2].every(
    (x) =>
      findNearestSegmentIndex(
        segments,
        convertToPart({ x, y: height / 2 }, viewport),
        clearanceMm,
      ) === null,
  );
}

/** Fits the whole canvas or, when the controls would cover the tube, the larger area beside them. */
export function fitSchematic(options: SchematicOptions): Viewport {
  const { part, layout, size, controlsSize } = options;
  const { start, end } = getBlankEnds(part, layout);
  const dimension = findSelectedDimension(options);
  const bounds = extendBounds(
    layout.bounds,
    dimension ? [start, end, dimension.from, dimension.to] : [start, end],
  );
  const insets = getInsets(options);
  const centered = fitViewport(bounds, size, insets);
  if (!controlsSize || isClearOfControls(layout, centered, controlsSize)) return centered;

  const below = fitViewport(bounds, size, {
    ...insets,
    top: Math.max(insets.top, controlsSize.height + INNER_DIMENSION_DISTANCE),
  });
  const beside = fitViewport(bounds, size, {
    ...insets,
    left: Math.max(insets.left, controlsSize.width + LABEL_INSET),
  });
  return below.scale >= beside.scale ? below : beside;
}

function buildAnnotations(scene: Scene, options: SchematicOptions): Annotation[] {
  const { part, layout, format } = options;
  const annotations = [buildStartMarker(scene)];

  if (options.showsOverallSize && !layout.hasTooShortStraight) {
    const width = createWidthDimension(layout.bounds);
    const height = createHeightDimension(layout.bounds);
    const style = {
      distance: getOverallDistance(options),
      isHighlighted: false,
      ends: "ticks",
    } as const;
    const widthText = `${formatLength(getDimensionLengthMm(width), format)} ${getSizeReferenceLabel(part)}`;
    const heightText = formatLength(getDimensionLengthMm(height), format);
    annotations.push(
      buildDimension(scene, width, { ...style, text: widthText }),
      buildDimension(scene, height, { ...style, text: heightText }),
    );
  }

  const selected = findSelectedDimension(options);
  if (selected) {
    const text = formatLengthWithUnit(getDimensionLengthMm(selected), format);
    annotations.push(
      buildDimension(scene, selected, {
        text,
        distance: INNER_DIMENSION_DISTANCE,
        isHighlighted: true,
        ends: "dots",
      }),
    );
  }
  return annotations;
}

/** Where the first segment will go: the start marker and a dash-dot line across the canvas. */
function buildEmptySchematic({ part, layout, size }: SchematicOptions): Drawing {
  const origin = { x: 2 * LABEL_INSET, y: size.height / 2 };
  const data = buildLinePath(origin, { ...origin, x: size.width - origin.x });
  const startMarker = buildStartMarker({ part, layout, size, viewport: { scale: 0, origin } });
  return {
    ...size,
    shapes: [
      { kind: "path", data, stroke: "dimension", strokeWidth: 1, dashArray: CENTERLINE_DASHES },
      ...startMarker.shapes,
    ],
  };
}

/** The picture of a part, as the Editor, the step view and the PDF show it. */
export function buildSchematic(
  options: SchematicOptions,
  viewport = fitSchematic(options),
): Drawing {
  const {
    part,
    layout,
    size,
    selectedIndex,
    maxLabelCount = Infinity,
    controlsSize = NO_CONTROLS,
  } = options;
  if (layout.segments.length === 0) return buildEmptySchematic(options);

  const scene = { part, layout, size, viewport };
  const visibleIndexes = getVisibleIndexes(scene);
  const visibleSegments = visibleIndexes.map((index) => getSegment(layout.segments, index));
  const selectedSegments =
    selectedIndex === null ? [] : [getSegment(layout.segments, selectedIndex)];
  const annotations = buildAnnotations(scene, options);
  const controlsBounds: Bounds = {
    minX: 0,
    minY: 0,
    maxX: controlsSize.width,
    maxY: controlsSize.height,
  };
  const obstacles = [controlsBounds, ...annotations.flatMap(({ occupiedAreas }) => occupiedAreas)];
  return {
    ...size,
    shapes: [
      buildAllowanceShape(scene),
      ...buildTubeShapes(scene, visibleSegments),
      ...buildTickShapes(scene, visibleSegments),
      ...buildHighlightShapes(scene, selectedSegments),
      ...annotations.flatMap(({ shapes }) => shapes),
      ...(options.showsSegmentNumbers
        ? buildSegmentLabels(scene, { visibleIndexes, selectedIndex, maxLabelCount, obstacles })
        : []),
    ],
  };
}

/** The index of the segment that a tap at the screen point `tap` selects, or null. */
export function findTappedSegmentIndex(scene: Scene, tap: Point): number | null {
  const maxDistanceMm = (getTubeWidth(scene) / 2 + MAX_TAP_DISTANCE) / scene.viewport.scale;
  return findNearestSegmentIndex(
    scene.layout.segments,
    convertToPart(tap, scene.viewport),
    maxDistanceMm,
  );
}
