import { screen } from "expo-router/testing-library";

import { buildBender, buildElbowProject } from "../../builders/project";
import { readSavedPdfText } from "../../support/fileActions";
import { renderMarks } from "../../support/renderApp";
import { buildZigzagProject } from "../../support/sampleProjects";
import { pressButton } from "../../support/userActions";

test("the table, the step view and the PDF give the same corrected numbers", async () => {
  const bender = buildBender({
    markOffsetMm: 20,
    arcLengthFactor: 0.96,
    springbackRatio: 0.05,
    springbackOffsetDeg: 1.5,
  });
  // Mark: 250 − 20. Angle: 90 × 1.05 + 1.5. Blank: 600 + 0.96 × 157.08.
  const device = await renderMarks(buildElbowProject({ bender }));
  expect(screen.getByLabelText(/^B1, .* Machine mark 230\.0, Bend to 96°/)).toBeOnTheScreen();
  expect(screen.getByText("750.8 mm")).toBeOnTheScreen();

  await pressButton("Export");
  await pressButton("Save");
  expect(readSavedPdfText(device)).toMatch(/750\.8 mm.* B1 230\.0 96°/);

  await pressButton("Bend step by step");
  expect(screen.getByText("750.8 mm")).toBeOnTheScreen();
  await pressButton("Next: mark");
  await pressButton("Next: bend 1");
  expect(screen.getByText("230.0 mm")).toBeOnTheScreen();
  expect(screen.getByText("96°")).toBeOnTheScreen();
});

test("Marks names the corrections in use", async () => {
  await renderMarks(
    buildElbowProject({ bender: buildBender({ markOffsetMm: 20, springbackOffsetDeg: 2 }) }),
  );

  expect(
    screen.getByText(/^Corrected for “Shop bender”: mark offset, springback\./),
  ).toBeOnTheScreen();
});

test.each([
  ["grip", { minGripMm: 280 }, "80.0 + 50.0"],
  ["tail", { minTailMm: 380 }, "50.0 + 80.0"],
])(
  "the allowance for a short %s is added as one undo step",
  async (_name, limits, expectedAllowances) => {
    await renderMarks(buildElbowProject({ bender: buildBender(limits) }));

    await pressButton("Add 30.0 mm to the allowance");
    expect(screen.queryByText(/is shorter than/)).not.toBeOnTheScreen();
    await pressButton("Back");
    expect(screen.getByText(expectedAllowances)).toBeOnTheScreen();

    await pressButton("Undo");
    expect(screen.getByText("50.0 + 50.0")).toBeOnTheScreen();
    expect(screen.getByLabelText("Undo")).toBeDisabled();
  },
);

test.each([
  [
    "a short straight between bends",
    { minGripMm: 310 },
    /^B2: the straight before the bend is shorter/,
  ],
  ["a mark off the blank", { markOffsetMm: 210 }, /^B1: the mark is off the blank/],
  [
    "a mark inside an earlier bend",
    { markOffsetMm: 310 },
    /^B2: the mark is in or behind an earlier bend/,
  ],
  [
    "another radius than the die's",
    { radiusMm: 80 },
    /^B1 and B2: the radius is not the die’s 80\.0 mm/,
  ],
  [
    "another diameter than the bender's",
    { outerDiameterMm: 25 },
    /^The bender is set up for Ø 25\.0 mm/,
  ],
])("Marks warns of %s", async (_name, overrides, expectedWarning) => {
  await renderMarks(buildZigzagProject({ outerDiameterMm: 40, bender: buildBender(overrides) }));

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

test("a bend gets its correction only after it is set to the die's radius", async () => {
  await renderMarks(buildElbowProject({ bender: buildBender({ radiusMm: 80, markOffsetMm: 20 }) }));
  expect(screen.getByLabelText(/Machine mark 250\.0/)).toBeOnTheScreen();

  await pressButton("Set all bends to 80.0 mm");

  expect(screen.getByLabelText(/Machine mark 230\.0/)).toBeOnTheScreen();
});

test("a changed bender moves the marks only after the update is accepted", async () => {
  const bender = buildBender({ markOffsetMm: 20 });
  await renderMarks(buildElbowProject({ bender }), { benders: [{ ...bender, markOffsetMm: 35 }] });
  expect(screen.getByLabelText(/Machine mark 230\.0/)).toBeOnTheScreen();

  await pressButton("Use the new values");

  expect(screen.getByLabelText(/Machine mark 215\.0/)).toBeOnTheScreen();
});
