import { screen } from "expo-router/testing-library";

import { buildProject } from "../../builders/project";
import { listProjectNames } from "../../support/projectList";
import { createDevice, launchApp } from "../../support/renderApp";
import { silenceConsole } from "../../support/silenceConsole";
import { pressButton } from "../../support/userActions";

test("a database that fails to open gets an error screen, and Retry finds the data", async () => {
  silenceConsole("warn");
  const device = await createDevice({ projects: [buildProject()] });
  device.services.openDatabase.mockImplementationOnce(() => {
    throw new Error("database is locked");
  });
  await launchApp(device);
  expect(screen.getByText("Your projects could not be opened")).toBeOnTheScreen();

  await pressButton("Retry");

  expect(listProjectNames()).toEqual(["Frame A"]);
});

test("a rendering error gets an error screen, and Try again recovers", async () => {
  silenceConsole("error");
  const device = await createDevice({ projects: [buildProject()] });
  const listSpy = jest.spyOn(device.database.projects, "list").mockImplementation(() => {
    throw new Error("disk I/O error");
  });
  await launchApp(device);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  listSpy.mockRestore();
  await pressButton("Try again");

  expect(listProjectNames()).toEqual(["Frame A"]);
});

test.each([
  ["/projects/missing", "Project not found"],
  ["/projects/missing/marks", "Project not found"],
  ["/export/missing", "Project not found"],
  ["/unknown/route", "Nothing here"],
])("%s says “%s” and leads to the project list", async (url, expectedTitle) => {
  await launchApp(await createDevice(), url);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  await pressButton("Go to projects");

  expect(screen.getByText("No projects yet")).toBeOnTheScreen();
});

test("the import route without a picked file leads to Settings", async () => {
  await launchApp(await createDevice(), "/import");

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});
