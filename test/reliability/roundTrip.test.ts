import * as fc from "fast-check";

import { IMPORT_MODES, importExportedFile } from "./fileTransfer";
import { libraryArbitrary } from "./libraryArbitrary";
import { createBackupExport, createProjectExport } from "../../src/api/exportFiles";
import { duplicateProject } from "../../src/utils/project/createProject";
import type { Project } from "../../src/utils/project/schema";
import { NO_FILTERS } from "../../src/utils/settings/schema";
import { SEEDED_RUNS } from "../builders/arbitraries";
import { buildElbowProject, buildProject, generateTestId } from "../builders/project";
import { V1_PROJECT } from "../fixtures/v1/expectedLibrary";
import { createTestDatabase, readLibrary, writeLibrary } from "../support/testDatabase";

const SPECIAL_NAMES = ["Hoop <rear> v2", '3/8" line', "Frame [v2]", "50%", "Рама", "Exhaust 👩‍🔧"];

async function exportAsBackup(project: Project) {
  const { database } = await createTestDatabase();
  database.projects.put(project);
  return createBackupExport(database);
}

describe("any valid library", () => {
  it("is equal after a backup, Replace all and a restart, except for the cleared filters", async () => {
    await fc.assert(
      fc.asyncProperty(libraryArbitrary, async (library) => {
        const source = await createTestDatabase();
        const target = await createTestDatabase();
        writeLibrary(source.database, library);

        importExportedFile(target.database, createBackupExport(source.database));

        const restarted = await createTestDatabase(target.exportBytes());
        const { projects, benders, settings } = readLibrary(restarted.database);
        expect(projects).toEqual(library.projects);
        expect(new Set(benders)).toEqual(new Set(library.benders));
        expect(settings).toEqual({ ...library.settings, lastFilters: NO_FILTERS });
        for (const connection of [source, target, restarted]) connection.close();
      }),
      SEEDED_RUNS,
    );
  });
});

describe.each([
  ["a project file", async (project: Project) => createProjectExport(project)],
  ["a backup", exportAsBackup],
])("through %s", (_kind, exportProject) => {
  async function searchAfterImport(project: Project, searchText: string) {
    const { database } = await createTestDatabase();
    importExportedFile(database, await exportProject(project));
    database.projects.put(buildProject({ name: "Hoop rear v2 3/8 line Frame 500 Exhaust" }));
    return database.projects
      .list({ searchText, filters: NO_FILTERS, sort: "newest", offset: 0, limit: 10 })
      .map((record) => record.value);
  }

  it.each(IMPORT_MODES)("%s keeps every field of a project", async (_mode, importContents) => {
    const { database } = await createTestDatabase();
    importExportedFile(database, await exportProject(V1_PROJECT), importContents);
    expect(readLibrary(database).projects).toEqual([V1_PROJECT]);
  });

  it.each(SPECIAL_NAMES)("the name %s stays searchable and unchanged", async (name) => {
    const project = buildElbowProject({ name });
    expect(await searchAfterImport(project, name)).toEqual([project]);
  });

  it("notes containing <!-- stay searchable and unchanged", async () => {
    const project = buildElbowProject({ notes: " Seam <!-- inside\r\n\tthen trim " });
    expect(await searchAfterImport(project, "<!--")).toEqual([project]);
  });
});

describe("a stored duplicate", () => {
  it("keeps the length references, view rotation, mark origin and bender", async () => {
    const { database } = await createTestDatabase();
    database.projects.put(duplicateProject(V1_PROJECT, generateTestId));
    expect(readLibrary(database).projects).toMatchObject([
      {
        segments: V1_PROJECT.segments.map((segment) => ({ ...segment, id: expect.any(String) })),
        viewRotationDeg: 270,
        markOrigin: "middle",
        bender: V1_PROJECT.bender,
      },
    ]);
  });

  it.each(["n", "🔧"])("of a name of 80 × %s can be exported and imported", async (character) => {
    const { database } = await createTestDatabase();
    const copy = duplicateProject(buildProject({ name: character.repeat(80) }), generateTestId);
    importExportedFile(database, createProjectExport(copy));
    expect(readLibrary(database).projects).toEqual([copy]);
  });
});
