import { expect, test } from "@playwright/test";

import { fillFields, tapControls } from "../../dev/automation/preview";

/** From the first launch through a new part to its marks and its step view. */
async function layOutPart(page) {
  await page.goto("/");
  await tapControls(page, "New project");
  await fillFields(page, { Name: "Frame A" });
  await tapControls(
    page,
    "Save",
    "Add straight",
    "2",
    "00",
    "Add bend",
    "Add straight",
    "3",
    "00",
    "Done",
    "Marks",
    "Bend step by step",
  );
  await expect(page.getByText("657.1 mm").last()).toBeVisible();
}

test("laying out a part makes no outside request", async ({ page, baseURL }) => {
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));

  await layOutPart(page);

  expect([...origins]).toEqual([baseURL]);
});

test("laying out a part logs no error", async ({ page }) => {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));

  await layOutPart(page);

  expect(errors).toEqual([]);
});
