import { screen } from "expo-router/testing-library";

import { buildElbowProject, buildProject, buildStraight } from "../../builders/project";
import { renderEditor, type TestDevice } from "../../support/renderApp";
import { openSegment } from "../../support/segmentList";
import { silenceConsole } from "../../support/silenceConsole";
import { sendAppToBackground } from "../../support/systemEvents";
import { advanceTime, pressButton, pressKeys } from "../../support/userActions";

/** Opens a single straight of 200 mm and types 7 over its length, without committing. */
async function renderEditorWithDraft(): Promise<TestDevice> {
  const device = await renderEditor(buildProject({ segments: [buildStraight(200)] }));
  await openSegment(1);
  await pressKeys("7");
  return device;
}

function getStoredSegment(device: TestDevice): object | undefined {
  return device.listStoredProjects()[0]?.segments[0];
}

test("a previewed value is stored 500 ms after the last key", async () => {
  const device = await renderEditorWithDraft();

  await advanceTime(450);
  expect(getStoredSegment(device)).toMatchObject({ lengthMm: 200 });

  await advanceTime(50);
  expect(getStoredSegment(device)).toMatchObject({ lengthMm: 7 });
});

test("the indicator goes from Saving to Saved", async () => {
  await renderEditorWithDraft();
  expect(screen.getByText("Saving")).toBeOnTheScreen();

  await advanceTime(500);

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("continuous typing is stored within 2 s of the first key", async () => {
  const device = await renderEditorWithDraft();

  for (const digit of "1234") {
    await advanceTime(400);
    await pressKeys(digit);
  }
  await advanceTime(400);

  expect(getStoredSegment(device)).toMatchObject({ lengthMm: 71234 });
});

test("going to the background saves at once", async () => {
  const device = await renderEditorWithDraft();

  sendAppToBackground(device);

  expect(getStoredSegment(device)).toMatchObject({ lengthMm: 7 });
});

test("leaving the Editor saves at once and updates the card", async () => {
  const device = await renderEditorWithDraft();

  await pressButton("Back");

  expect(getStoredSegment(device)).toMatchObject({ lengthMm: 7 });
  expect(screen.getByLabelText(/^Frame A .* blank 7\.0 mm/)).toBeOnTheScreen();
});

test("opening a project does not change its modification time", async () => {
  const project = buildElbowProject();
  const device = await renderEditor(project);

  await advanceTime(3000);
  await pressButton("Back");

  expect(device.listStoredProjects()[0]?.updatedAt).toBe(project.updatedAt);
});

test("a project that was deleted while open is not written back", async () => {
  silenceConsole("warn");
  const device = await renderEditorWithDraft();

  device.database.projects.replaceAll([]);
  await advanceTime(3000);

  expect(device.listStoredProjects()).toEqual([]);
});
