import { createStore, type StoreApi } from "zustand";

import type { SettingsState } from "./settingsState";
import { tryWrite } from "./tryWrite";
import type { Database } from "../../api/database/database";
import { addToLibrary, restoreBackup } from "../../api/database/importLibrary";
import type { StoredRecord } from "../../api/database/storedRecord";
import type { Bender } from "../../utils/bender/schema";
import type { IdGenerator } from "../../utils/id";
import type { Project } from "../../utils/project/schema";
import type { LibraryContents } from "../../utils/serialization/fileFormats";

interface LibrarySummary {
  projectCount: number;
  materials: string[];
  benders: StoredRecord<Bender>[];
}

/** Each write returns whether it succeeded, and reports its own failure to the user. */
export interface LibraryActions {
  reload(): void;
  saveProject(project: Project): boolean;
  deleteProject(id: string): boolean;
  saveBender(bender: Bender): boolean;
  deleteBender(id: string): boolean;
  setPendingImport(contents: LibraryContents | null): void;
  addContents(contents: LibraryContents): boolean;
  replaceContents(contents: LibraryContents): boolean;
}

export interface LibraryState extends LibrarySummary {
  /** Increases on each reload, so that lists query again. */
  revision: number;
  /** A validated file that awaits "Add as new" or "Replace all". */
  pendingImport: LibraryContents | null;
  actions: LibraryActions;
}

function readSummary({ projects, benders }: Database): LibrarySummary {
  return {
    projectCount: projects.count(),
    materials: projects.listMaterials(),
    benders: benders.list(),
  };
}

export function createLibraryStore(
  database: Database,
  settingsStore: StoreApi<SettingsState>,
  generateId: IdGenerator,
): StoreApi<LibraryState> {
  return createStore((set) => {
    function reload(): void {
      set(({ revision }) => ({ ...readSummary(database), revision: revision + 1 }));
    }

    function writeAndReload(failureTitle: string, write: () => void): boolean {
      const isWritten = tryWrite(failureTitle, write);
      if (isWritten) reload();
      return isWritten;
    }

    return {
      ...readSummary(database),
      revision: 0,
      pendingImport: null,
      actions: {
        reload,
        saveProject: (project) =>
          writeAndReload("Project not saved", () => database.projects.put(project)),
        deleteProject: (id) =>
          writeAndReload("Project not deleted", () => database.projects.delete(id)),
        saveBender: (bender) =>
          writeAndReload("Bender not saved", () => database.benders.put(bender)),
        deleteBender: (id) =>
          writeAndReload("Bender not deleted", () => database.benders.delete(id)),
        setPendingImport: (pendingImport) => set({ pendingImport }),
        addContents: (contents) =>
          writeAndReload("Import failed", () => addToLibrary(database, contents, generateId)),
        replaceContents(contents) {
          const isWritten = writeAndReload("Import failed", () =>
            restoreBackup(database, contents, generateId),
          );
          if (isWritten) settingsStore.setState(database.settings.get());
          return isWritten;
        },
      },
    };
  });
}
