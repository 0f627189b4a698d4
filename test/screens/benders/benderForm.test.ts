import { screen } from "expo-router/testing-library";

import { buildBender, buildElbowProject } from "../../builders/project";
import { layOutCanvases } from "../../support/canvas";
import { createDevice, launchApp, renderApp } from "../../support/renderApp";
import { silenceConsole } from "../../support/silenceConsole";
import {
  chooseOption,
  enterNumber,
  enterText,
  openTab,
  pressButton,
  pressDialogButton,
} from "../../support/userActions";

async function openBenders(): Promise<void> {
  await openTab("Settings");
  await pressButton("Benders");
}

async function enterNewBender(): Promise<void> {
  await openBenders();
  await pressButton("Enter values");
  await enterText("Name", "Model 3");
  await enterText("Tube outer diameter", "40");
  await enterText("Die centerline radius", "120");
  await pressButton("Done");
}

test("the list starts empty", async () => {
  await renderApp();

  await openBenders();
  await layOutCanvases();

  expect(screen.getByText("No benders yet")).toBeOnTheScreen();
});

test("an added bender appears in the list", async () => {
  await renderApp();
  await enterNewBender();

  await pressButton("Save bender");

  expect(screen.getByLabelText("Model 3, Ø 40.0 mm · Radius 120.0 mm")).toBeOnTheScreen();
});

test("a bender without its die is refused", async () => {
  const device = await renderApp();
  await openBenders();
  await pressButton("Enter values");
  await enterText("Name", "Model 3");

  await pressButton("Save bender");

  expect(screen.getByText("Enter a radius.")).toBeOnTheScreen();
  expect(device.listStoredBenders()).toEqual([]);
});

test("a failed save is reported and keeps the form", async () => {
  silenceConsole("warn");
  const device = await renderApp();
  await enterNewBender();
  device.failWrites(true);

  await pressButton("Save bender");

  expect(screen.getByText("Bender not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Die centerline radius")).toHaveDisplayValue("120");
});

test("leaving a changed form asks first", async () => {
  await renderApp();
  await enterNewBender();

  await pressButton("Back");

  expect(screen.getByText("Discard what you entered?")).toBeOnTheScreen();
});

test.each([
  ["After the mark", 25],
  ["Before the mark", -25],
])("a bend that starts “%s” stores the offset %i", async (choice, expectedOffsetMm) => {
  const bender = buildBender();
  const device = await renderApp({ benders: [bender] });
  await openBenders();
  await pressButton("Shop bender");

  await chooseOption(choice);
  await enterNumber("Mark offset", "25");
  await pressButton("Done");
  await pressButton("Save bender");

  expect(device.listStoredBenders()).toEqual([{ ...bender, markOffsetMm: expectedOffsetMm }]);
});

test("deleting a bender changes no project", async () => {
  const bender = buildBender({ markOffsetMm: 20 });
  const project = buildElbowProject({ bender });
  const device = await renderApp({ projects: [project], benders: [bender] });
  await openBenders();
  await pressButton("Shop bender");

  await pressButton("Delete bender");
  await pressDialogButton("Delete “Shop bender”?", "Delete");

  expect(screen.getByText("No benders yet")).toBeOnTheScreen();
  expect(device.listStoredProjects()).toEqual([project]);
});

test("a damaged bender is listed and can be deleted", async () => {
  const bender = buildBender();
  const device = await createDevice({ benders: [bender] });
  device.damageRow("benders", bender.id);
  await launchApp(device);
  await openBenders();

  await pressButton(/^Shop bender, Damaged/);
  await pressButton("Delete");

  expect(screen.getByText("No benders yet")).toBeOnTheScreen();
});
