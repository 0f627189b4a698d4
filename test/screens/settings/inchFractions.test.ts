import { screen } from "expo-router/testing-library";

import {
  buildElbowProject,
  buildProject,
  buildStraight,
  convertInchesToMm,
} from "../../builders/project";
import { readSavedPdfText } from "../../support/fileActions";
import { renderApp, renderEditor, renderMarks } from "../../support/renderApp";
import { listSegmentLabels } from "../../support/segmentList";
import { chooseOption, openTab, pressButton, pressKeys } from "../../support/userActions";

const SIXTEENTHS = { settings: { units: "in", inchFormat: "1/16" } } as const;

test.each([
  ["Decimal", "10.030 in"],
  ["1/16", "10 in"],
  ["1/32", "10 1/32 in"],
])("the inch display %s shows a blank of 10.03 in as %s", async (option, expectedText) => {
  await renderApp({
    projects: [buildProject({ segments: [buildStraight(convertInchesToMm(10.03))] })],
  });

  await openTab("Settings");
  await chooseOption("Inches");
  await chooseOption(option);
  await openTab("Projects");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["4 1/2", "4 1/2"],
  ["2'3 15/16", "27 15/16"],
])("typing %s on the keypad gives %s in", async (text, expectedLength) => {
  await renderEditor(buildProject(), SIXTEENTHS);

  await pressButton("Add straight");
  await pressKeys(text);
  await pressButton("Done");

  expect(listSegmentLabels()).toEqual([`Straight, length ${expectedLength} in`]);
});

test("Marks and the PDF show fractions", async () => {
  // The marks are at 9.843, 12.935 and 16.027 in.
  const device = await renderMarks(buildElbowProject(), SIXTEENTHS);
  expect(screen.getByLabelText(/Start 9 13\/16, Center 12 15\/16, End 16$/)).toBeOnTheScreen();

  await pressButton("Export");
  await pressButton("Save");

  expect(readSavedPdfText(device)).toContain("9 13/16 12 15/16 16 ");
});

test("the tube size stays decimal", async () => {
  await renderEditor(
    buildProject({ outerDiameterMm: convertInchesToMm(1.75), wallMm: convertInchesToMm(0.12) }),
    SIXTEENTHS,
  );

  expect(screen.getByText("Ø 1.750 × 0.120 in")).toBeOnTheScreen();
});
