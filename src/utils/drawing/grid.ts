import type { Drawing, Size } from "./drawing";
import { buildLinePath } from "./pathData";

const GRID_SPACING = 24;

export function buildGrid({ width, height }: Size): Drawing {
  let data = "";
  for (let x = GRID_SPACING; x < width; x += GRID_SPACING) {
    data += buildLinePath({ x, y: 0 }, { x, y: height });
  }
  for (let y = GRID_SPACING; y < height; y += GRID_SPACING) {
    data += buildLinePath({ x: 0, y }, { x: width, y });
  }
  return { width, height, shapes: [{ kind: "path", data, stroke: "grid", strokeWidth: 1 }] };
}
