import { IMPORT_MODES } from "./fileTransfer";
import { DEFAULT_SETTINGS } from "../../src/utils/settings/schema";
import { buildBender, buildElbowProject, generateTestId } from "../builders/project";
import { V1_LIBRARY, V1_PROJECT } from "../fixtures/v1/expectedLibrary";
import {
  createTestDatabase,
  readLibrary,
  writeLibrary,
  type TestDatabase,
} from "../support/testDatabase";

const backup = {
  projects: [buildElbowProject(), { ...V1_PROJECT, name: "Same id" }, buildElbowProject()],
  benders: [buildBender({ name: "A" }), buildBender({ name: "B" })],
  settings: DEFAULT_SETTINGS,
};

async function openOldLibrary(): Promise<TestDatabase> {
  const testDatabase = await createTestDatabase();
  writeLibrary(testDatabase.database, V1_LIBRARY);
  return testDatabase;
}

async function expectOldLibrary({ database, exportBytes }: TestDatabase): Promise<void> {
  expect(readLibrary(database)).toEqual(V1_LIBRARY);
  const restarted = await createTestDatabase(exportBytes());
  expect(readLibrary(restarted.database)).toEqual(V1_LIBRARY);
}

describe.each(IMPORT_MODES)("%s", (_mode, importContents) => {
  async function countImportStatements(): Promise<number> {
    const { database, getWriteCount } = await openOldLibrary();
    const initialWriteCount = getWriteCount();
    importContents(database, backup, generateTestId);
    return getWriteCount() - initialWriteCount;
  }

  it("leaves the old library whole when any one statement fails", async () => {
    const statementCount = await countImportStatements();
    expect(statementCount).toBeGreaterThanOrEqual(backup.projects.length + backup.benders.length);

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
      const library = await openOldLibrary();
      library.failWriteAfter(statementIndex);
      expect(() => importContents(library.database, backup, generateTestId)).toThrow(
        "disk is full",
      );
      await expectOldLibrary(library);
    }
  });

  it("leaves the old library whole when SQLite runs out of pages", async () => {
    const library = await openOldLibrary();
    // SQLite raises a limit below the current page count to that count.
    library.sql.execSync("PRAGMA max_page_count = 1");
    const projects = Array.from({ length: 50 }, () =>
      buildElbowProject({ notes: "n".repeat(1000) }),
    );

    expect(() =>
      importContents(library.database, { ...backup, projects }, generateTestId),
    ).toThrow();
    await expectOldLibrary(library);
  });

  it("succeeds when retried after a failure", async () => {
    const { database, failWriteAfter } = await openOldLibrary();
    failWriteAfter(2);
    expect(() => importContents(database, backup, generateTestId)).toThrow("disk is full");

    importContents(database, backup, generateTestId);

    expect(readLibrary(database).projects.slice(-3)).toMatchObject([
      { name: "Frame A" },
      { name: "Same id" },
      { name: "Frame A" },
    ]);
  });
});
