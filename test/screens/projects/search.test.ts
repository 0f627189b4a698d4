import { screen } from "expo-router/testing-library";

import { buildProject } from "../../builders/project";
import { listProjectNames, searchProjects } from "../../support/projectList";
import { renderApp } from "../../support/renderApp";
import { advanceTime, pressButton } from "../../support/userActions";

const PROJECTS = [
  buildProject({ name: "Handrail", material: "Stainless 304", notes: "North stair" }),
  buildProject({ name: "Café table", material: "Steel" }),
  buildProject({ name: "50% scale" }),
  buildProject({ name: "500 hoop" }),
  buildProject({ name: "Рама" }),
];

test.each([
  ["the name", "hand", "Handrail"],
  ["the material", "304", "Handrail"],
  ["the notes", "stair", "Handrail"],
  ["every word, in any order", "table st", "Café table"],
  ["text without its accents", "cafe", "Café table"],
  ["a percent sign literally", "50%", "50% scale"],
  ["Cyrillic in another case", "рама", "Рама"],
])("the search matches %s", async (_name, text, expectedName) => {
  await renderApp({ projects: PROJECTS });

  await searchProjects(text);

  expect(listProjectNames()).toEqual([expectedName]);
});

test("No matches offers to clear the search and the filters", async () => {
  await renderApp({ projects: PROJECTS });
  await pressButton("Has bends");
  await searchProjects("gate");
  expect(screen.getByText("No matches")).toBeOnTheScreen();

  await pressButton("Clear filters");
  await advanceTime(300);

  expect(listProjectNames()).toHaveLength(PROJECTS.length);
});
