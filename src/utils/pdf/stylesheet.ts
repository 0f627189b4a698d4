import type { Markup } from "./html";
import type { Paper } from "./paper";

/** The narrowest printable width in CSS pixels: A4 in WebKit, which prints one at about 0.8 pt. */
export const CONTENT_WIDTH = 650;
export const TEXT_FONT_SIZE = 12;

const STANDARD_PT_PER_PIXEL = 0.75;
/** The spare tenth absorbs WebKit's larger pixel. */
const USABLE_HEIGHT_RATIO = 0.9;

export function getPageHeight({ heightPt, marginPt }: Paper): number {
  return Math.floor(((heightPt - 2 * marginPt) / STANDARD_PT_PER_PIXEL) * USABLE_HEIGHT_RATIO);
}

// System fonts only: printing starts as soon as the page loads.
const RULES = `
* { box-sizing: border-box; }
body { margin: 0 1px; color: #000; background: #fff; font: ${TEXT_FONT_SIZE}px/1.2 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums; font-variant-ligatures: none; -webkit-text-size-adjust: none; }
svg { display: block; margin: auto; max-width: 100%; }
.page + .page { break-before: page; }
.title, .facts { display: flex; border: 1px solid; }
.facts { border-top: 0; }
.title > div, .facts > div { padding: 5px 10px; overflow-wrap: anywhere; }
.title > div + div, .facts > div + div { border-left: 1px solid; white-space: nowrap; }
.title > div:first-child { flex: 1; }
.title > div:last-child { min-width: 40%; font-size: 28px; }
.facts > div { flex: 1 1 auto; }
.label { font-size: 10px; margin-bottom: 2px; }
.strong { font-weight: 700; }
.drawing { display: flex; }
.heading { display: flex; align-items: flex-end; padding-bottom: 3px; font-size: 14px; font-weight: 700; }
.text { display: flex; align-items: flex-end; }
.row { display: flex; align-items: center; border-bottom: 1px solid #aaa; }
.row > div { padding: 0 5px; text-align: right; white-space: nowrap; }
.row > .left { text-align: left; }
.columns { border-color: #000; font-size: 10px; font-weight: 700; }
.mark { font-size: 14px; }
.side { font-size: 9px; font-weight: 400; }
.cue { height: 17px; padding: 4px 5px 0; font-size: 11px; font-style: italic; }
.checkbox { width: 13px; height: 13px; margin-left: auto; border: 1px solid; }
.running-title, .footer { display: flex; justify-content: space-between; gap: 16px; overflow-wrap: anywhere; }
.running-title { border-bottom: 1px solid; }
.footer { padding-top: 5px; border-top: 1px solid; font-size: 9px; }
.fixed { flex: none; }
`;

export function buildStylesheet(
  { widthPt, heightPt, marginPt }: Paper,
  hasCssMargins: boolean,
): Markup {
  const pageRule = `@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }`;
  return { source: hasCssMargins ? pageRule + RULES : RULES };
}
