import { screen } from "expo-router/testing-library";

import { buildBend, buildElbowProject, buildProject, buildStraight } from "../../builders/project";
import { renderEditor } from "../../support/renderApp";
import { listSegmentLabels, openSegment } from "../../support/segmentList";
import { countTaps, pressButton, pressKeys } from "../../support/userActions";

test("an empty project says how to start and totals only its allowances", async () => {
  await renderEditor(buildProject({ startAllowanceMm: 50, endAllowanceMm: 30 }));

  expect(screen.getByText("Add a straight or bend to start")).toBeOnTheScreen();
  expect(screen.getByText("0.0")).toBeOnTheScreen();
  expect(screen.getByText("80.0 mm")).toBeOnTheScreen();
});

test("a straight, a bend and a straight take at most 15 taps", async () => {
  await renderEditor(buildElbowProject({ segments: [] }));

  const tapCount = await countTaps(async () => {
    await pressButton("Add straight");
    await pressKeys("200");
    await pressButton("Add bend");
    await pressKeys("100");
    await pressButton("Add straight");
    await pressKeys("300");
    await pressButton("Done");
  });

  expect(screen.getByText("757.1 mm")).toBeOnTheScreen();
  expect(tapCount).toBeLessThanOrEqual(15);
});

test.each([
  ["mm", "100"],
  ["in", "4"],
] as const)("a new straight in %s opens with %s selected", async (units, expectedText) => {
  await renderEditor(buildProject(), { settings: { units } });

  await pressButton("Add straight");

  expect(screen.getByLabelText("Length")).toHaveDisplayValue(expectedText);
  expect(screen.getByLabelText("Length")).toHaveProp("selection", {
    start: 0,
    end: expectedText.length,
  });
});

test("the first bend is 90° left and takes its radius first", async () => {
  await renderEditor(buildProject());

  await pressButton("Add bend");
  await pressKeys("80");
  await pressButton("Done");

  expect(listSegmentLabels()).toEqual(["Bend 1 · 90°, Left, Radius 80.0 mm, arc 125.7 mm"]);
});

test("a later bend reuses the last radius and takes its angle first", async () => {
  await renderEditor(buildProject({ segments: [buildBend(80, 90), buildStraight(200)] }));

  await pressButton("Add bend");
  await pressKeys("45");
  await pressButton("Done");

  expect(listSegmentLabels()[2]).toBe("Bend 2 · 45°, Left, Radius 80.0 mm, arc 62.8 mm");
});

test("a new segment is inserted after the selection and becomes selected", async () => {
  await renderEditor(buildElbowProject());
  await openSegment(1);
  await pressButton("Done");

  await pressButton("Add straight");
  await pressButton("Done");

  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName(
    "Segment 2, Straight, length 100.0 mm",
  );
});

test("Duplicate segment copies the value that was just typed", async () => {
  await renderEditor(buildProject({ segments: [buildStraight(200)] }));
  await openSegment(1);
  await pressKeys("75");

  await pressButton("Duplicate segment");
  await pressButton("Done");

  expect(listSegmentLabels()).toEqual(["Straight, length 75.0 mm", "Straight, length 75.0 mm"]);
});

test("the 200th segment can be added", async () => {
  await renderEditor(
    buildProject({ segments: Array.from({ length: 199 }, () => buildStraight(10)) }),
  );

  await pressButton("Add straight");

  expect(screen.getByLabelText(/^Schematic of 200 segments/)).toBeOnTheScreen();
});

test.each(["Add bend", "Duplicate segment"])("%s refuses a 201st segment", async (buttonName) => {
  await renderEditor(
    buildProject({ segments: Array.from({ length: 200 }, () => buildStraight(10)) }),
  );
  await openSegment(1);

  await pressButton(buttonName);

  expect(screen.getByText("A project holds at most 200 segments")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Schematic of 200 segments/)).toBeOnTheScreen();
});
