import { readFileSync } from "node:fs";
import { join } from "node:path";

import { parseFileBytes } from "./fileTransfer";
import { FIXTURE_FILE_NAMES, readFixture } from "./readFixture";
import type { SqlDatabase } from "../../src/api/database/sqlDatabase";
import { computeLayout } from "../../src/utils/geometry/computeLayout";
import { SCHEMA_VERSION } from "../../src/utils/project/schema";
import { parseImportFile } from "../../src/utils/serialization/parseImportFile";
import { unwrapValue } from "../builders/unwrap";
import { V1_LIBRARY, V1_PROJECT } from "../fixtures/v1/expectedLibrary";
import {
  createTestDatabase,
  openTestConnection,
  readLibrary,
  writeLibrary,
} from "../support/testDatabase";

function listVersions(latestVersion: number): number[] {
  return Array.from({ length: latestVersion }, (_, index) => index + 1);
}

function readUserVersion(sql: SqlDatabase): number {
  return sql.getAllSync<{ user_version: number }>("PRAGMA user_version", [])[0]?.user_version ?? 0;
}

describe("version 1", () => {
  it("reads the project file", () => {
    expect(unwrapValue(parseFileBytes(readFixture(1, "project.json")))).toEqual({
      projects: [V1_PROJECT],
    });
  });

  it("reads the backup", () => {
    expect(unwrapValue(parseFileBytes(readFixture(1, "backup.json")))).toEqual({
      ...V1_LIBRARY,
      exportedAt: "2027-01-09T12:00:00.000Z",
    });
  });

  it("reads the database", async () => {
    const { database } = await createTestDatabase(readFixture(1, "database.sqlite"));
    expect(readLibrary(database)).toEqual(V1_LIBRARY);
  });

  // A failure means that a table, or the computation of a derived column, needs a new migration.
  it.each([
    ["tables and indexes", "SELECT name, sql FROM sqlite_schema ORDER BY name"],
    [
      "search, filter and sort columns",
      `SELECT name_sort_key, material_key, bend_count, round(blank_mm, 6), updated_at_ms, search_text
       FROM projects ORDER BY id`,
    ],
  ])("migrates to the same %s as a new database has", async (_description, statement) => {
    const migrated = await createTestDatabase(readFixture(1, "database.sqlite"));
    const created = await createTestDatabase();
    writeLibrary(created.database, V1_LIBRARY);
    expect(migrated.sql.getAllSync(statement, [])).toEqual(created.sql.getAllSync(statement, []));
  });
});

describe("fixture coverage", () => {
  it.each(FIXTURE_FILE_NAMES)("has a %s for every schema version", (fileName) => {
    for (const version of listVersions(SCHEMA_VERSION)) {
      expect(JSON.parse(readFixture(version, fileName).toString()).schemaVersion).toBe(version);
    }
  });

  it("has a database for every migration", async () => {
    expect.hasAssertions();
    const { sql } = await createTestDatabase();
    for (const version of listVersions(readUserVersion(sql))) {
      const fixture = await openTestConnection(readFixture(version, "database.sqlite"));
      expect(readUserVersion(fixture.sql)).toBe(version);
    }
  });

  // An older app drops unknown keys, so a new field needs a new schema version.
  it("has every current field in the latest backup", () => {
    const bytes = readFixture(SCHEMA_VERSION, "backup.json");
    expect(JSON.parse(bytes.toString())).toMatchObject(unwrapValue(parseFileBytes(bytes)));
  });
});

describe("docs/file-formats.md", () => {
  const page = readFileSync(join(__dirname, "../../docs/file-formats.md"), "utf8");
  const [projectExample = "", backupExample = ""] = Array.from(
    page.matchAll(/```json(.*?)```/gs),
    (match) => match[1],
  );

  it("has a project example with the stated blank length", () => {
    const { projects } = unwrapValue(parseImportFile(projectExample));
    expect(projects.map((project) => computeLayout(project).blankMm)).toEqual([
      expect.closeTo(757.08),
    ]);
  });

  it("has a backup example that imports", () => {
    expect(unwrapValue(parseImportFile(backupExample))).toMatchObject({
      settings: { units: "in" },
      benders: [{ name: "Shop bender" }],
    });
  });

  it("names every key of the latest backup", () => {
    const backupText = readFixture(SCHEMA_VERSION, "backup.json").toString();
    const keys = Array.from(backupText.matchAll(/"(\w+)":/g), (match) => match[1]);
    expect(keys.filter((key) => !page.includes(`\`${key}\``))).toEqual([]);
  });
});
