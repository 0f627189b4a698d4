import { screen } from "expo-router/testing-library";

import { buildBender, buildElbowProject, buildProject } from "../../builders/project";
import { renderApp, renderEditor } from "../../support/renderApp";
import { getSegmentRow, listSegmentLabels } from "../../support/segmentList";
import { chooseOption, enterText, pressButton, pressElement } from "../../support/userActions";

const BENDER = buildBender({ radiusMm: 80, outerDiameterMm: 25 });

async function chooseBender(): Promise<void> {
  await pressButton("No bender");
  await chooseOption("Shop bender");
}

test("New project shows no bender field until a bender exists", async () => {
  await renderApp();

  await pressButton("New project");

  expect(screen.queryByText(/bender/i)).not.toBeOnTheScreen();
});

test("a new project copies the chosen bender and its outer diameter", async () => {
  const device = await renderApp({ benders: [BENDER] });
  await pressButton("New project");
  await enterText("Name", "Gate");

  await chooseBender();
  await pressButton("Save");

  expect(device.listStoredProjects()).toMatchObject([{ bender: BENDER, outerDiameterMm: 25 }]);
});

test("a new bend starts with the die's radius", async () => {
  await renderEditor(buildProject({ bender: BENDER }));

  await pressButton("Add bend");

  expect(screen.getByLabelText("Centerline radius")).toHaveDisplayValue("80");
});

test("Project details offers to set all bends to the die's radius", async () => {
  await renderEditor(buildElbowProject(), { benders: [BENDER] });
  await pressButton("Project details");
  await chooseBender();

  await pressElement(screen.getByRole("checkbox", { name: "Set all bends to 80.0 mm" }));
  await pressButton("Save");

  expect(listSegmentLabels()[1]).toBe("Bend 1 · 90°, Left, Radius 80.0 mm, arc 125.7 mm");
});

test("declining the radius offer keeps the radius and flags the bend", async () => {
  await renderEditor(buildElbowProject(), { benders: [BENDER] });
  await pressButton("Project details");
  await chooseBender();

  await pressButton("Save");

  expect(getSegmentRow(2)).toHaveAccessibleName(/Radius 100\.0 mm.*not the die’s 80\.0 mm/);
});
