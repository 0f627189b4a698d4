import { screen } from "expo-router/testing-library";

import { buildElbowProject, buildProject, buildStraight } from "../../builders/project";
import { renderEditor } from "../../support/renderApp";
import { enterNumber, enterText, pressButton } from "../../support/userActions";

test("saved details reach the Editor as one undo step", async () => {
  await renderEditor(buildElbowProject());
  await pressButton("Project details");
  await enterText("Name", "Gate");
  await enterNumber("Start allowance", "80");
  await pressButton("Done");

  await pressButton("Save");
  expect(screen.getByText("Gate")).toBeOnTheScreen();
  expect(screen.getByText("787.1 mm")).toBeOnTheScreen();

  await pressButton("Undo");
  expect(screen.getByText("Frame A")).toBeOnTheScreen();
  expect(screen.getByText("757.1 mm")).toBeOnTheScreen();
});

test("saving untouched details in inches changes nothing", async () => {
  const project = buildElbowProject({ outerDiameterMm: 42.4, wallMm: 2 });
  const device = await renderEditor(project, { settings: { units: "in" } });

  await pressButton("Project details");
  await pressButton("Save");
  await pressButton("Back");

  expect(device.listStoredProjects()).toEqual([project]);
});

test("the outer diameter cannot be cleared while a straight is measured to the outside", async () => {
  await renderEditor(
    buildProject({ outerDiameterMm: 40, segments: [buildStraight(200, "outside")] }),
  );
  await pressButton("Project details");
  await enterText("Outer diameter", "");
  await pressButton("Done");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Enter an outer diameter/);
});

test("discarding changed details returns to the unchanged project", async () => {
  await renderEditor(buildElbowProject());
  await pressButton("Project details");
  await enterText("Name", "Gate");

  await pressButton("Close");
  await pressButton("Discard");

  expect(screen.getByRole("heading", { name: "Frame A" })).toBeOnTheScreen();
});
