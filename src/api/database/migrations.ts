import type { SqlDatabase } from "./sqlDatabase";

/** Entry n upgrades `user_version` n to n + 1. Append only: released entries never change. */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE projects (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     name_sort_key TEXT NOT NULL,
     material TEXT,
     material_key TEXT,
     bend_count INTEGER NOT NULL,
     blank_mm REAL,
     updated_at_ms INTEGER NOT NULL,
     search_text TEXT NOT NULL,
     notes TEXT NOT NULL,
     json TEXT NOT NULL
   );
   CREATE INDEX projects_by_updated_at ON projects (updated_at_ms, id);
   CREATE INDEX projects_by_name ON projects (name_sort_key, id);
   CREATE INDEX projects_by_blank ON projects (blank_mm, id);
   CREATE INDEX projects_by_material ON projects (material_key, material);
   CREATE TABLE benders (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     name_sort_key TEXT NOT NULL,
     json TEXT NOT NULL
   );
   CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL);`,
];

export function migrateDatabase(sql: SqlDatabase): void {
  const [row] = sql.getAllSync<{ user_version: number }>("PRAGMA user_version", []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version ${version} is newer than the supported ${MIGRATIONS.length}`);
  }
  MIGRATIONS.slice(version).forEach((migration, index) => {
    sql.withTransactionSync(() => {
      sql.execSync(migration);
      // PRAGMA accepts no bound parameter.
      sql.execSync(`PRAGMA user_version = ${version + index + 1}`);
    });
  });
}
