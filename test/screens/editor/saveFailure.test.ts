import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { buildProject, buildStraight } from "../../builders/project";
import { createMemoryProjectStore } from "../../fakes/memoryProjectStore";
import { readSavedFile } from "../../support/fileActions";
import { renderEditor, type TestDevice } from "../../support/renderApp";
import { listSegmentLabels, openSegment } from "../../support/segmentList";
import { silenceConsole } from "../../support/silenceConsole";
import { advanceTime, pressButton, pressDialogButton, pressKeys } from "../../support/userActions";

const FAILURE_TEXT = "Not saved – retry";
const DIALOG_TITLE = "Your last edits are not saved";

/** Changes the only straight from 200 to 7 mm and lets the autosave run. */
async function editLength(): Promise<void> {
  await openSegment(1);
  await pressKeys("7");
  await pressButton("Done");
  await advanceTime(500);
}

let device: TestDevice;

describe("after one failed write", () => {
  beforeEach(async () => {
    silenceConsole("warn");
    const projectStore = createMemoryProjectStore();
    device = await renderEditor(buildProject({ segments: [buildStraight(200)] }), { projectStore });
    projectStore.failNextWrite();
    await editLength();
  });

  test("the failure is shown and the edit stays in memory", () => {
    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText("Saved")).not.toBeOnTheScreen();
    expect(listSegmentLabels()).toEqual(["Straight, length 7.0 mm"]);
  });

  test("the failure is announced", () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(FAILURE_TEXT);
  });

  test("Marks shows the failure too", async () => {
    await pressButton("Marks");

    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  });

  test("a tap on the failure retries the write", async () => {
    await pressButton(FAILURE_TEXT);

    expect(screen.getByText("Saved")).toBeOnTheScreen();
    expect(device.listStoredProjects()[0]?.segments).toMatchObject([{ lengthMm: 7 }]);
  });

  test("the next edit retries the write", async () => {
    await pressButton("Add straight");
    await advanceTime(500);

    expect(device.listStoredProjects()[0]?.segments).toMatchObject([
      { lengthMm: 7 },
      { lengthMm: 100 },
    ]);
  });
});

describe("leaving the Editor while writes fail", () => {
  beforeEach(async () => {
    silenceConsole("warn");
    device = await renderEditor(buildProject({ segments: [buildStraight(200)] }));
    device.failWrites(true);
    await editLength();
    await pressButton("Back");
  });

  test("Retry saves and leaves once writes work again", async () => {
    device.failWrites(false);

    await pressDialogButton(DIALOG_TITLE, "Retry");

    expect(screen.getByLabelText(/^Frame A .* blank 7\.0 mm/)).toBeOnTheScreen();
  });

  test("a failed Retry says so and asks again", async () => {
    await pressDialogButton(DIALOG_TITLE, "Retry");

    expect(screen.getByText("Still not saved")).toBeOnTheScreen();
    expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
  });

  test("Export project file writes the unsaved edit", async () => {
    await pressDialogButton(DIALOG_TITLE, "Export project file");
    await pressButton("Save");

    expect(JSON.parse(readSavedFile(device)).project.segments).toMatchObject([{ lengthMm: 7 }]);
  });

  test("Discard leaves without the edit, even when writes work again", async () => {
    device.failWrites(false);

    await pressDialogButton(DIALOG_TITLE, "Discard");

    expect(screen.getByLabelText(/^Frame A .* blank 200\.0 mm/)).toBeOnTheScreen();
  });

  test("Cancel stays in the Editor with the edit", async () => {
    await pressDialogButton(DIALOG_TITLE, "Cancel");

    expect(listSegmentLabels()).toEqual(["Straight, length 7.0 mm"]);
  });
});
