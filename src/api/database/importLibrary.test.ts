import type { Database } from "./database";
import { addToLibrary, restoreBackup } from "./importLibrary";
import {
  buildBender,
  buildElbowProject,
  buildProject,
  buildStraight,
  generateTestId,
} from "../../../test/builders/project";
import {
  createTestDatabase,
  readLibrary,
  writeLibrary,
  type TestDatabase,
} from "../../../test/support/testDatabase";
import { DEFAULT_SETTINGS, NO_FILTERS, type Settings } from "../../utils/settings/schema";

const savedProject = buildElbowProject({ name: "Saved" });
const savedBender = buildBender({ name: "Saved bender" });
const savedSettings: Settings = { ...DEFAULT_SETTINGS, theme: "light" };
const fileSettings: Settings = {
  units: "in",
  inchFormat: "1/16",
  theme: "dark",
  lastSort: "longest",
  lastFilters: { material: "Copper", hasBends: true, modifiedWithinDays: 7 },
};

let database: Database;
let damageRow: TestDatabase["damageRow"];

beforeEach(async () => {
  ({ database, damageRow } = await createTestDatabase());
  writeLibrary(database, {
    projects: [savedProject],
    benders: [savedBender],
    settings: savedSettings,
  });
});

function findProjects(name: string) {
  return readLibrary(database).projects.filter((project) => project.name === name);
}

describe("addToLibrary", () => {
  it("adds a project with its ids and timestamps beside the saved ones", () => {
    const project = buildElbowProject({
      createdAt: "2020-01-01T00:00:00Z",
      updatedAt: "2021-01-01T00:00:00Z",
    });
    addToLibrary(database, { projects: [project] }, generateTestId);
    expect(readLibrary(database).projects).toEqual([savedProject, project]);
  });

  it("keeps both projects when their ids clash", () => {
    addToLibrary(database, { projects: [{ ...savedProject, name: "Imported" }] }, generateTestId);
    expect(readLibrary(database).projects).toMatchObject([savedProject, { name: "Imported" }]);
  });

  it("regenerates the segment ids of a project whose id clashes", () => {
    addToLibrary(database, { projects: [savedProject] }, generateTestId);
    const segments = findProjects("Saved").flatMap((project) => project.segments);
    expect(new Set(segments.map((segment) => segment.id)).size).toBe(6);
  });

  it("does not overwrite a damaged project that has the same id", () => {
    damageRow("projects", savedProject.id);
    addToLibrary(database, { projects: [savedProject] }, generateTestId);
    expect(database.projects.listAll()).toMatchObject([
      { id: savedProject.id, value: null },
      { value: { name: "Saved" } },
    ]);
  });

  it("leaves the settings alone", () => {
    addToLibrary(database, { projects: [], settings: fileSettings }, generateTestId);
    expect(database.settings.get()).toEqual(savedSettings);
  });

  it("adds the file's benders", () => {
    const bender = buildBender({ name: "Imported bender" });
    addToLibrary(database, { projects: [], benders: [bender] }, generateTestId);
    expect(readLibrary(database).benders).toEqual([bender, savedBender]);
  });

  it("skips a bender that equals a saved one in everything but its id", () => {
    const benders = [savedBender, { ...savedBender, id: "other" }];
    addToLibrary(database, { projects: [], benders }, generateTestId);
    expect(readLibrary(database).benders).toEqual([savedBender]);
  });

  it("keeps both calibrations of a bender whose id clashes", () => {
    const bender = { ...savedBender, markOffsetMm: 5 };
    addToLibrary(database, { projects: [], benders: [bender] }, () => "generated");
    expect(readLibrary(database).benders).toEqual([savedBender, { ...bender, id: "generated" }]);
  });

  it.each([
    ["got a new id", { ...savedBender, markOffsetMm: 5 }, "generated"],
    ["was skipped as identical", { ...savedBender, id: "other" }, savedBender.id],
  ])("keeps a project linked to its bender that %s", (_outcome, bender, expectedId) => {
    const projects = [buildProject({ name: "Imported", bender })];
    addToLibrary(database, { projects, benders: [bender] }, () => "generated");
    expect(findProjects("Imported")[0]?.bender).toEqual({ ...bender, id: expectedId });
  });

  it("does not overwrite a damaged bender that has the same id", () => {
    damageRow("benders", savedBender.id);
    addToLibrary(database, { projects: [], benders: [savedBender] }, () => "generated");
    expect(database.benders.list()).toMatchObject([
      { id: savedBender.id, value: null },
      { id: "generated" },
    ]);
  });

  it("does not save the bender copy inside a project as a bender", () => {
    addToLibrary(database, { projects: [buildProject({ bender: buildBender() })] }, generateTestId);
    expect(readLibrary(database).benders).toEqual([savedBender]);
  });
});

describe("restoreBackup", () => {
  it("replaces the projects, keeping the file's ids", () => {
    database.projects.put(buildProject({ name: "Not in the file" }));
    const projects = [{ ...savedProject, name: "Restored" }, buildElbowProject()];
    restoreBackup(database, { projects }, generateTestId);
    expect(readLibrary(database).projects).toEqual(projects);
  });

  it("restores the settings with the filters cleared", () => {
    restoreBackup(database, { projects: [], settings: fileSettings }, generateTestId);
    expect(database.settings.get()).toEqual({ ...fileSettings, lastFilters: NO_FILTERS });
  });

  it("leaves the settings alone for a project file", () => {
    restoreBackup(database, { projects: [buildProject()] }, generateTestId);
    expect(database.settings.get()).toEqual(savedSettings);
  });

  it.each([
    ["other benders", [buildBender()]],
    ["an empty benders array", []],
  ])("replaces the benders when the file has %s", (_description, benders) => {
    restoreBackup(database, { projects: [], benders }, generateTestId);
    expect(readLibrary(database).benders).toEqual(benders);
  });

  it("keeps the benders when the file has no benders key", () => {
    restoreBackup(database, { projects: [], settings: fileSettings }, generateTestId);
    expect(readLibrary(database).benders).toEqual([savedBender]);
  });
});

describe.each([
  ["addToLibrary", addToLibrary],
  ["restoreBackup", restoreBackup],
])("%s with unusable ids in the file", (_name, importContents) => {
  it("keeps both projects that share an id", () => {
    const project = buildProject({ name: "Imported" });
    importContents(database, { projects: [project, project] }, () => "generated");
    expect(findProjects("Imported")).toEqual([project, { ...project, id: "generated" }]);
  });

  it("keeps both segments that share an id", () => {
    const segment = buildStraight(100);
    const project = buildProject({ name: "Imported", segments: [segment, segment] });
    importContents(database, { projects: [project] }, () => "generated");
    expect(findProjects("Imported")[0]?.segments).toEqual([
      segment,
      { ...segment, id: "generated" },
    ]);
  });

  it("keeps both benders that share an id", () => {
    const benders = [buildBender({ id: "1", name: "A" }), buildBender({ id: "1", name: "B" })];
    importContents(database, { projects: [], benders }, () => "generated");
    expect(database.benders.list().slice(0, 2)).toMatchObject([
      { id: "1", name: "A" },
      { id: "generated", name: "B" },
    ]);
  });

  it.each(["new", "index", "job/7", "a b", "..", "50%"])(
    "regenerates the project id %j, which no route can open",
    (id) => {
      importContents(
        database,
        { projects: [buildProject({ id, name: "Imported" })] },
        () => "generated",
      );
      expect(findProjects("Imported")).toMatchObject([{ id: "generated" }]);
    },
  );
});
