import type { SqlDatabase } from "./sqlDatabase";
import { parseJson } from "../../utils/parseJson";
import { settingsSchema, type Settings } from "../../utils/settings/schema";

export interface SettingsStore {
  /** A missing or unreadable setting reads as its default. */
  get(): Settings;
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
      for (const [key, value] of Object.entries(changes)) {
        sql.runSync("INSERT OR REPLACE INTO settings (key, json) VALUES (?, ?)", [
          key,
          JSON.stringify(value),
        ]);
      }
    },
  };
}
