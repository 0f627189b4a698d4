import { screen } from "expo-router/testing-library";

import { buildElbowProject } from "../../builders/project";
import { listProjectNames } from "../../support/projectList";
import { renderApp, renderEditor, renderMarks } from "../../support/renderApp";
import { listSegmentLabels, openSegment } from "../../support/segmentList";
import { silenceConsole } from "../../support/silenceConsole";
import { pressSystemBack } from "../../support/systemEvents";
import {
  chooseOption,
  enterNumber,
  enterText,
  pressButton,
  pressKeys,
} from "../../support/userActions";

test("Back closes the Segment editor with its draft before it leaves the Editor", async () => {
  const device = await renderEditor(buildElbowProject());
  await openSegment(1);
  await pressKeys("7");

  await pressSystemBack(device);
  expect(listSegmentLabels()[0]).toBe("Straight, length 7.0 mm");

  await pressSystemBack(device);
  expect(listProjectNames()).toEqual(["Frame A"]);
});

test("Back closes a menu and stays on its screen", async () => {
  const device = await renderEditor(buildElbowProject());
  await pressButton("Whole-part actions");

  await pressSystemBack(device);

  expect(screen.queryByText("Mirror")).not.toBeOnTheScreen();
  expect(listSegmentLabels()).toHaveLength(3);
});

test("Back closes a form's keypad before it asks about discarding", async () => {
  const device = await renderApp();
  await pressButton("New project");
  await enterNumber("Outer diameter", "4");

  await pressSystemBack(device);
  expect(screen.queryByLabelText("Keypad")).not.toBeOnTheScreen();

  await pressSystemBack(device);
  expect(screen.getByText("Discard what you entered?")).toBeOnTheScreen();
});

test("Back goes from a template's size to the details before it asks about discarding", async () => {
  const device = await renderApp();
  await pressButton("New project");
  await enterText("Name", "Gate");
  await chooseOption("Hoop");
  await pressButton("Next: hoop size");

  await pressSystemBack(device);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gate");

  await pressSystemBack(device);
  expect(screen.getByText("Discard what you entered?")).toBeOnTheScreen();
});

test("Back closes the Export sheet, not the Segment editor under it", async () => {
  silenceConsole("warn");
  const device = await renderEditor(buildElbowProject());
  device.failWrites(true);
  await openSegment(1);
  await pressKeys("7");
  await pressButton("Back");
  await pressButton("Export project file");

  await pressSystemBack(device);

  expect(screen.getByLabelText("Length")).toHaveDisplayValue("7");
});

test("Back in the step view returns to the previous step", async () => {
  const device = await renderMarks(buildElbowProject());
  await pressButton("Bend step by step");
  await pressButton("Next: mark");

  await pressSystemBack(device);

  expect(screen.getByText("Step 1 of 4")).toBeOnTheScreen();
});
