import { screen } from "expo-router/testing-library";

import { buildElbowProject, buildProject } from "../../builders/project";
import { chooseProjectAction, listProjectNames } from "../../support/projectList";
import { createDevice, launchApp, renderApp } from "../../support/renderApp";
import { silenceConsole } from "../../support/silenceConsole";
import {
  enterText,
  longPressButton,
  pressButton,
  pressDialogButton,
} from "../../support/userActions";

test("a card shows the name, material, segment count, blank length and date", async () => {
  await renderApp({
    projects: [buildElbowProject({ material: "Steel", updatedAt: "2020-03-15T12:00:00.000Z" })],
  });

  expect(screen.getByRole("button", { name: "Frame A" })).toHaveTextContent(
    /Frame A.*Steel · 3 segments.*757\.1 mm.*2020/,
  );
});

test("a long press offers Duplicate, Rename, Export and Delete", async () => {
  await renderApp({ projects: [buildProject()] });

  await longPressButton("Frame A");

  expect(
    screen.getAllByRole("button", { name: /^(Duplicate|Rename|Export|Delete)$/ }),
  ).toHaveLength(4);
});

test("the copy of an 80-character name shortens the base", async () => {
  const name = "x".repeat(80);
  await renderApp({ projects: [buildProject({ name })] });

  await chooseProjectAction(name, "Duplicate");

  expect(listProjectNames()).toContain(`${"x".repeat(73)} (copy)`);
});

test("Rename stores the trimmed name", async () => {
  await renderApp({ projects: [buildProject()] });
  await chooseProjectAction("Frame A", "Rename");

  await enterText("Name", " Gate ");
  await pressButton("Rename");

  expect(listProjectNames()).toEqual(["Gate"]);
});

test("Rename refuses a blank name", async () => {
  await renderApp({ projects: [buildProject()] });
  await chooseProjectAction("Frame A", "Rename");

  await enterText("Name", " ");
  await pressButton("Rename");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
});

test("a failed Rename is reported and keeps the typed name", async () => {
  silenceConsole("warn");
  const device = await renderApp({ projects: [buildProject()] });
  await chooseProjectAction("Frame A", "Rename");
  await enterText("Name", "Gate");
  device.failWrites(true);

  await pressButton("Rename");

  expect(screen.getByText("Project not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gate");
});

test.each([
  ["Delete", []],
  ["Cancel", ["Frame A"]],
])("answering the delete question with %s leaves %j", async (answer, expectedNames) => {
  await renderApp({ projects: [buildProject()] });
  await chooseProjectAction("Frame A", "Delete");

  await pressDialogButton("Delete “Frame A”?", answer);

  expect(listProjectNames()).toEqual(expectedNames);
});

test("a failed Delete is reported and keeps the card", async () => {
  silenceConsole("warn");
  const device = await renderApp({ projects: [buildProject()] });
  await chooseProjectAction("Frame A", "Delete");
  device.failWrites(true);

  await pressButton("Delete");

  expect(screen.getByText("Project not deleted")).toBeOnTheScreen();
  expect(listProjectNames()).toEqual(["Frame A"]);
});

describe("an unreadable project", () => {
  beforeEach(async () => {
    const damagedProject = buildProject({ name: "Gate" });
    const device = await createDevice({ projects: [damagedProject, buildProject()] });
    device.damageRow("projects", damagedProject.id);
    await launchApp(device);
  });

  test("is listed as damaged beside the others", () => {
    expect(screen.getByRole("button", { name: "Gate" })).toHaveTextContent(/Damaged/);
    expect(listProjectNames()).toContain("Frame A");
  });

  test("can only be deleted", async () => {
    await pressButton("Gate");

    expect(
      screen.getByRole("button", { name: /^(Duplicate|Rename|Export|Delete)$/ }),
    ).toHaveAccessibleName("Delete");
  });
});
