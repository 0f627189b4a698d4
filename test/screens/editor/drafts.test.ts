import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { buildElbowProject, buildProject, buildStraight } from "../../builders/project";
import { renderEditor } from "../../support/renderApp";
import { getSegmentRow, listSegmentLabels, openSegment } from "../../support/segmentList";
import {
  advanceTime,
  enterNumber,
  enterText,
  pressButton,
  pressKeys,
} from "../../support/userActions";

test("a valid draft previews in the totals and the schematic", async () => {
  await renderEditor(buildElbowProject());
  await openSegment(1);

  await pressKeys("250");

  expect(screen.getByText("807.1 mm")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Schematic .* 350\.0 × 400\.0 mm/)).toBeOnTheScreen();
});

test.each(["Done", "Next", "Close sheet"])(
  "%s commits a valid draft as one undo step",
  async (buttonName) => {
    await renderEditor(buildElbowProject());
    await openSegment(1);
    await pressKeys("250");

    await pressButton(buttonName);
    expect(screen.getByText("807.1 mm")).toBeOnTheScreen();

    await pressButton("Undo");
    expect(screen.getByText("757.1 mm")).toBeOnTheScreen();
    expect(screen.getByLabelText("Undo")).toBeDisabled();
  },
);

test("moving to another field commits the draft as its own undo step", async () => {
  await renderEditor(buildElbowProject());
  await openSegment(2);
  await pressKeys("80");
  await enterNumber("Angle from straight", "45");
  await pressButton("Done");

  await pressButton("Undo");

  expect(listSegmentLabels()[1]).toBe("Bend 1 · 90°, Left, Radius 80.0 mm, arc 125.7 mm");
});

test.each(["Done", "Next", "Add straight"])(
  "%s stays in a field whose draft is invalid",
  async (buttonName) => {
    await renderEditor(buildElbowProject());
    await openSegment(2);
    await enterNumber("Angle from straight", "200");

    await pressButton(buttonName);

    expect(screen.getByLabelText("Angle from straight")).toHaveDisplayValue("200");
    expect(screen.getByRole("alert")).toBeOnTheScreen();
  },
);

test("closing the sheet discards an invalid draft and its valid prefix", async () => {
  const project = buildElbowProject();
  const device = await renderEditor(project);
  await openSegment(2);
  await enterNumber("Angle from straight", "20");
  await advanceTime(1000);
  await pressKeys("0");

  await pressButton("Close sheet");
  await advanceTime(1000);

  expect(getSegmentRow(2)).toHaveAccessibleName(/Bend 1 · 90°/);
  expect(device.listStoredProjects()[0]?.segments).toEqual(project.segments);
});

test.each(["", "0.", "4 1", "4-", "4 1/", "4 1/1"])(
  "the unfinished text %j shows its error only on commit",
  async (text) => {
    await renderEditor(buildElbowProject(), { settings: { units: "in" } });
    await openSegment(1);

    await enterText("Length", text);
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();

    await pressButton("Done");
    expect(screen.getByRole("alert")).toBeOnTheScreen();
  },
);

test.each([
  ["1,250", /1250 or 1\.25\?/],
  ["41/2", /4 1\/2 or 20\.5\?/],
  ["4000", /up to 3937\.007 in/],
])("the length %j in inches is refused with its cause", async (text, expectedError) => {
  await renderEditor(buildElbowProject(), { settings: { units: "in" } });
  await openSegment(1);

  await enterText("Length", text);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
});

test("a pasted length is read in the unit that it states", async () => {
  await renderEditor(buildElbowProject());
  await openSegment(1);

  await enterText("Length", '10"');
  await pressButton("Done");

  expect(listSegmentLabels()[0]).toBe("Straight, length 254.0 mm");
});

test("an inline error is announced", async () => {
  await renderEditor(buildElbowProject());
  await openSegment(2);

  await enterNumber("Angle from straight", "0");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Enter an angle above 0° and up to 180°.",
  );
});

test("opening and closing 42.4 mm in inches leaves exactly 42.4", async () => {
  const project = buildProject({ segments: [buildStraight(42.4)] });
  const device = await renderEditor(project, { settings: { units: "in" } });

  await openSegment(1);
  await pressButton("Done");
  await pressButton("Back");

  expect(device.listStoredProjects()).toEqual([project]);
});
