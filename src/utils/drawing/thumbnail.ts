import type { Drawing, Size } from "./drawing";
import { buildCenterlinePath } from "./pathData";
import { createUniformInsets, fitViewport } from "./viewport";
import type { Layout } from "../geometry/layout";

const INSET_RATIO = 0.18;
/** Above this, the full stroke width would merge adjacent segments. */
const MAX_BOLD_SEGMENT_COUNT = 25;

/** The centerline of a part as one stroke. */
export function buildThumbnail({ segments, bounds }: Layout, size: Size): Drawing {
  const insets = createUniformInsets(INSET_RATIO * Math.min(size.width, size.height));
  const data = buildCenterlinePath(segments, fitViewport(bounds, size, insets));
  const strokeWidth = segments.length > MAX_BOLD_SEGMENT_COUNT ? 0.8 : 4.5;
  return { ...size, shapes: [{ kind: "path", data, stroke: "tube", strokeWidth }] };
}
