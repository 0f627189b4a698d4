import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { buildBend, buildElbowProject, buildProject } from "../../builders/project";
import { createDeferred } from "../../support/deferred";
import { pickImportFile } from "../../support/fileActions";
import { renderApp } from "../../support/renderApp";
import { silenceConsole } from "../../support/silenceConsole";
import { openTab, pressButton } from "../../support/userActions";

const FILE_WITH_INVALID_ANGLE = JSON.stringify({
  format: "bend-layout-backup",
  schemaVersion: 1,
  exportedAt: "2027-01-03T10:00:00.000Z",
  settings: {},
  projects: [buildProject(), buildProject({ segments: [buildBend(100, 200)] })],
});

test.each([
  ["an empty file", "", /File not recognised.*empty/],
  ["a PDF", "%PDF-1.7", /File not recognised.*This is a PDF/],
  ["a truncated file", '{"format":"bend-layout-pro', /File not recognised.*incomplete/],
  [
    "an invalid value",
    FILE_WITH_INVALID_ANGLE,
    /File not recognised.*Project 2, segment 1: angle is 200°/,
  ],
  [
    "a newer version",
    '{"format":"bend-layout-project","schemaVersion":2}',
    /Made by a newer Bendmark/,
  ],
])("%s gets its own message and changes nothing", async (_name, text, expectedMessage) => {
  const project = buildElbowProject();
  const device = await renderApp({ projects: [project] });

  await pickImportFile(device, text);

  expect(screen.getByLabelText(/^Dismiss:/)).toHaveTextContent(expectedMessage);
  expect(device.listStoredProjects()).toEqual([project]);
});

test("a refused file is announced with its cause", async () => {
  const device = await renderApp();

  await pickImportFile(device, "");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "File not recognised. The file is empty.",
  );
});

test("an oversized file is refused with the limit", async () => {
  const { services } = await renderApp();
  services.files.pickFile.mockResolvedValueOnce({ status: "tooLarge" });

  await pressButton("Import a file");

  expect(screen.getByLabelText("Dismiss: File is too large")).toHaveTextContent(/50 MB/);
});

test("a cancelled picker returns quietly", async () => {
  const { services } = await renderApp();
  services.files.pickFile.mockResolvedValueOnce({ status: "cancelled" });

  await pressButton("Import a file");

  expect(screen.getByText("No projects yet")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Dismiss:/)).not.toBeOnTheScreen();
});

test("a file that cannot be read is reported", async () => {
  silenceConsole("warn");
  const { services } = await renderApp();
  services.files.pickFile.mockRejectedValueOnce(new Error("permission denied"));

  await pressButton("Import a file");

  expect(screen.getByText("File could not be read")).toBeOnTheScreen();
});

test("an open picker is shown as busy and cannot be opened again", async () => {
  const { services } = await renderApp();
  services.files.pickFile.mockReturnValueOnce(createDeferred<never>().promise);
  await openTab("Settings");

  await pressButton("Import");
  await pressButton("Import");

  expect(screen.getByRole("button", { name: "Import" })).toBeBusy();
  expect(services.files.pickFile).toHaveBeenCalledTimes(1);
});
