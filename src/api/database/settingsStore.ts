import type { SqlDatabase } from "./sqlDatabase";
import { parseJson } from "../../utils/parseJson";
import { settingsSchema, type Settings } from "../../utils/settings/schema";

export interface SettingsStore {
  /** A missing or unreadable setting reads as its default. */
  get(): Settings;
  /** Writes all of `changes`, or none when it throws. */
  put(changes: Partial<Settings>): void;
}

export function createSettingsStore(sql: SqlDatabase): SettingsStore {
  return {
    get() {
      const readableEntries = sql
        .getAllSync<{ key: string; json: string }>("SELECT key, json FROM settings", [])
        .map(({ key, json }) => [key, parseJson(json)] as const)
        .filter(([key, value]) => settingsSchema.safeParse({ [key]: value }).success);
      return settingsSchema.parse(Object.fromEntries(readableEntries));
    },
    put(changes) {
      const entries = Object.entries(changes);
      if (entries.length === 0) return;
      // One statement is atomic without a transaction, which `restoreBackup` may have open.
      sql.runSync(
        `INSERT OR REPLACE INTO settings (key, json) VALUES ${entries.map(() => "(?, ?)").join(", ")}`,
        entries.flatMap(([key, value]) => [key, JSON.stringify(value)]),
      );
    },
  };
}
