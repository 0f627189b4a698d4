import { fireEvent, screen } from "expo-router/testing-library";

import { buildBender, buildElbowProject, buildProject } from "../../builders/project";
import { confirmReplaceAll, pickImportFile, readSavedFile } from "../../support/fileActions";
import { listProjectNames } from "../../support/projectList";
import { renderApp, type TestDevice } from "../../support/renderApp";
import { silenceConsole } from "../../support/silenceConsole";
import { openTab, pressButton, pressElement } from "../../support/userActions";

const STORED_PROJECT = buildElbowProject({ name: "Frame A" });
const STORED_BENDER = buildBender({ name: "Shop bender" });
const FILE_PROJECTS = [buildProject({ name: "Gate" }), buildProject({ name: "Rail" })];
const FILE_BENDER = buildBender({ name: "Van bender" });

const BACKUP = {
  format: "bend-layout-backup",
  schemaVersion: 1,
  exportedAt: "2027-01-03T10:00:00.000Z",
  settings: {
    units: "in",
    lastFilters: { material: null, hasBends: true, modifiedWithinDays: null },
  },
  projects: FILE_PROJECTS,
};

async function renderImportSheet(file: object = BACKUP): Promise<TestDevice> {
  const device = await renderApp({ projects: [STORED_PROJECT], benders: [STORED_BENDER] });
  await pickImportFile(device, JSON.stringify(file));
  return device;
}

describe("Add as new", () => {
  test("adds the projects with their timestamps and reports the count", async () => {
    const device = await renderImportSheet();

    await pressButton("Add as new");

    expect(device.listStoredProjects()).toEqual([STORED_PROJECT, ...FILE_PROJECTS]);
    expect(screen.getByText("Imported 2 projects")).toBeOnTheScreen();
  });

  test("leaves the settings alone", async () => {
    await renderImportSheet();

    await pressButton("Add as new");

    expect(screen.getByRole("radio", { name: "Millimeters" })).toBeChecked();
  });

  test("keeps both projects when their ids clash", async () => {
    await renderImportSheet({
      format: "bend-layout-project",
      schemaVersion: 1,
      project: STORED_PROJECT,
    });

    await pressButton("Add as new");
    await openTab("Projects");

    expect(listProjectNames()).toEqual(["Frame A", "Frame A"]);
  });

  test("adds the file's benders except identical ones", async () => {
    const device = await renderImportSheet({ ...BACKUP, benders: [STORED_BENDER, FILE_BENDER] });

    await pressButton("Add as new");

    expect(device.listStoredBenders()).toEqual([STORED_BENDER, FILE_BENDER]);
  });

  test("reads a file with a byte order mark, CRLF and a Cyrillic name", async () => {
    const device = await renderApp();
    const projects = [buildProject({ name: "Рама" })];
    const text = JSON.stringify({ ...BACKUP, projects }, null, 2).replaceAll("\n", "\r\n");
    await pickImportFile(device, `\uFEFF${text}`);

    await pressButton("Add as new");

    expect(device.listStoredProjects()).toEqual(projects);
  });

  test("is shown as busy and imports once on a double tap", async () => {
    const device = await renderImportSheet();

    fireEvent.press(screen.getByRole("button", { name: "Add as new" }));
    await pressElement(screen.getByRole("button", { name: "Add as new", busy: true }));

    expect(device.listStoredProjects()).toHaveLength(3);
  });
});

describe("Replace all", () => {
  test("asks first, with both counts", async () => {
    const device = await renderImportSheet();

    await pressButton("Replace all");

    expect(screen.getByText(/deletes the 1 project on this phone and imports 2/)).toBeOnTheScreen();
    expect(device.listStoredProjects()).toEqual([STORED_PROJECT]);
  });

  test("can continue after Back up first", async () => {
    const device = await renderImportSheet();
    await pressButton("Replace all");

    await pressButton("Back up first");
    await pressButton("Save");
    await confirmReplaceAll();

    expect(JSON.parse(readSavedFile(device)).projects).toEqual([STORED_PROJECT]);
    expect(device.listStoredProjects()).toEqual(FILE_PROJECTS);
  });

  test("restores the settings of a backup", async () => {
    await renderImportSheet();

    await confirmReplaceAll();

    expect(screen.getByRole("radio", { name: "Inches" })).toBeChecked();
  });

  test("clears the filters, so that every restored project is listed", async () => {
    await renderImportSheet();

    await confirmReplaceAll();
    await openTab("Projects");

    expect(listProjectNames().sort()).toEqual(["Gate", "Rail"]);
  });

  test.each([
    ["replaces the benders when the file has some", [FILE_BENDER], [FILE_BENDER]],
    ["keeps the benders when the file has no benders key", undefined, [STORED_BENDER]],
  ])("%s", async (_name, benders, expectedBenders) => {
    const device = await renderImportSheet({ ...BACKUP, benders });

    await confirmReplaceAll();

    expect(device.listStoredBenders()).toEqual(expectedBenders);
  });

  test("reports a write that fails midway and keeps the old library", async () => {
    silenceConsole("warn");
    const device = await renderImportSheet();
    device.failWriteAfter(2);

    await confirmReplaceAll();

    expect(screen.getByText("Import failed")).toBeOnTheScreen();
    expect(device.listStoredProjects()).toEqual([STORED_PROJECT]);
  });
});

test("Cancel closes the sheet and changes nothing", async () => {
  const device = await renderImportSheet();

  await pressButton("Cancel");

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  expect(device.listStoredProjects()).toEqual([STORED_PROJECT]);
});
