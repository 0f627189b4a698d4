import { screen } from "expo-router/testing-library";

import { buildBender } from "../../builders/project";
import { layOutCanvases } from "../../support/canvas";
import { renderApp } from "../../support/renderApp";
import {
  chooseOption,
  countTaps,
  enterNumber,
  enterText,
  pressButton,
  pressKeys,
} from "../../support/userActions";

async function openTemplate(name: string, outerDiameter?: string): Promise<void> {
  await pressButton("New project");
  await enterText("Name", "Main hoop");
  await chooseOption(name);
  if (outerDiameter) {
    await enterNumber("Outer diameter", outerDiameter);
    await pressButton("Done");
  }
  await pressButton(/^Next: .* size$/);
}

/** Types width, height, top width, side lean, radius and outer diameter, in inches. */
async function createHoop(): Promise<void> {
  await openTemplate("Hoop");
  for (const text of ["62", "40", "50", "20", "6"]) {
    await pressKeys(text);
    await pressButton("Next");
  }
  await pressKeys("1.75");
  await pressButton("Create project");
}

test.each([
  ["L bend", 1],
  ["U bend", 2],
  ["Offset", 2],
  ["Saddle", 3],
  ["Hoop", 4],
  ["Arch", 1],
  ["Frame", 4],
])("%s opens with values that create a part", async (name, expectedBendCount) => {
  await renderApp();
  await openTemplate(name, "33.7");
  await layOutCanvases();

  await pressButton("Create project");

  expect(
    screen.getByLabelText(new RegExp(`^Schematic .* with ${expectedBendCount} bend`)),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Straight too short")).not.toBeOnTheScreen();
});

test("a hoop takes at most 30 taps from the project list to its marks", async () => {
  await renderApp({ settings: { units: "in" } });

  const tapCount = await countTaps(async () => {
    await createHoop();
    await pressButton("Marks");
  });

  for (const expectedText of ["22.303", "35.914", "83.616", "102.463", "126.861 in"]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
  expect(tapCount).toBeLessThanOrEqual(30);
});

test("a hoop is still 62 × 40 after its radius changes from 6 to 7", async () => {
  await renderApp({ settings: { units: "in" } });
  await createHoop();

  await pressButton("Whole-part actions");
  await pressButton("Set radius of all bends");
  await pressKeys("7");
  await pressButton("Done");

  expect(screen.getAllByLabelText(/Radius 7\.000 in/)).toHaveLength(4);
  expect(screen.getByLabelText(/^Schematic .* 62\.000 × 40\.000 in outside/)).toBeOnTheScreen();
});

test("an impossible size names the limit and creates nothing", async () => {
  const device = await renderApp();
  await openTemplate("U bend");
  await enterText("Centerline radius", "100");
  await enterText("Outer diameter", "40");
  await enterText("Width", "239");

  await pressButton("Create project");

  // The narrowest U is 2 × (radius + half the outer diameter).
  expect(screen.getByRole("alert")).toHaveTextContent(/^Width: enter at least 240\.0 mm/);
  expect(device.listStoredProjects()).toEqual([]);
});

test("going back to the details keeps the typed sizes", async () => {
  await renderApp();
  await openTemplate("U bend");
  await enterNumber("Width", "777");

  await pressButton("Back");
  await pressButton("Next: U bend size");

  expect(screen.getByLabelText("Width")).toHaveDisplayValue("777");
});

test("the size form drops its active diameter field once a bender gives the diameter", async () => {
  const device = await renderApp({ benders: [buildBender({ outerDiameterMm: 25 })] });
  await openTemplate("U bend");
  await enterNumber("Outer diameter", "30");
  await pressButton("Back");
  await pressButton("No bender");
  await chooseOption("Shop bender");

  await pressButton("Next: U bend size");
  await pressButton("Create project");

  expect(device.listStoredProjects()).toMatchObject([{ outerDiameterMm: 25 }]);
});

test("the Editor shows a frame's seam gap as its end gap", async () => {
  await renderApp();
  await openTemplate("Frame", "33.7");
  await enterNumber("Seam gap", "3");

  await pressButton("Create project");

  expect(screen.getByText("End gap 3.0 mm")).toBeOnTheScreen();
});

test("a default outer diameter is not saved before the user has looked at it", async () => {
  const device = await renderApp();
  await openTemplate("Hoop");

  await pressButton("Create project");

  expect(screen.getByText("Check your tube’s diameter")).toBeOnTheScreen();
  expect(device.listStoredProjects()).toEqual([]);
});

test("a second Create project accepts the default outer diameter", async () => {
  const device = await renderApp();
  await openTemplate("Hoop");

  await pressButton("Create project");
  await pressButton("Create project");

  expect(device.listStoredProjects()).toMatchObject([{ outerDiameterMm: 40 }]);
});
