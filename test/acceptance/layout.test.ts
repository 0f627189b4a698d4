import { screen } from "expo-router/testing-library";

import { buildElbowProject } from "../builders/project";
import { getDrawnArc, layOutCanvases, tapDrawnArc } from "../support/canvas";
import { forceRestartApp, renderApp, renderEditor } from "../support/renderApp";
import { getSegmentRow, listSegmentLabels, openSegment } from "../support/segmentList";
import {
  advanceTime,
  chooseOption,
  enterNumber,
  enterText,
  openTab,
  pressButton,
  pressKeys,
} from "../support/userActions";

const { fetch, XMLHttpRequest, WebSocket } = globalThis;

afterEach(() => {
  Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket });
});

test("the first launch shows an empty list and makes no network request", async () => {
  const openConnection = jest.fn();
  Object.assign(globalThis, {
    fetch: openConnection,
    XMLHttpRequest: openConnection,
    WebSocket: openConnection,
  });

  await renderApp();
  await advanceTime(10_000);

  expect(screen.getByText("No projects yet")).toBeOnTheScreen();
  expect(openConnection).not.toHaveBeenCalled();
});

test("the arc, developed and blank lengths follow the entered segments", async () => {
  await renderApp();
  await pressButton("New project");
  await enterText("Name", "Frame A");
  await enterNumber("Start allowance", "50");
  await enterNumber("End allowance", "50");
  await pressButton("Done");
  await pressButton("Save");

  await pressButton("Add straight");
  await pressKeys("200");
  await pressButton("Add bend");
  await enterNumber("Centerline radius", "100");
  await enterNumber("Angle from straight", "90");
  await chooseOption("Left");
  await pressButton("Add straight");
  await pressKeys("300");
  await pressButton("Done");

  expect(getSegmentRow(2)).toHaveAccessibleName(/arc 157\.1 mm$/);
  expect(screen.getByText("657.1")).toBeOnTheScreen();
  expect(screen.getByText("757.1 mm")).toBeOnTheScreen();
});

test("Marks gives the start, center and end of the bend", async () => {
  await renderEditor(buildElbowProject());

  await pressButton("Marks");

  expect(
    screen.getByLabelText("B1, Left 90°, Start 250.0, Center 328.5, End 407.1"),
  ).toHaveTextContent(/250\.0\s*328\.5\s*407\.1$/);
});

test("switching to inches and back causes no drift", async () => {
  const project = buildElbowProject();
  const device = await renderApp({ projects: [project] });

  await openTab("Settings");
  await chooseOption("Inches");
  await openTab("Projects");
  // The exact 757.0796 mm is converted and rounded once. Converting the rounded 757.1 gives 29.807.
  expect(screen.getByText("29.806 in")).toBeOnTheScreen();

  await openTab("Settings");
  await chooseOption("Millimeters");
  await openTab("Projects");
  expect(screen.getByText("757.1 mm")).toBeOnTheScreen();
  expect(device.listStoredProjects()).toEqual([project]);
});

test("Undo restores a deleted segment and Redo deletes it again", async () => {
  await renderEditor(buildElbowProject());
  await openSegment(2);
  await pressButton("Delete segment");

  await pressButton("Undo");
  expect(listSegmentLabels()).toEqual([
    "Straight, length 200.0 mm",
    "Bend 1 · 90°, Left, Radius 100.0 mm, arc 157.1 mm",
    "Straight, length 300.0 mm",
  ]);

  await pressButton("Redo");
  expect(listSegmentLabels()).toEqual(["Straight, length 200.0 mm", "Straight, length 300.0 mm"]);
});

test("the angles 0 and 200 show an inline error and leave the totals unchanged", async () => {
  await renderEditor(buildElbowProject());
  await openSegment(2);

  for (const angle of ["0", "200"]) {
    await enterNumber("Angle from straight", angle);

    expect(screen.getByLabelText("Angle from straight")).toHaveDisplayValue(angle);
    expect(screen.getByRole("alert")).toHaveTextContent("Enter an angle above 0° and up to 180°.");
    expect(screen.getByText("657.1")).toBeOnTheScreen();
    expect(screen.getByText("757.1 mm")).toBeOnTheScreen();
  }
});

test("a tap on the counterclockwise arc highlights its row", async () => {
  await renderEditor(buildElbowProject());
  await layOutCanvases();

  await tapDrawnArc();

  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName(/^Segment 2, Bend 1/);
  const { start, end, isCounterclockwise } = getDrawnArc();
  expect(isCounterclockwise).toBe(true);
  // Screen coordinates are y-down, so the arc ends above and to the right of its start.
  expect(end.y).toBeLessThan(start.y);
  expect(end.x).toBeGreaterThan(start.x);
});

test("an edit survives a force-close one second later", async () => {
  const device = await renderEditor(buildElbowProject());
  await openSegment(1);
  await pressKeys("250");
  await pressButton("Done");

  await advanceTime(1000);
  await forceRestartApp(device);
  await pressButton("Frame A");

  expect(listSegmentLabels()[0]).toBe("Straight, length 250.0 mm");
});
