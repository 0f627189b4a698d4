import { screen } from "expo-router/testing-library";

import { buildBender, buildElbowProject } from "../../builders/project";
import { layOutCanvases } from "../../support/canvas";
import { renderApp, type TestDevice } from "../../support/renderApp";
import { pressSystemBack } from "../../support/systemEvents";
import { enterText, openTab, pressButton } from "../../support/userActions";

/**
 * In inches, on a die of radius 6 with 1.5 tube. The outside setback is 6.75, so the bend starts
 * 20 − 6.75 − 12 = 1.25 after the mark and consumes 36 − 13.25 − 13.75 = 9 of its 9.425 arc.
 */
const TEST_BEND = { mark: "12", dialAngle: "93", measuredAngle: "90", freeLeg: "20.5" };

async function completeStep(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
  await pressButton("Done");
  await pressButton("Next step");
}

async function enterTestBend(overrides: Partial<typeof TEST_BEND> = {}): Promise<void> {
  const { mark, dialAngle, measuredAngle, freeLeg } = { ...TEST_BEND, ...overrides };
  await completeStep({ "Cut length": "36", "Mark at": mark });
  await completeStep({ "Dial angle": dialAngle, "Measured angle": measuredAngle });
  await completeStep({ "Clamped leg": "20", "Free leg": freeLeg });
}

async function startCalibration(): Promise<TestDevice> {
  const device = await renderApp({ settings: { units: "in" } });
  await openTab("Settings");
  await pressButton("Benders");
  await pressButton("Calibrate new");
  await layOutCanvases();
  await completeStep({
    Name: "Model 105",
    "Tube outer diameter": "1.5",
    "Die centerline radius": "6",
  });
  return device;
}

test("the findings are shown before anything is saved", async () => {
  const device = await startCalibration();

  await enterTestBend();
  await pressButton("Next step");

  expect(screen.getByText("1.250 in")).toBeOnTheScreen();
  expect(screen.getByText("0.9549")).toBeOnTheScreen();
  expect(screen.getByText("Bend to 93° to get 90°, and to 48° to get 45°")).toBeOnTheScreen();
  expect(device.listStoredBenders()).toEqual([]);
});

test("Save bender stores the findings", async () => {
  const device = await startCalibration();
  await enterTestBend();
  await pressButton("Next step");

  await pressButton("Save bender");

  expect(device.listStoredBenders()).toMatchObject([
    {
      name: "Model 105",
      markOffsetMm: expect.closeTo(31.75),
      arcLengthFactor: expect.closeTo(0.9549, 4),
      springbackOffsetDeg: 3,
    },
  ]);
});

test("a second bend separates proportional from fixed springback", async () => {
  const device = await startCalibration();
  await enterTestBend({ dialAngle: "96" });

  await completeStep({ "Second dial angle": "43.5", "Second measured angle": "40" });
  await pressButton("Save bender");

  expect(device.listStoredBenders()).toMatchObject([
    { springbackRatio: expect.closeTo(0.05, 6), springbackOffsetDeg: expect.closeTo(1.5, 6) },
  ]);
});

test.each([
  ["Free leg", "25", "freeLeg", /Check both legs/],
  ["Mark at", "40", "mark", /^Check the mark/],
  ["Measured angle", "45", "measuredAngle", /^Check the measured angle/],
  ["Dial angle", "170", "dialAngle", /^Check the dial angle/],
])(
  "an implausible %s of %s is named, kept and not saved",
  async (label, text, reading, expectedError) => {
    const device = await startCalibration();

    await enterTestBend({ [reading]: text });

    expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(device.listStoredBenders()).toEqual([]);
  },
);

test("a step with an empty reading cannot be left forward", async () => {
  await startCalibration();

  await pressButton("Next step");

  expect(screen.getByRole("heading", { name: "Cut and mark" })).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a length.");
});

test("Android's Back returns to the previous step with its values", async () => {
  const device = await startCalibration();

  await pressSystemBack(device);

  expect(screen.getByLabelText("Die centerline radius")).toHaveDisplayValue("6");
});

test("recalibrating updates the bender and changes no project", async () => {
  const bender = buildBender({ outerDiameterMm: 38.1, radiusMm: 152.4, minGripMm: 90 });
  const project = buildElbowProject({ bender });
  const device = await renderApp({
    projects: [project],
    benders: [bender],
    settings: { units: "in" },
  });
  await openTab("Settings");
  await pressButton("Benders");
  await pressButton("Shop bender");

  await pressButton("Recalibrate");
  await pressButton("Next step");
  await enterTestBend();
  await pressButton("Next step");
  await pressButton("Save bender");

  expect(device.listStoredBenders()).toMatchObject([
    { id: bender.id, markOffsetMm: expect.closeTo(31.75), minGripMm: 90 },
  ]);
  expect(device.listStoredProjects()).toEqual([project]);
});
