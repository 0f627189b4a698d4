import { screen } from "expo-router/testing-library";

import { buildBend, buildElbowProject, buildProject, buildStraight } from "../../builders/project";
import { layOutCanvases } from "../../support/canvas";
import { renderEditor, type TestDevice } from "../../support/renderApp";
import { getSegmentRow, listSegmentLabels, openSegment } from "../../support/segmentList";
import { advanceTime, chooseOption, pressButton, pressKeys } from "../../support/userActions";

test.each([
  ["Corner", "Straight, 100.0 mm straight, corner 200.0 mm"],
  ["Outside", "Straight, 80.0 mm straight, outside 200.0 mm"],
  ["Inside", "Straight, 120.0 mm straight, inside 200.0 mm"],
])(
  "%s keeps the typed number and derives the straight length",
  async (reference, expectedLabel) => {
    await renderEditor(buildElbowProject({ outerDiameterMm: 40 }));
    await layOutCanvases();
    await openSegment(1);

    await chooseOption(reference);
    await pressButton("Done");

    expect(listSegmentLabels()[0]).toBe(expectedLabel);
  },
);

test("a new straight reuses the last reference", async () => {
  await renderEditor(buildProject({ segments: [buildStraight(200, "apex"), buildBend(50, 90)] }));

  await pressButton("Add straight");

  expect(screen.getByRole("radio", { name: "Corner" })).toBeChecked();
});

describe("Outside in a project without an outer diameter", () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderEditor(buildElbowProject());
    await openSegment(1);
    await chooseOption("Outside");
  });

  test("asks for the diameter on the spot", async () => {
    await pressKeys("40");
    await pressButton("Done");

    expect(listSegmentLabels()[0]).toBe("Straight, 80.0 mm straight, outside 200.0 mm");
  });

  test("refuses Done while the diameter is empty", async () => {
    await pressButton("Done");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter an outer diameter.");
  });

  test("changes nothing when the sheet closes without a diameter", async () => {
    await pressButton("Close sheet");

    expect(listSegmentLabels()[0]).toBe("Straight, length 200.0 mm");
    expect(screen.getByLabelText("Undo")).toBeDisabled();
  });

  test("keeps the typed diameter after a change to Inside", async () => {
    await pressKeys("40");

    await chooseOption("Inside");
    await advanceTime(500);

    const [project] = device.listStoredProjects();
    expect(project?.outerDiameterMm).toBe(40);
    expect(project?.segments[0]).toMatchObject({ lengthReference: "inside" });
  });
});

describe("a straight measured to the corner of an R100 right angle", () => {
  beforeEach(async () => {
    await renderEditor(
      buildProject({ segments: [buildStraight(200, "apex"), buildBend(100, 90)] }),
    );
  });

  test("refuses 99 mm and names the minimum", async () => {
    await openSegment(1);
    await pressKeys("99");
    await pressButton("Done");

    expect(screen.getByRole("alert")).toHaveTextContent(/at least 100\.0 mm/);
  });

  test("accepts the minimum of 100 mm", async () => {
    await openSegment(1);
    await pressKeys("100");
    await pressButton("Done");

    expect(listSegmentLabels()[0]).toBe("Straight, 0.0 mm straight, corner 100.0 mm");
  });

  test("is flagged when a larger radius makes it too short", async () => {
    await openSegment(2);
    await pressKeys("250");
    await pressButton("Done");

    expect(getSegmentRow(1)).toHaveAccessibleName(/Too short: needs at least 250\.0 mm/);
  });
});
