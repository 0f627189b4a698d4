// Renders the app icon and the adaptive icon, which the splash screen also uses, into assets/.

import { chromium } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./automation/chromium";
import { getCanvasPalette, LIGHT_COLORS } from "../src/components/theme/colors";

const SIZE = 1024;
/** Keeps the artwork within the circle that every Android launcher mask shows. */
const ADAPTIVE_SCALE = 0.6;

const { background, grid, tube, tubeEdge, selection, label } = getCanvasPalette(LIGHT_COLORS);

const GRID = `<rect width="100%" height="100%" fill="${background}"/>
  <pattern id="grid" width="128" height="128" patternUnits="userSpaceOnUse">
    <path d="M64 0V128M0 64H128" stroke="${grid}" stroke-width="5"/>
  </pattern>
  <rect width="100%" height="100%" fill="url(#grid)"/>`;

const BEND = `<g fill="none">
  <path d="M176 700H400A300 300 0 0 0 700 400V176" stroke="${tubeEdge}" stroke-width="168"/>
  <path d="M176 700H400A300 300 0 0 0 700 400V176" stroke="${tube}" stroke-width="128"/>
  <path d="M400 700A300 300 0 0 0 700 400" stroke="${selection}" stroke-width="168"/>
  <path d="M400 566V834M517 517L707 707M566 400H834" stroke="${label}" stroke-width="24" stroke-linecap="round"/>
</g>`;

const ICONS = {
  "assets/icon.png": GRID + BEND,
  "assets/adaptive-icon.png": `<g transform-origin="center" transform="scale(${ADAPTIVE_SCALE})">${BEND}</g>`,
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [path, artwork] of Object.entries(ICONS)) {
    await page.setContent(
      `<svg style="position:fixed;inset:0" width="${SIZE}" height="${SIZE}">${artwork}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
