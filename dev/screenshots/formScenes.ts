import type { Page } from "@playwright/test";

import { TEMPLATES } from "../../src/utils/templates/templates";
import { fillFields, typeOnKeypad } from "../automation/preview";
import { HANDRAIL, SAMPLE_PROJECTS, SHOP_BENDER } from "../sampleLibrary";
import { LARGEST_PROJECT, WARNING_PROJECT } from "./extremeProjects";
import { createProjectScene, SIXTEENTHS, type Scene } from "./scene";

function createFillStep(texts: Record<string, string>): (page: Page) => Promise<void> {
  return (page) => fillFields(page, texts);
}

function createShapeScene(templateName: string, ...steps: NonNullable<Scene["steps"]>): Scene {
  return {
    path: "/projects/new",
    steps: [createFillStep({ Name: templateName }), templateName, /^Next:/, ...steps],
  };
}

const READINGS: Record<string, string>[] = [
  { Name: "Shop bender", "Tube outer diameter": "38.1", "Die centerline radius": "152.4" },
  { "Cut length": "914.4", "Mark at": "304.8" },
  { "Dial angle": "94", "Measured angle": "90" },
  { "Clamped leg": "508", "Free leg": "520.7" },
  { "Second dial angle": "48", "Second measured angle": "45" },
];

function createCalibrationScene(
  completedStepCount: number,
  texts: Record<string, string> = {},
): Scene {
  const steps = READINGS.slice(0, completedStepCount).flatMap((readings) => [
    createFillStep(readings),
    "Next",
  ]);
  return { path: "/benders/calibrate", steps: [...steps, createFillStep(texts)] };
}

const BENDER_FORM = { benders: [SHOP_BENDER], path: `/benders/edit?benderId=${SHOP_BENDER.id}` };

export const FORM_SCENES: Record<string, Scene> = {
  "new-project": {
    projects: SAMPLE_PROJECTS,
    path: "/projects/new",
    steps: [createFillStep({ Name: "Main hoop" }), "Hoop"],
  },
  "new-project-error": { path: "/projects/new", steps: ["Save"] },
  "new-project-discard": {
    path: "/projects/new",
    steps: [createFillStep({ Name: "Main hoop" }), "Close"],
  },
  "details-wall-error": {
    ...createProjectScene(HANDRAIL, "details"),
    steps: [createFillStep({ "Wall thickness": "30" })],
  },
  "details-bender": createProjectScene(WARNING_PROJECT, "details"),
  "details-largest": createProjectScene(LARGEST_PROJECT, "details"),
  ...Object.fromEntries(
    TEMPLATES.map(({ name }) => [
      `shape-${name.toLowerCase().replace(" ", "-")}`,
      createShapeScene(name),
    ]),
  ),
  "shape-hoop-inches": {
    ...createShapeScene("Hoop", (page) => typeOnKeypad(page, "62")),
    settings: SIXTEENTHS,
  },
  "shape-hoop-radius": createShapeScene("Hoop", createFillStep({ "Centerline radius": "180" })),
  "shape-diameter-check": createShapeScene("Hoop", "Create project"),
  "shape-error": createShapeScene("U bend", (page) => typeOnKeypad(page, "100")),
  benders: {
    benders: [
      SHOP_BENDER,
      { ...SHOP_BENDER, id: "hand", name: "Hand bender", outerDiameterMm: 6, radiusMm: 15 },
    ],
    path: "/benders",
  },
  "benders-empty": { path: "/benders" },
  "benders-form": BENDER_FORM,
  "benders-form-before": {
    ...BENDER_FORM,
    steps: [
      "Before the mark",
      (page) => page.getByText(/^The grip is held/).scrollIntoViewIfNeeded(),
    ],
  },
  "benders-delete": { ...BENDER_FORM, steps: ["Delete bender"] },
  "calibration-1-die": createCalibrationScene(0),
  "calibration-2-mark": createCalibrationScene(1, READINGS[1]),
  "calibration-3-angle": createCalibrationScene(2),
  "calibration-4-legs-error": createCalibrationScene(3, {
    "Clamped leg": "508",
    "Free leg": "620",
  }),
  "calibration-5-second-bend": createCalibrationScene(4),
  "calibration-6-findings": createCalibrationScene(5),
};
