import { screen } from "expo-router/testing-library";

import {
  buildBender,
  buildElbowProject,
  buildProject,
  buildStraight,
} from "../../builders/project";
import { createDeferred } from "../../support/deferred";
import { openBackupSheet, readSavedFile } from "../../support/fileActions";
import { renderApp } from "../../support/renderApp";
import { silenceConsole } from "../../support/silenceConsole";
import { pressButton } from "../../support/userActions";

test("a backup holds the projects, the benders and the settings", async () => {
  const contents = {
    projects: [buildElbowProject()],
    benders: [buildBender()],
    settings: { units: "in" as const },
  };
  const device = await renderApp(contents);
  await openBackupSheet();

  await pressButton("Save");

  expect(JSON.parse(readSavedFile(device))).toMatchObject({
    format: "bend-layout-backup",
    schemaVersion: 1,
    ...contents,
  });
});

test("the toast names the backup, which carries the date", async () => {
  await renderApp();
  jest.setSystemTime(new Date(2027, 2, 5, 12));
  await openBackupSheet();

  await pressButton("Save");

  expect(screen.getByText("Bendmark backup 2027-03-05.json")).toBeOnTheScreen();
});

test("a cancelled backup shows no toast", async () => {
  const { services } = await renderApp();
  services.files.saveFile.mockResolvedValueOnce("cancelled");
  await openBackupSheet();

  await pressButton("Save");

  expect(screen.queryByLabelText(/^Dismiss:/)).not.toBeOnTheScreen();
});

test("a running backup is shown as busy and cannot be started again", async () => {
  const { services } = await renderApp();
  services.files.saveFile.mockReturnValueOnce(createDeferred<"saved">().promise);
  await openBackupSheet();

  await pressButton("Save");
  await pressButton("Save");

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  expect(services.files.saveFile).toHaveBeenCalledTimes(1);
});

test("a failed backup is reported", async () => {
  silenceConsole("warn");
  const { services } = await renderApp();
  services.files.saveFile.mockRejectedValueOnce(new Error("disk is full"));
  await openBackupSheet();

  await pressButton("Save");

  expect(screen.getByText("Export failed")).toBeOnTheScreen();
});

test("a backup reports the damaged project that it leaves out", async () => {
  const damagedProject = buildProject({ name: "Gate" });
  const readableProject = buildElbowProject();
  const device = await renderApp({ projects: [damagedProject, readableProject] });
  device.damageRow("projects", damagedProject.id);
  await openBackupSheet();

  await pressButton("Save");

  expect(screen.getByText("Left out as damaged: “Gate”.")).toBeOnTheScreen();
  expect(JSON.parse(readSavedFile(device)).projects).toEqual([readableProject]);
});

test("a backup that import would refuse as too large is not written", async () => {
  const { database, services } = await renderApp();
  // Each record serializes to about 20 kB.
  const project = buildProject({ segments: Array.from({ length: 200 }, () => buildStraight(100)) });
  const records = Array(3000).fill({ id: project.id, name: project.name, value: project });
  jest.spyOn(database.projects, "listAll").mockReturnValue(records);
  await openBackupSheet();

  await pressButton("Save");

  expect(screen.getByLabelText("Dismiss: Backup is too large")).toHaveTextContent(/50 MB/);
  expect(services.files.saveFile).not.toHaveBeenCalled();
});
