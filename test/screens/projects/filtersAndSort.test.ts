import { fireEvent, screen } from "expo-router/testing-library";

import { buildBend, buildProject, buildStraight } from "../../builders/project";
import { listProjectNames } from "../../support/projectList";
import { forceRestartApp, renderApp } from "../../support/renderApp";
import { chooseOption, pressButton } from "../../support/userActions";

function createPastTimestamp(ageInDays: number): string {
  return new Date(Date.now() - ageInDays * 24 * 60 * 60 * 1000).toISOString();
}

const PROJECTS = [
  buildProject({
    name: "Hoop 10",
    material: "Steel",
    segments: [buildBend(100, 90)],
    updatedAt: createPastTimestamp(20),
  }),
  buildProject({
    name: "Hoop 2",
    material: "steel",
    segments: [buildStraight(900)],
    updatedAt: createPastTimestamp(2),
  }),
  buildProject({
    name: "arch",
    material: "Copper",
    segments: [buildStraight(500)],
    updatedAt: createPastTimestamp(40),
  }),
];

test("the newest project comes first by default", async () => {
  await renderApp({ projects: PROJECTS });

  expect(listProjectNames()).toEqual(["Hoop 2", "Hoop 10", "arch"]);
});

test.each([
  ["Oldest", ["arch", "Hoop 10", "Hoop 2"]],
  ["Name A–Z", ["arch", "Hoop 2", "Hoop 10"]],
  ["Name Z–A", ["Hoop 10", "Hoop 2", "arch"]],
  ["Shortest blank", ["Hoop 10", "arch", "Hoop 2"]],
  ["Longest blank", ["Hoop 2", "arch", "Hoop 10"]],
])("the list sorts by %s", async (sort, expectedNames) => {
  await renderApp({ projects: PROJECTS });

  await pressButton(/^Sort by/);
  await chooseOption(sort);

  expect(listProjectNames()).toEqual(expectedNames);
});

test.each([
  ["Material", "Steel", ["Hoop 2", "Hoop 10"]],
  ["Modified", "Last 7 days", ["Hoop 2"]],
  ["Modified", "Last 30 days", ["Hoop 2", "Hoop 10"]],
])(
  "the filter %s: %s narrows the list and stays visible",
  async (filter, option, expectedNames) => {
    await renderApp({ projects: PROJECTS });

    await pressButton(filter);
    await chooseOption(option);

    expect(listProjectNames()).toEqual(expectedNames);
    expect(screen.getByRole("button", { name: option })).toBeSelected();
  },
);

test("Has bends hides the projects without a bend", async () => {
  await renderApp({ projects: PROJECTS });

  await pressButton("Has bends");

  expect(listProjectNames()).toEqual(["Hoop 10"]);
});

test("the sort and the filters survive a restart", async () => {
  const device = await renderApp({ projects: PROJECTS });
  await pressButton(/^Sort by/);
  await chooseOption("Oldest");
  await pressButton("Material");
  await chooseOption("Steel");

  await forceRestartApp(device);

  expect(listProjectNames()).toEqual(["Hoop 10", "Hoop 2"]);
});

test("reaching the end of the list loads the next page", async () => {
  await renderApp({ projects: Array.from({ length: 25 }, () => buildProject()) });
  expect(screen.getByLabelText("Project list").props.data.length).toBeLessThan(25);

  fireEvent(screen.getByLabelText("Project list"), "endReached");

  expect(screen.getByLabelText("Project list").props.data).toHaveLength(25);
});
