import { createBenderStore, type BenderStore } from "./benderStore";
import { migrateDatabase } from "./migrations";
import { createProjectStore, type ProjectStore } from "./projectStore";
import { createSettingsStore, type SettingsStore } from "./settingsStore";
import type { SqlDatabase } from "./sqlDatabase";

export interface Database {
  projects: ProjectStore;
  benders: BenderStore;
  settings: SettingsStore;
  runTransaction(task: () => void): void;
}

/** Migrates the connection `sql` and returns its stores. Throws when it cannot be read. */
export function createDatabase(sql: SqlDatabase): Database {
  migrateDatabase(sql);
  return {
    projects: createProjectStore(sql),
    benders: createBenderStore(sql),
    settings: createSettingsStore(sql),
    runTransaction: (task) => sql.withTransactionSync(task),
  };
}
