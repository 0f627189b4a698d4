import type { Database } from "./database";
import { getReadableValues } from "./storedRecord";
import { areBendersIdentical } from "../../utils/bender/compareBenders";
import type { Bender } from "../../utils/bender/schema";
import type { IdGenerator } from "../../utils/id";
import type { Project } from "../../utils/project/schema";
import type { LibraryContents } from "../../utils/serialization/fileFormats";
import { assignUniqueIds, assignUniqueProjectIds } from "../../utils/serialization/uniqueIds";
import { NO_FILTERS } from "../../utils/settings/schema";

/** Returns the stored id of each of `benders`, by its id in the file. */
function addBenders(
  database: Database,
  benders: readonly Bender[],
  generateId: IdGenerator,
): Map<string, string> {
  const records = database.benders.list();
  const savedBenders = getReadableValues(records);
  const usedIds = new Set(records.map((record) => record.id));
  const storedIds = new Map<string, string>();
  for (const bender of benders) {
    const identicalBender = savedBenders.find((saved) => areBendersIdentical(saved, bender));
    const id = identicalBender?.id ?? (usedIds.has(bender.id) ? generateId() : bender.id);
    if (!identicalBender) database.benders.put({ ...bender, id });
    usedIds.add(id);
    storedIds.set(bender.id, id);
  }
  return storedIds;
}

/** The id in a project's copy of a bender selects the saved bender whose updates it is offered. */
function relinkBender(project: Project, storedIds: ReadonlyMap<string, string>): Project {
  const { bender } = project;
  return { ...project, bender: bender && { ...bender, id: storedIds.get(bender.id) ?? bender.id } };
}

/** "Add as new": writes all of `contents` beside the existing library, or nothing when it throws. */
export function addToLibrary(
  database: Database,
  { projects, benders = [] }: LibraryContents,
  generateId: IdGenerator,
): void {
  const isAvailable = (id: string): boolean => database.projects.getJson(id) === null;
  database.runTransaction(() => {
    const storedBenderIds = addBenders(database, benders, generateId);
    for (const project of assignUniqueProjectIds(projects, generateId, isAvailable)) {
      database.projects.put(relinkBender(project, storedBenderIds));
    }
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
