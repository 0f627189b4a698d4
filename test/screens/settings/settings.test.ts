import { screen } from "expo-router/testing-library";

import { DARK_COLORS } from "../../../src/components/theme/colors";
import { forceRestartApp, renderApp } from "../../support/renderApp";
import { silenceConsole } from "../../support/silenceConsole";
import { chooseOption, openTab, pressButton } from "../../support/userActions";

test("Dark applies to the screens and to the native views", async () => {
  const { services } = await renderApp();
  await openTab("Settings");

  await chooseOption("Dark");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: DARK_COLORS.onSurface,
  });
  expect(services.system.setTheme).toHaveBeenLastCalledWith("dark");
});

test("the units and the theme survive a restart", async () => {
  const device = await renderApp();
  await openTab("Settings");
  await chooseOption("Inches");
  await chooseOption("Dark");

  await forceRestartApp(device);
  await openTab("Settings");

  expect(screen.getByRole("radio", { name: "Inches" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("a setting that cannot be saved is reported and not applied", async () => {
  silenceConsole("warn");
  const device = await renderApp();
  await openTab("Settings");
  device.failWrites(true);

  await chooseOption("Inches");

  expect(screen.getByText("Setting not saved")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Millimeters" })).toBeChecked();
});

test("About has the offline statement, the note on phone backups and the disclaimer", async () => {
  await renderApp();
  await openTab("Settings");

  await pressButton("About Bendmark");

  expect(screen.getByText(/never uses the internet/)).toBeOnTheScreen();
  expect(screen.getByText(/iPhone’s own backup/)).toBeOnTheScreen();
  expect(screen.getByText(/^Results use the pipe centerline only/)).toBeOnTheScreen();
});
