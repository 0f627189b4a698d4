import initSqlJs from "sql.js";

import { adaptSqlJsDatabase } from "../../dev/sqlJsDatabase";
import { createDatabase, type Database } from "../../src/api/database/database";
import type { SqlDatabase } from "../../src/api/database/sqlDatabase";
import { getReadableValues } from "../../src/api/database/storedRecord";
import type { LibraryContents } from "../../src/utils/serialization/fileFormats";

export interface TestConnection {
  sql: SqlDatabase;
  /** While `isFailing`, every write statement throws. Reads keep working. */
  failWrites(isFailing: boolean): void;
  /** Lets `statementCount` more write statements succeed, then fails the next one only. */
  failWriteAfter(statementCount: number): void;
  /** The number of write statements attempted since the connection was opened. */
  getWriteCount(): number;
  /** The database file, for opening again as after a restart. */
  exportBytes(): Uint8Array;
  close(): void;
}

export interface TestDatabase extends TestConnection {
  database: Database;
  /** Truncates the JSON of one row, which then reads as damaged. */
  damageRow(table: "projects" | "benders", id: string): void;
}

/** Opens real SQLite in memory without migrating it: empty, or a copy of the file `bytes`. */
export async function openTestConnection(bytes?: Uint8Array): Promise<TestConnection> {
  const sqlJs = await initSqlJs();
  // sql.js writes into the array that it is given.
  const connection = new sqlJs.Database(bytes && new Uint8Array(bytes));
  const adapter = adaptSqlJsDatabase(connection);
  let areWritesFailing = false;
  let writeCount = 0;
  let failingWriteIndex: number | null = null;

  function recordWrite(): void {
    const isFailing = areWritesFailing || writeCount === failingWriteIndex;
    writeCount += 1;
    if (isFailing) throw new Error("database or disk is full");
  }

  return {
    sql: {
      ...adapter,
      execSync(statement) {
        recordWrite();
        adapter.execSync(statement);
      },
      runSync(statement, parameters) {
        recordWrite();
        return adapter.runSync(statement, parameters);
      },
    },
    failWrites(isFailing) {
      areWritesFailing = isFailing;
    },
    failWriteAfter(statementCount) {
      failingWriteIndex = writeCount + statementCount;
    },
    getWriteCount: () => writeCount,
    exportBytes: () => connection.export(),
    close: () => connection.close(),
  };
}

/** Opens the app's migrated database on real SQLite: empty, or a copy of the file `bytes`. */
export async function createTestDatabase(bytes?: Uint8Array): Promise<TestDatabase> {
  const connection = await openTestConnection(bytes);
  return {
    ...connection,
    database: createDatabase(connection.sql),
    damageRow(table, id) {
      connection.sql.runSync(`UPDATE ${table} SET json = substr(json, 1, 20) WHERE id = ?`, [id]);
    },
  };
}

export function writeLibrary(database: Database, contents: Partial<LibraryContents>): void {
  for (const project of contents.projects ?? []) database.projects.put(project);
  for (const bender of contents.benders ?? []) database.benders.put(bender);
  if (contents.settings) database.settings.put(contents.settings);
}

/** All readable contents: projects in the order written, benders by name, and the settings. */
export function readLibrary(database: Database) {
  return {
    projects: getReadableValues(database.projects.listAll()),
    benders: getReadableValues(database.benders.list()),
    settings: database.settings.get(),
  };
}
