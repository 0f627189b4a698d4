import type { Page } from "@playwright/test";

import { serializeBackupFile } from "../../src/utils/serialization/fileFormats";
import { DEFAULT_SETTINGS } from "../../src/utils/settings/schema";
import { installDatabaseFile, pickImportFile } from "../automation/preview";
import { SAMPLE_PROJECTS, SHOP_BENDER } from "../sampleLibrary";
import { COIL, EMPTY_PROJECT, LARGEST_PROJECT, TOO_SHORT_PROJECT } from "./extremeProjects";
import { SIXTEENTHS, type Scene } from "./scene";

const LIST = { projects: SAMPLE_PROJECTS, benders: [SHOP_BENDER], path: "/" };
const SETTINGS = { ...LIST, settings: SIXTEENTHS, path: "/settings" };
const CARD_MENU = "Actions for Stair handrail";

function pickBackup(page: Page): Promise<void> {
  return pickImportFile(
    page,
    serializeBackupFile({
      ...LIST,
      settings: DEFAULT_SETTINGS,
      exportedAt: new Date().toISOString(),
    }),
  );
}

async function corruptDatabase(page: Page): Promise<void> {
  await installDatabaseFile(page, new Uint8Array(4096).fill(1));
  await page.goto("/");
}

async function breakRendering(page: Page): Promise<void> {
  await page.addInitScript("Date.prototype.toDateString = null");
  await page.reload();
}

export const LIBRARY_SCENES: Record<string, Scene> = {
  projects: LIST,
  "projects-empty": { path: "/" },
  "projects-extremes": {
    projects: [LARGEST_PROJECT, TOO_SHORT_PROJECT, COIL, EMPTY_PROJECT],
    settings: { lastSort: "oldest" },
    path: "/",
    sql: "UPDATE projects SET json = '{' WHERE id = 'empty'",
  },
  "projects-no-matches": {
    ...LIST,
    settings: { lastFilters: { material: "Aluminum", hasBends: true, modifiedWithinDays: 7 } },
  },
  "projects-sort": { ...LIST, steps: [/^Sort by/] },
  "projects-menu": { ...LIST, steps: [CARD_MENU] },
  "projects-rename": { ...LIST, steps: [CARD_MENU, "Rename"] },
  "projects-delete": { ...LIST, steps: [CARD_MENU, "Delete"] },
  "projects-duplicated": { ...LIST, steps: [CARD_MENU, "Duplicate"] },
  settings: SETTINGS,
  "settings-about": { ...SETTINGS, steps: [/^About/] },
  "settings-backup": { ...SETTINGS, steps: [/^Backup all/] },
  "settings-import": { ...SETTINGS, steps: [pickBackup] },
  // A listener keeps the file chooser open.
  "settings-import-busy": {
    ...SETTINGS,
    steps: [async (page) => page.on("filechooser", () => {}), /^Import,/],
  },
  "settings-import-error": { ...SETTINGS, steps: [(page) => pickImportFile(page, "Cut list")] },
  "settings-import-replace": { ...SETTINGS, steps: [pickBackup, /^Replace all/] },
  "failure-database": { path: "/", steps: [corruptDatabase] },
  "failure-rendering": { ...LIST, steps: [breakRendering] },
  "failure-missing-project": { path: "/projects/missing" },
  "failure-missing-route": { path: "/missing" },
};
