import { screen } from "expo-router/testing-library";

import { buildElbowProject } from "../../builders/project";
import { renderEditor } from "../../support/renderApp";
import { buildZigzagProject } from "../../support/sampleProjects";
import { getSegmentRow, listSegmentLabels } from "../../support/segmentList";
import { advanceTime, pressButton, pressKeys } from "../../support/userActions";

async function choosePartAction(action: string): Promise<void> {
  await pressButton("Whole-part actions");
  await pressButton(action);
}

async function setAllRadii(text: string): Promise<void> {
  await choosePartAction("Set radius of all bends");
  await pressKeys(text);
  await pressButton("Done");
}

test("Mirror swaps every left and right", async () => {
  await renderEditor(buildZigzagProject());

  await choosePartAction("Mirror");

  expect(getSegmentRow(2)).toHaveAccessibleName(/Right/);
  expect(getSegmentRow(4)).toHaveAccessibleName(/Left/);
});

test("Reverse swaps the order, the directions and the allowances", async () => {
  await renderEditor(buildElbowProject({ startAllowanceMm: 10, endAllowanceMm: 20 }));

  await choosePartAction("Reverse");

  expect(listSegmentLabels()).toEqual([
    "Straight, length 300.0 mm",
    "Bend 1 · 90°, Right, Radius 100.0 mm, arc 157.1 mm",
    "Straight, length 200.0 mm",
  ]);
  expect(screen.getByText("20.0 + 10.0")).toBeOnTheScreen();
});

test("Rotate view swaps the overall width and height", async () => {
  await renderEditor(buildElbowProject());

  await choosePartAction("Rotate view");

  expect(screen.getByLabelText(/^Schematic .* 400\.0 × 300\.0 mm/)).toBeOnTheScreen();
});

test("Set radius of all bends changes every bend", async () => {
  await renderEditor(buildZigzagProject());

  await setAllRadii("80");

  expect(screen.getAllByLabelText(/Radius 80\.0 mm/)).toHaveLength(2);
});

test("Set radius of all bends refuses 0", async () => {
  await renderEditor(buildZigzagProject());

  await setAllRadii("0");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Enter a radius above 0/);
});

test.each([
  ["Mirror", () => choosePartAction("Mirror")],
  ["Reverse", () => choosePartAction("Reverse")],
  ["Rotate view", () => choosePartAction("Rotate view")],
  ["Set radius of all bends", () => setAllRadii("80")],
])("%s is one undo step", async (_name, performAction) => {
  const project = buildZigzagProject({ startAllowanceMm: 10 });
  const device = await renderEditor(project);
  await performAction();
  await advanceTime(500);

  await pressButton("Undo");
  await advanceTime(500);

  expect(screen.getByLabelText("Redo")).toBeEnabled();
  expect(device.listStoredProjects()).toEqual([{ ...project, updatedAt: expect.any(String) }]);
});
