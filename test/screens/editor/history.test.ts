import { screen } from "expo-router/testing-library";

import { buildElbowProject, buildProject } from "../../builders/project";
import { renderEditor } from "../../support/renderApp";
import { getSegmentRow, openSegment } from "../../support/segmentList";
import { pressButton, pressKeys } from "../../support/userActions";

async function setFirstLength(text: string): Promise<void> {
  await openSegment(1);
  await pressKeys(text);
  await pressButton("Done");
}

test("adding a segment and its first commit are one undo step", async () => {
  await renderEditor(buildProject());
  await pressButton("Add straight");
  await pressKeys("250");
  await pressButton("Done");

  await pressButton("Undo");

  expect(screen.getByText("Add a straight or bend to start")).toBeOnTheScreen();
});

test("a new edit clears the redo list", async () => {
  await renderEditor(buildElbowProject());
  await setFirstLength("25");
  await pressButton("Undo");

  await setFirstLength("30");

  expect(screen.getByLabelText("Redo")).toBeDisabled();
});

test("retyping the same value records no undo step and keeps the redo list", async () => {
  await renderEditor(buildElbowProject());
  await setFirstLength("25");
  await pressButton("Undo");

  await setFirstLength("200");

  expect(screen.getByLabelText("Undo")).toBeDisabled();
  expect(screen.getByLabelText("Redo")).toBeEnabled();
});

test("Undo selects the segment that it changed", async () => {
  await renderEditor(buildElbowProject());
  await setFirstLength("25");
  await openSegment(3);
  await pressButton("Done");

  await pressButton("Undo");

  expect(getSegmentRow(1)).toBeSelected();
});

test("Undo during a draft restores the text of the field", async () => {
  await renderEditor(buildElbowProject());
  await openSegment(1);
  await pressKeys("25");

  await pressButton("Undo");

  expect(screen.getByLabelText("Length")).toHaveDisplayValue("200");
});

test.each([
  ["Marks", "Back"],
  ["Export", "Close sheet"],
  ["Project details", "Close"],
])("the history survives a visit to %s", async (screenName, exitButtonName) => {
  await renderEditor(buildElbowProject());
  await setFirstLength("25");
  await pressButton(screenName);
  await pressButton(exitButtonName);

  await pressButton("Undo");

  expect(screen.getByText("757.1 mm")).toBeOnTheScreen();
});

test("the history ends when the project closes", async () => {
  await renderEditor(buildElbowProject());
  await setFirstLength("25");

  await pressButton("Back");
  await pressButton("Frame A");

  expect(screen.getByLabelText("Undo")).toBeDisabled();
});
