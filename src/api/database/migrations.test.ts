import { migrateDatabase } from "./migrations";
import type { SqlDatabase } from "./sqlDatabase";
import { buildElbowProject } from "../../../test/builders/project";
import { createTestDatabase, openTestConnection } from "../../../test/support/testDatabase";

function readSchema(sql: SqlDatabase) {
  const [row] = sql.getAllSync<{ user_version: number }>("PRAGMA user_version", []);
  const tables = sql.getAllSync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    [],
  );
  return { version: row?.user_version, tableNames: tables.map((table) => table.name) };
}

const CURRENT_SCHEMA = { version: 1, tableNames: ["benders", "projects", "settings"] };

describe("migrateDatabase", () => {
  it("creates the tables and sets user_version in a new database", async () => {
    const { sql } = await openTestConnection();
    migrateDatabase(sql);
    expect(readSchema(sql)).toEqual(CURRENT_SCHEMA);
  });

  it("writes nothing to a current database, so that it opens on a full disk", async () => {
    const { exportBytes } = await createTestDatabase();
    const { sql, getWriteCount } = await openTestConnection(exportBytes());
    migrateDatabase(sql);
    expect(getWriteCount()).toBe(0);
  });

  it("rolls back the tables when setting user_version fails", async () => {
    const { sql, failWriteAfter } = await openTestConnection();
    failWriteAfter(1);
    expect(() => migrateDatabase(sql)).toThrow("disk is full");
    expect(readSchema(sql)).toEqual({ version: 0, tableNames: [] });
  });

  it("rolls back the earlier statements of a migration whose last statement fails", async () => {
    const { sql } = await openTestConnection();
    sql.execSync("CREATE TABLE settings (value)");
    expect(() => migrateDatabase(sql)).toThrow("already exists");
    expect(readSchema(sql)).toEqual({ version: 0, tableNames: ["settings"] });
  });

  it("succeeds when retried after a failure", async () => {
    const { sql, failWriteAfter } = await openTestConnection();
    failWriteAfter(1);
    expect(() => migrateDatabase(sql)).toThrow("disk is full");
    migrateDatabase(sql);
    expect(readSchema(sql)).toEqual(CURRENT_SCHEMA);
  });

  it("refuses a newer database without changing a byte", async () => {
    const { database, sql, exportBytes } = await createTestDatabase();
    database.projects.put(buildElbowProject());
    sql.execSync("PRAGMA user_version = 99");
    const originalBytes = exportBytes();

    expect(() => migrateDatabase(sql)).toThrow("user_version 99 is newer");
    expect(Buffer.compare(exportBytes(), originalBytes)).toBe(0);
  });

  it("refuses a corrupt file without resetting it", async () => {
    const { sql, getWriteCount } = await openTestConnection(new Uint8Array(4096).fill(7));
    expect(() => migrateDatabase(sql)).toThrow("file is not a database");
    expect(getWriteCount()).toBe(0);
  });
});
