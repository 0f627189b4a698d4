import { createContext } from "react";
import { useStore, type StoreApi } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Database } from "../api/database/database";
import type { Services } from "../api/services";
import { createLibraryStore, type LibraryActions, type LibraryState } from "./stores/libraryState";
import { createSettingsStateStore, type SettingsState } from "./stores/settingsState";
import { useRequiredContext } from "./useRequiredContext";
import { getReadableValues } from "../api/database/storedRecord";
import type { Bender } from "../utils/bender/schema";
import type { LengthFormat } from "../utils/units/units";

/** The state that lives as long as the app. The root layout provides it. */
interface AppStores {
  database: Database;
  settingsStore: StoreApi<SettingsState>;
  libraryStore: StoreApi<LibraryState>;
}

export const AppStoresContext = createContext<AppStores | null>(null);

/** Returns null when the database cannot be opened or read. */
export function openAppStores(services: Services): AppStores | null {
  try {
    const database = services.openDatabase();
    const settingsStore = createSettingsStateStore(database);
    return {
      database,
      settingsStore,
      libraryStore: createLibraryStore(database, settingsStore, services.generateId),
    };
  } catch (error) {
    console.warn("Database open failed", error);
    return null;
  }
}

function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, "AppStoresContext");
}

export function useDatabase(): Database {
  return useAppStores().database;
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useAppStores().settingsStore, selector);
}

export function useLengthFormat(): LengthFormat {
  return useSettings(useShallow(({ units, inchFormat }) => ({ units, inchFormat })));
}

export function useLibrary<Value>(selector: (state: LibraryState) => Value): Value {
  return useStore(useAppStores().libraryStore, selector);
}

export function useLibraryActions(): LibraryActions {
  return useLibrary((state) => state.actions);
}

export function useSavedBenders(): Bender[] {
  return getReadableValues(useLibrary((state) => state.benders));
}
