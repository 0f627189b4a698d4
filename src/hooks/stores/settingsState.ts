import { createStore, type StoreApi } from "zustand";

import { tryWrite } from "./tryWrite";
import type { Database } from "../../api/database/database";
import type { Settings } from "../../utils/settings/schema";

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStateStore(database: Database): StoreApi<SettingsState> {
  return createStore((set) => ({
    ...database.settings.get(),
    updateSettings(changes) {
      if (tryWrite("Setting not saved", () => database.settings.put(changes))) set(changes);
    },
  }));
}
