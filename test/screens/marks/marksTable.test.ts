import { screen } from "expo-router/testing-library";

import { buildElbowProject, buildProject } from "../../builders/project";
import { layOutCanvases } from "../../support/canvas";
import { renderMarks } from "../../support/renderApp";
import { buildZigzagProject } from "../../support/sampleProjects";
import { advanceTime, chooseOption, pressButton } from "../../support/userActions";

function listMarkLabels(): string[] {
  return screen.getAllByLabelText(/^B\d+,/).map((row) => row.props.accessibilityLabel);
}

test("the footer gives the trim marks, the blank length and the disclaimer", async () => {
  await renderMarks(buildElbowProject());

  expect(screen.getByText("50.0 and 707.1")).toBeOnTheScreen();
  expect(screen.getByText("757.1 mm")).toBeOnTheScreen();
  expect(screen.getByText(/^Results use the pipe centerline only/)).toBeOnTheScreen();
});

test("a part without allowances has no trim marks", async () => {
  await renderMarks(buildZigzagProject());

  expect(screen.queryByText("Trim marks")).not.toBeOnTheScreen();
});

test("a project without bends says so and offers no step view", async () => {
  await renderMarks(buildProject());

  expect(screen.getByText("No bends")).toBeOnTheScreen();
  expect(screen.queryByText("Bend step by step")).not.toBeOnTheScreen();
});

test("a tap on a row highlights its bend on the tape strip", async () => {
  await renderMarks(buildZigzagProject());
  await layOutCanvases();

  await pressButton(/^B2,/);

  expect(screen.getByLabelText(/^B2,/)).toBeSelected();
  expect(screen.getByRole("img")).toHaveAccessibleName(/^Tape strip.*B2 highlighted/);
});

test("marks from the end are listed in bending order", async () => {
  await renderMarks(buildZigzagProject());

  await chooseOption("End of blank");

  expect(listMarkLabels()).toEqual([
    "B2, Right 90°, Start 400.0, Center 478.5, End 557.1",
    "B1, Left 90°, Start 857.1, Center 935.6, End 1014.2",
  ]);
});

test("marks from the middle give a distance and a side", async () => {
  await renderMarks(buildZigzagProject());

  await chooseOption("Middle");

  expect(screen.getByText(/^Mark the middle first, 607\.1 mm/)).toBeOnTheScreen();
  expect(listMarkLabels()).toEqual([
    "B2, Right 90°, Start 50.0 toward end, Center 128.5 toward end, End 207.1 toward end",
    "B1, Left 90°, Start 250.0 toward start, Center 328.5 toward start, End 407.1 toward start",
  ]);
});

test("trim marks are measured from the chosen origin", async () => {
  await renderMarks(buildElbowProject({ startAllowanceMm: 10, endAllowanceMm: 30 }));

  await chooseOption("End of blank");

  expect(screen.getByText("30.0 and 687.1")).toBeOnTheScreen();
});

test("the chosen origin is saved with the project", async () => {
  const device = await renderMarks(buildElbowProject());

  await chooseOption("End of blank");
  await advanceTime(500);

  expect(device.listStoredProjects()).toMatchObject([{ markOrigin: "end" }]);
});
