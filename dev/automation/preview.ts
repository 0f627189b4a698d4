// Drives the browser preview, for browser tests, screenshots and benchmarks.

import type { Page } from "@playwright/test";
import initSqlJs from "sql.js";

import { createDatabase } from "../../src/api/database/database";
import type { Bender } from "../../src/utils/bender/schema";
import type { Project } from "../../src/utils/project/schema";
import type { Settings } from "../../src/utils/settings/schema";
import { DATABASE_LOCATION } from "../browser/databaseFile";
import { adaptSqlJsDatabase } from "../sqlJsDatabase";
import { getKeyLabel } from "./keyLabels";
import { DOUBLE_TAP_INTERVAL_MS } from "../../src/components/ui/ignoreDoubleTap";

export interface Library {
  projects?: readonly Project[];
  benders?: readonly Bender[];
  settings?: Partial<Settings>;
  /** Runs last, to damage a row or to make writes fail. */
  sql?: string;
}

export async function buildDatabaseFile({
  projects = [],
  benders = [],
  settings = {},
  sql = "",
}: Library): Promise<Uint8Array> {
  const connection = new (await initSqlJs()).Database();
  const database = createDatabase(adaptSqlJsDatabase(connection));
  database.runTransaction(() => {
    database.projects.replaceAll(projects);
    database.benders.replaceAll(benders);
    database.settings.put(settings);
  });
  connection.exec(sql);
  return connection.export();
}

/** Makes `bytes` the database that the preview opens next. */
export async function installDatabaseFile(page: Page, bytes: Uint8Array): Promise<void> {
  await page.route(
    `**${DATABASE_LOCATION.path}`,
    (route) => route.fulfill({ body: Buffer.from(bytes) }),
    { times: 1 },
  );
  // Any document of the origin that does not start the app.
  await page.goto("/metadata.json");
  await page.evaluate(
    async ({ cacheName, path }) => (await caches.open(cacheName)).add(path),
    DATABASE_LOCATION,
  );
}

export async function openPreview(page: Page, library: Library, path = "/"): Promise<void> {
  await installDatabaseFile(page, await buildDatabaseFile(library));
  await page.goto(path);
}

/** Taps the topmost control of each name, in order, too slowly to make a double tap. */
export async function tapControls(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const options = { name, exact: true };
    await page
      .getByRole("button", options)
      .or(page.getByRole("radio", options))
      .or(page.getByRole("tab", options))
      .last()
      .tap();
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }
}

/** Types `text` on the app's keypad. */
export async function typeOnKeypad(page: Page, text: string): Promise<void> {
  await tapControls(page, ...Array.from(text, getKeyLabel));
}

/** Replaces the text of each field, keyed by its label. */
export async function fillFields(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(texts)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

/** Taps Import on Settings and picks a file that holds `content`. */
export async function pickImportFile(page: Page, content: string | Buffer): Promise<void> {
  const chooserPromise = page.waitForEvent("filechooser");
  await tapControls(page, /^Import,/);
  await (
    await chooserPromise
  ).setFiles({ name: "import.json", mimeType: "application/json", buffer: Buffer.from(content) });
}

/** A phone's writes are synchronous, but the preview copies its database to storage afterwards. */
export async function waitForDatabaseWrites(page: Page): Promise<void> {
  await page.evaluate(
    ({ cacheName }) => navigator.locks.request(cacheName, () => null),
    DATABASE_LOCATION,
  );
}
