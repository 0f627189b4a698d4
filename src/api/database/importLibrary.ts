import type { Database } from "./database";
import { getReadableValues } from "./storedRecord";
import { areBendersIdentical } from "../../utils/bender/compareBenders";
import type { Bender } from "../../utils/bender/schema";
import type { IdGenerator } from "../../utils/id";
import type { LibraryContents } from "../../utils/serialization/fileFormats";
import { assignUniqueIds, assignUniqueProjectIds } from "../../utils/serialization/uniqueIds";
import { NO_FILTERS } from "../../utils/settings/schema";

function addBenders(database: Database, benders: readonly Bender[], generateId: IdGenerator): void {
  const records = database.benders.list();
  const savedBenders = getReadableValues(records);
  const newBenders = benders.filter(
    (bender) => !savedBenders.some((saved) => areBendersIdentical(saved, bender)),
  );
  const isAvailable = (id: string): boolean => records.every((record) => record.id !== id);
  for (const bender of assignUniqueIds(newBenders, generateId, isAvailable)) {
    database.benders.put(bender);
  }
}

/** "Add as new": writes all of `contents` beside the existing library, or nothing when it throws. */
export function addToLibrary(
  database: Database,
  { projects, benders = [] }: LibraryContents,
  generateId: IdGenerator,
): void {
  const isAvailable = (id: string): boolean => database.projects.getUpdatedAtMs(id) === null;
  database.runTransaction(() => {
    for (const project of assignUniqueProjectIds(projects, generateId, isAvailable)) {
      database.projects.put(project);
    }
    addBenders(database, benders, generateId);
  });
}

/** "Replace all": replaces each table that `contents` holds, or nothing when it throws. */
export function restoreBackup(
  database: Database,
  { projects, benders, settings }: LibraryContents,
  generateId: IdGenerator,
): void {
  database.runTransaction(() => {
    database.projects.replaceAll(assignUniqueProjectIds(projects, generateId));
    if (benders) database.benders.replaceAll(assignUniqueIds(benders, generateId));
    // A restored filter could hide the projects that were just restored.
    if (settings) database.settings.put({ ...settings, lastFilters: NO_FILTERS });
  });
}
