import { createElement, type Markup } from "./html";
import { getTextPlacement, type Drawing, type Palette, type Shape } from "../drawing/drawing";

const BLACK = "#000";
const WHITE = "#fff";

const PRINT_PALETTE: Palette = {
  background: WHITE,
  grid: WHITE,
  tube: "#ececec",
  plainTube: "#b0b0b0",
  tubeEdge: BLACK,
  centerline: BLACK,
  mark: BLACK,
  selection: BLACK,
  selectionHalo: WHITE,
  onSelection: WHITE,
  label: BLACK,
  dimension: BLACK,
  start: BLACK,
  error: BLACK,
  bend: "#c4c4c4",
  tape: WHITE,
  onTape: BLACK,
};

function renderShape(shape: Shape): Markup {
  if (shape.kind === "text") {
    const attributes = {
      ...getTextPlacement(shape),
      fill: PRINT_PALETTE[shape.fill],
      "font-size": shape.fontSize,
    };
    return createElement("text", attributes, shape.text);
  }
  return createElement("path", {
    d: shape.data,
    fill: shape.fill ? PRINT_PALETTE[shape.fill] : "none",
    stroke: shape.stroke && PRINT_PALETTE[shape.stroke],
    "stroke-width": shape.strokeWidth,
    "stroke-dasharray": shape.dashArray,
  });
}

/** Renders `drawing` as inline SVG, black on white. */
export function renderSvg({ width, height, shapes }: Drawing): Markup {
  const attributes = {
    width,
    height,
    viewBox: `0 0 ${width} ${height}`,
    "text-anchor": "middle",
    "font-weight": 600,
  };
  return createElement("svg", attributes, ...shapes.map(renderShape));
}
