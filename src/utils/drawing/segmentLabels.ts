import type { Shape, Size } from "./drawing";
import { buildCirclePath } from "./pathData";
import { createScreenBounds, getScreenPointBeside, getTubeWidth, type Scene } from "./scene";
import type { Bounds } from "../geometry/layout";
import type { Point } from "../geometry/point";
import { getMiddlePoint, getOutwardHeadingDeg, getSegment } from "../geometry/segmentPoints";

const LABEL_RADIUS = 10;
const TUBE_GAP = 7;
const THINNED_LABEL_COUNT = 8;

interface SegmentLabel {
  index: number;
  center: Point;
}

interface LabelOptions {
  visibleIndexes: readonly number[];
  selectedIndex: number | null;
  maxLabelCount: number;
  /** Screen areas that labels must not cover. */
  obstacles: readonly Bounds[];
}

function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

function isOnScreen({ minX, minY, maxX, maxY }: Bounds, { width, height }: Size): boolean {
  return minX >= 0 && minY >= 0 && maxX <= width && maxY <= height;
}

function getLabelBounds(center: Point): Bounds {
  return createScreenBounds(center, LABEL_RADIUS, LABEL_RADIUS);
}

/** The positions of a label, in order of preference: outside the curve, then inside it. */
function getCandidateCenters(scene: Scene, index: number): [Point, Point] {
  const { segments } = scene.layout;
  const middlePoint = getMiddlePoint(getSegment(segments, index));
  const outwardDeg = getOutwardHeadingDeg(segments, index);
  const distance = getTubeWidth(scene) / 2 + TUBE_GAP + LABEL_RADIUS;
  return [
    getScreenPointBeside(scene, middlePoint, outwardDeg, distance),
    getScreenPointBeside(scene, middlePoint, outwardDeg, -distance),
  ];
}

/** Past `maxLabelCount` segments, a few evenly spread numbers are enough for orientation. */
function getLabelStride(segmentCount: number, maxLabelCount: number): number {
  if (segmentCount <= maxLabelCount) return 1;
  const minStride = Math.ceil(segmentCount / Math.min(maxLabelCount, THINNED_LABEL_COUNT));
  // An odd stride numbers both the straights and the bends of an alternating part.
  return minStride % 2 === 0 ? minStride + 1 : minStride;
}

/** Places the selected label, which never hides, then each other label that has room. */
function placeLabels(
  scene: Scene,
  { visibleIndexes, selectedIndex, maxLabelCount, obstacles }: LabelOptions,
): SegmentLabel[] {
  const stride = getLabelStride(visibleIndexes.length, maxLabelCount);
  const otherIndexes = visibleIndexes.filter(
    (index) => index % stride === 0 && index !== selectedIndex,
  );
  const occupiedAreas = [...obstacles];
  const hasRoom = (center: Point): boolean => {
    const bounds = getLabelBounds(center);
    return (
      isOnScreen(bounds, scene.size) && !occupiedAreas.some((area) => doBoundsOverlap(area, bounds))
    );
  };

  const labels: SegmentLabel[] = [];
  for (const index of selectedIndex === null ? otherIndexes : [selectedIndex, ...otherIndexes]) {
    const candidates = getCandidateCenters(scene, index);
    const center =
      candidates.find(hasRoom) ?? (index === selectedIndex ? candidates[1] : undefined);
    if (!center) continue;
    labels.push({ index, center });
    occupiedAreas.push(getLabelBounds(center));
  }
  return labels;
}

function buildCirclesPath(labels: readonly SegmentLabel[]): string {
  return labels.map(({ center }) => buildCirclePath(center, LABEL_RADIUS)).join("");
}

/** The circled segment numbers. */
export function buildSegmentLabels(scene: Scene, options: LabelOptions): Shape[] {
  const labels = placeLabels(scene, options);
  const isSelected = (label: SegmentLabel): boolean => label.index === options.selectedIndex;
  const otherLabels = labels.filter((label) => !isSelected(label));
  return [
    {
      kind: "path",
      data: buildCirclesPath(otherLabels),
      fill: "background",
      stroke: "dimension",
      strokeWidth: 0.8,
    },
    { kind: "path", data: buildCirclesPath(labels.filter(isSelected)), fill: "selection" },
    ...labels.map((label): Shape => {
      const text = String(label.index + 1);
      const fill = isSelected(label) ? "onSelection" : "label";
      return { kind: "text", text, center: label.center, fontSize: text.length > 2 ? 9 : 12, fill };
    }),
  ];
}
