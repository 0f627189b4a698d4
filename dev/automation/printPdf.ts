import type { Page } from "@playwright/test";

import { openPreview, tapControls } from "./preview";
import type { Project } from "../../src/utils/project/schema";
import type { Settings } from "../../src/utils/settings/schema";

/** Exports `project` through the Export sheet, and has Chromium print the app's HTML to `path`. */
export async function printProjectPdf(
  page: Page,
  project: Project,
  settings: Partial<Settings>,
  path: string,
): Promise<void> {
  await openPreview(page, { projects: [project], settings }, `/projects/${project.id}`);
  await tapControls(page, "Export", "Save");
  const html = await page.locator("iframe").getAttribute("srcdoc");
  const printPage = await page.context().newPage();
  await printPage.setContent(html ?? "");
  await printPage.pdf({ path, preferCSSPageSize: true });
}
