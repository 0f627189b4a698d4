import { screen, within } from "expo-router/testing-library";

import { buildBend, buildElbowProject, buildProject } from "../../builders/project";
import { getDrawnArc, layOutCanvases } from "../../support/canvas";
import { renderEditor } from "../../support/renderApp";
import { getSegmentRow, listSegmentLabels, openSegment } from "../../support/segmentList";
import { chooseOption, enterNumber, pressButton, pressKeys } from "../../support/userActions";

test("an angle chip replaces an invalid draft", async () => {
  await renderEditor(buildElbowProject());
  await openSegment(2);
  await enterNumber("Angle from straight", ".");

  await pressButton("45°");
  await pressButton("Done");

  expect(listSegmentLabels()[1]).toBe("Bend 1 · 45°, Left, Radius 100.0 mm, arc 78.5 mm");
});

test("Right draws the bend clockwise", async () => {
  await renderEditor(buildElbowProject());
  await layOutCanvases();
  await openSegment(2);

  await chooseOption("Right");

  expect(getDrawnArc().isCounterclockwise).toBe(false);
});

test("a radius under half the outer diameter is kept with a warning", async () => {
  await renderEditor(buildElbowProject({ outerDiameterMm: 40 }));
  await openSegment(2);

  await pressKeys("19");
  expect(screen.getByText("Radius is under half the outer diameter")).toBeOnTheScreen();

  await pressButton("Done");
  expect(getSegmentRow(2)).toHaveAccessibleName(/Radius 19\.0 mm.*under half the outer diameter/);
});

test("a radius of exactly half the outer diameter has no warning", async () => {
  await renderEditor(buildProject({ outerDiameterMm: 40, segments: [buildBend(20, 90)] }));

  expect(listSegmentLabels()).toEqual(["Bend 1 · 90°, Left, Radius 20.0 mm, arc 31.4 mm"]);
});

test("a bend that directly follows a bend gets a hint", async () => {
  await renderEditor(buildProject({ segments: [buildBend(100, 90)] }));

  await pressButton("Add bend");
  await pressButton("Done");

  expect(within(getSegmentRow(2)).getByText("no straight between bends")).toBeOnTheScreen();
});
