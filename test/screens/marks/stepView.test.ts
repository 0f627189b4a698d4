import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import type { Project } from "../../../src/utils/project/schema";
import { buildElbowProject } from "../../builders/project";
import { layOutCanvases } from "../../support/canvas";
import { renderMarks, type TestDevice } from "../../support/renderApp";
import { buildZigzagProject } from "../../support/sampleProjects";
import { pressButton } from "../../support/userActions";

async function renderStep(project: Project, stepNumber: number): Promise<TestDevice> {
  const device = await renderMarks(project);
  await pressButton("Bend step by step");
  for (let stepIndex = 1; stepIndex < stepNumber; stepIndex += 1) await pressButton(/^Next:/);
  await layOutCanvases();
  return device;
}

test("the first step gives the length to cut", async () => {
  await renderStep(buildElbowProject(), 1);

  expect(screen.getByText("Step 1 of 4")).toBeOnTheScreen();
  expect(screen.getByText("757.1 mm")).toBeOnTheScreen();
});

test("the mark step lists the bend and trim marks in tape order", async () => {
  await renderStep(buildElbowProject(), 2);

  const [first, second, third] = screen.getAllByText(/^[\d.]+ mm$/);
  expect(first).toHaveTextContent("50.0 mm");
  expect(second).toHaveTextContent("250.0 mm");
  expect(third).toHaveTextContent("707.1 mm");
});

test("a bend step gives the mark, the angle and the tube after that bend", async () => {
  await renderStep(buildZigzagProject(), 3);

  expect(screen.getByText("200.0 mm")).toBeOnTheScreen();
  expect(screen.getByText("90°")).toBeOnTheScreen();
  expect(screen.getByRole("img")).toHaveAccessibleName("The tube with 1 bend made");
});

test.each([
  ["start", 3, /^Keep the start of the blank on the clamp side/],
  ["end", 3, /^Keep the end of the blank on the clamp side/],
  ["start", 4, /^Roll the tube over/],
  ["middle", 4, /^Turn the tube end for end/],
] as const)(
  "from the %s, step %i cues how to handle the tube",
  async (markOrigin, stepNumber, expectedCue) => {
    await renderStep(buildZigzagProject({ markOrigin }), stepNumber);

    expect(screen.getByText(expectedCue)).toBeOnTheScreen();
  },
);

test("the last step gives the trim lengths and the overall size", async () => {
  await renderStep(buildElbowProject({ endAllowanceMm: 30 }), 4);

  for (const expectedText of ["50.0 mm", "30.0 mm", "300.0 mm", "400.0 mm"]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test("Back returns to the previous step", async () => {
  await renderStep(buildElbowProject(), 2);

  await pressButton("Previous step");

  expect(screen.getByRole("heading", { name: "Cut" })).toBeOnTheScreen();
});

test("Done returns to Marks", async () => {
  await renderStep(buildElbowProject(), 4);

  await pressButton("Done");

  expect(screen.getByRole("heading", { name: "Marks" })).toBeOnTheScreen();
});

test("a new step is announced", async () => {
  await renderStep(buildElbowProject(), 3);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Bend 1");
});
