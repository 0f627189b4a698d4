import { expect, test } from "@playwright/test";

import {
  openPreview,
  tapControls,
  typeOnKeypad,
  waitForDatabaseWrites,
} from "../../dev/automation/preview";
import { buildElbowProject } from "../builders/project";

async function openFirstStraight(page) {
  const project = buildElbowProject();
  await openPreview(page, { projects: [project] }, `/projects/${project.id}`);
  await tapControls(page, /^Segment 1,/);
}

test("a typed value survives a reload", async ({ page }) => {
  await openFirstStraight(page);
  await typeOnKeypad(page, "250");
  await page.getByText("Saved", { exact: true }).waitFor();
  await waitForDatabaseWrites(page);

  await page.reload();

  await expect(
    page.getByRole("button", { name: "Segment 1, Straight, length 250.0 mm" }),
  ).toBeVisible();
});

test("a hardware keyboard replaces the selected value", async ({ page }) => {
  await openFirstStraight(page);
  await expect(page.getByRole("textbox", { name: "Length" })).toBeFocused();

  await page.keyboard.type("25 cm\n");

  await expect(
    page.getByRole("button", { name: "Segment 1, Straight, length 250.0 mm" }),
  ).toBeVisible();
});

test("the Segment editor leaves the part and the blank length visible on a small phone", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openFirstStraight(page);

  await expect(page.getByRole("button", { name: "Done" })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("757.1 mm").last()).toBeInViewport({ ratio: 1 });
  expect(
    (await page.getByRole("img", { name: /^Schematic/ }).boundingBox()).height,
  ).toBeGreaterThan(120);
});

test("the schematic is beside the list in landscape", async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openFirstStraight(page);
  await tapControls(page, "Done");

  const schematic = await page.getByRole("img", { name: /^Schematic/ }).boundingBox();
  const row = await page.getByRole("button", { name: /^Segment 1,/ }).boundingBox();
  expect(row.x).toBeGreaterThanOrEqual(schematic.x + schematic.width);
});
