import { screen } from "expo-router/testing-library";

import { readSavedFile } from "../../support/fileActions";
import { renderApp, renderEditor, renderMarks } from "../../support/renderApp";
import { buildTooShortProject } from "../../support/sampleProjects";
import { pressButton, pressKeys } from "../../support/userActions";

test("the card shows no blank length", async () => {
  await renderApp({ projects: [buildTooShortProject()] });

  expect(screen.getByText("Straight too short")).toBeOnTheScreen();
  expect(screen.queryByText(/\d mm/)).not.toBeOnTheScreen();
});

test("the Editor shows no totals", async () => {
  await renderEditor(buildTooShortProject());

  expect(screen.getByText("Straight too short")).toBeOnTheScreen();
  expect(screen.queryByText(/457\.1/)).not.toBeOnTheScreen();
});

test("Marks shows no marks", async () => {
  await renderMarks(buildTooShortProject());

  expect(screen.getByText("A straight is too short")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^B1,/)).not.toBeOnTheScreen();
});

test("Marks leads to the straight, and fixing it restores the blank length", async () => {
  await renderMarks(buildTooShortProject());

  await pressButton("Fix segment 1");
  await pressKeys("300");

  expect(screen.getByText("657.1 mm")).toBeOnTheScreen();
});

test("Export offers only the project file", async () => {
  const project = buildTooShortProject();
  const device = await renderEditor(project);

  await pressButton("Export");
  expect(screen.getByRole("radio", { name: "PDF fabrication map" })).toBeDisabled();

  await pressButton("Save");
  expect(JSON.parse(readSavedFile(device)).project).toEqual(project);
});
