import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildProject } from "../../builders/project";
import { listProjectNames } from "../../support/projectList";
import { renderApp } from "../../support/renderApp";
import { silenceConsole } from "../../support/silenceConsole";
import {
  enterNumber,
  enterText,
  pressButton,
  pressDialogButton,
  pressElement,
} from "../../support/userActions";

const DISCARD_TITLE = "Discard what you entered?";

async function openNamedForm(): Promise<void> {
  await pressButton("New project");
  await enterText("Name", "Gate");
}

test("Save stores all seven fields", async () => {
  const device = await renderApp();
  await openNamedForm();
  await enterText("Material", " Steel ");
  await enterText("Notes", "Weld on site");
  await enterNumber("Outer diameter", "42.4");
  await enterNumber("Wall thickness", "2");
  await enterNumber("Start allowance", "5");
  await enterNumber("End allowance", "8");
  await pressButton("Done");

  await pressButton("Save");

  expect(device.listStoredProjects()).toMatchObject([
    {
      name: "Gate",
      material: "Steel",
      notes: "Weld on site",
      outerDiameterMm: 42.4,
      wallMm: 2,
      startAllowanceMm: 5,
      endAllowanceMm: 8,
    },
  ]);
});

test("Back from a new project's Editor shows it in the list", async () => {
  await renderApp();
  await openNamedForm();
  await pressButton("Save");

  await pressButton("Back");

  expect(listProjectNames()).toEqual(["Gate"]);
});

test("a double tap on Save creates one project", async () => {
  const device = await renderApp();
  await openNamedForm();
  const saveButton = screen.getByRole("button", { name: "Save" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(device.listStoredProjects()).toHaveLength(1);
});

test("a missing name shows an error and creates nothing", async () => {
  const device = await renderApp();
  await pressButton("New project");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
  expect(device.listStoredProjects()).toEqual([]);
});

test.each([
  ["Outer diameter", "5001", /up to 5000 mm/],
  ["Wall thickness", "21", /up to 20\.0 mm, half the outer diameter/],
  ["Start allowance", "10001", /from 0 to 10000 mm/],
])("%s %s names its limit and creates nothing", async (label, text, expectedError) => {
  const device = await renderApp();
  await openNamedForm();
  await enterText("Outer diameter", "40");
  await enterText(label, text);
  await pressButton("Close sheet");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
  expect(device.listStoredProjects()).toEqual([]);
});

test("the outer diameter field explains rectangular profiles", async () => {
  await renderApp();
  await pressButton("New project");

  await pressElement(screen.getByLabelText("Outer diameter"));

  expect(screen.getByText(/depth in the bend plane/)).toBeOnTheScreen();
});

test("the material tags in use are suggested", async () => {
  await renderApp({ projects: [buildProject({ material: "Stainless 304" })] });
  await pressButton("New project");

  await pressButton("Stainless 304");

  expect(screen.getByLabelText("Material")).toHaveDisplayValue("Stainless 304");
});

test("an untouched form closes without a question", async () => {
  await renderApp();
  await pressButton("New project");

  await pressButton("Close");

  expect(screen.getByText("No projects yet")).toBeOnTheScreen();
});

test("Keep editing keeps the typed text", async () => {
  await renderApp();
  await openNamedForm();
  await pressButton("Close");

  await pressDialogButton(DISCARD_TITLE, "Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gate");
});

test("Discard closes the form and creates nothing", async () => {
  await renderApp();
  await openNamedForm();
  await pressButton("Close");

  await pressDialogButton(DISCARD_TITLE, "Discard");

  expect(screen.getByText("No projects yet")).toBeOnTheScreen();
});

test("a failed Save is reported and can be repeated", async () => {
  silenceConsole("warn");
  const device = await renderApp();
  await openNamedForm();

  device.failWrites(true);
  await pressButton("Save");
  expect(screen.getByText("Project not saved")).toBeOnTheScreen();

  device.failWrites(false);
  await pressButton("Save");
  expect(device.listStoredProjects()).toMatchObject([{ name: "Gate" }]);
});
