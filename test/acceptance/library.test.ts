import { screen } from "expo-router/testing-library";

import { buildBend, buildElbowProject, buildProject, buildStraight } from "../builders/project";
import {
  confirmReplaceAll,
  openBackupSheet,
  pickImportFile,
  readSavedFile,
  readSavedPdfText,
} from "../support/fileActions";
import { chooseProjectAction, listProjectNames, searchProjects } from "../support/projectList";
import { renderApp, renderEditor } from "../support/renderApp";
import { chooseOption, openTab, pressButton } from "../support/userActions";

test("a search for “copy” finds only the duplicate, which has its own ids", async () => {
  const device = await renderApp({ projects: [buildElbowProject({ name: "Frame A" })] });

  await chooseProjectAction("Frame A", "Duplicate");
  await searchProjects("copy");

  expect(listProjectNames()).toEqual(["Frame A (copy)"]);
  const records = device.listStoredProjects().flatMap((project) => [project, ...project.segments]);
  // Two projects of three segments each.
  expect(new Set(records.map(({ id }) => id)).size).toBe(8);
});

test("the PDF holds the schematic, segments, marks, totals and disclaimer", async () => {
  const device = await renderEditor(buildElbowProject());

  await pressButton("Export");
  await chooseOption("PDF fabrication map");
  await pressButton("Save");

  expect(readSavedFile(device)).toMatch(/<svg.*<path d="M[\d. ]+L[\d. ]+A[\d. ]+L[\d. ]+"/s);
  const text = readSavedPdfText(device);
  expect(text).toMatch(/1 Straight 200\.0 .* 2 Bend 1, left 157\.1 .* 3 Straight 300\.0/);
  expect(text).toContain("B1 Left 90° 100.0 250.0 328.5 407.1");
  expect(text).toContain("Developed 657.1 mm");
  expect(text).toContain("Cut blank to 757.1 mm");
  expect(text).toContain("Results use the pipe centerline only.");
});

test("Replace all restores three deleted projects from a backup", async () => {
  const projects = [
    buildElbowProject({ name: "Elbow" }),
    buildProject({ name: "Rail", segments: [buildStraight(1200)] }),
    buildProject({ name: "Return", segments: [buildBend(50, 180)] }),
  ];
  const device = await renderApp({ projects });
  await openBackupSheet();
  await pressButton("Save");
  await openTab("Projects");
  for (const { name } of projects) {
    await chooseProjectAction(name, "Delete");
    await pressButton("Delete");
  }
  expect(screen.getByText("No projects yet")).toBeOnTheScreen();

  await pickImportFile(device, readSavedFile(device));
  await confirmReplaceAll();
  await openTab("Projects");

  expect(screen.getByLabelText(/^Elbow .* blank 757\.1 mm/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rail .* blank 1200\.0 mm/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Return .* blank 157\.1 mm/)).toBeOnTheScreen();
  expect(device.listStoredProjects()).toEqual(projects);
});

test("a plain text file is not recognised and changes nothing", async () => {
  const project = buildElbowProject();
  const device = await renderApp({ projects: [project] });

  await pickImportFile(device, "Order more tube on Monday.");

  expect(screen.getByText("File not recognised")).toBeOnTheScreen();
  expect(device.listStoredProjects()).toEqual([project]);
});
