import type { ProjectStore } from "../../src/api/database/projectStore";
import type { StoredRecord } from "../../src/api/database/storedRecord";
import { computeLayout } from "../../src/utils/geometry/computeLayout";
import { getTimeDaysAgoMs, type ProjectQuery } from "../../src/utils/library/projectQuery";
import {
  createNameSortKey,
  createSearchText,
  foldText,
  splitSearchWords,
} from "../../src/utils/library/textKeys";
import { projectSchema, type Project } from "../../src/utils/project/schema";
import type { ProjectSort } from "../../src/utils/settings/schema";

export interface MemoryProjectStore extends ProjectStore {
  /** Makes the next `put`, `delete` or `replaceAll` throw and change nothing. */
  failNextWrite(): void;
}

type SortKey = string | number;

function getUpdatedAtMs(project: Project): number {
  return Date.parse(project.updatedAt);
}

function getBlankMm(project: Project): number | null {
  const layout = computeLayout(project);
  return layout.hasTooShortStraight ? null : layout.blankMm;
}

/** A project without a blank length sorts last in both directions. */
const ORDERS: Record<ProjectSort, { getKey(project: Project): SortKey; sign: 1 | -1 }> = {
  newest: { getKey: getUpdatedAtMs, sign: -1 },
  oldest: { getKey: getUpdatedAtMs, sign: 1 },
  nameAscending: { getKey: (project) => createNameSortKey(project.name), sign: 1 },
  nameDescending: { getKey: (project) => createNameSortKey(project.name), sign: -1 },
  shortest: { getKey: (project) => getBlankMm(project) ?? Infinity, sign: 1 },
  longest: { getKey: (project) => getBlankMm(project) ?? -Infinity, sign: -1 },
};

function compareKeys(left: SortKey, right: SortKey): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function sortProjects(projects: Project[], sort: ProjectSort): Project[] {
  const { getKey, sign } = ORDERS[sort];
  return projects.sort(
    (left, right) =>
      sign * (compareKeys(getKey(left), getKey(right)) || compareKeys(left.id, right.id)),
  );
}

function matchesQuery(project: Project, { searchText, filters }: ProjectQuery): boolean {
  const { material, hasBends, modifiedWithinDays } = filters;
  return (
    splitSearchWords(searchText).every((word) => createSearchText(project).includes(word)) &&
    (material === null || foldText(project.material ?? "") === foldText(material)) &&
    (!hasBends || project.segments.some((segment) => segment.type === "bend")) &&
    (modifiedWithinDays === null || getUpdatedAtMs(project) >= getTimeDaysAgoMs(modifiedWithinDays))
  );
}

function createRecord(project: Project): StoredRecord<Project> {
  // Parsing copies the project, so that a caller cannot mutate the stored one.
  return { id: project.id, name: project.name, value: projectSchema.parse(project) };
}

export function createMemoryProjectStore(): MemoryProjectStore {
  let projects: Project[] = [];
  let isNextWriteFailing = false;

  function writeProjects(nextProjects: Project[]): void {
    if (isNextWriteFailing) {
      isNextWriteFailing = false;
      throw new Error("database or disk is full");
    }
    projects = nextProjects;
  }

  const findProject = (id: string) => projects.find((project) => project.id === id);
  const omitProject = (id: string) => projects.filter((project) => project.id !== id);

  return {
    list(query) {
      const matches = projects.filter((project) => matchesQuery(project, query));
      return sortProjects(matches, query.sort)
        .slice(query.offset, query.offset + query.limit)
        .map(createRecord);
    },
    listAll: () => projects.map(createRecord),
    listMaterials() {
      const materials = projects.flatMap((project) => project.material ?? []).sort();
      const keys = [...new Set(materials.map(foldText))].sort();
      return keys.flatMap((key) => materials.find((material) => foldText(material) === key) ?? []);
    },
    count: () => projects.length,
    get(id) {
      const project = findProject(id);
      return project ? createRecord(project) : null;
    },
    getJson(id) {
      const project = findProject(id);
      return project ? JSON.stringify(project) : null;
    },
    put: (project) => writeProjects([...omitProject(project.id), projectSchema.parse(project)]),
    delete: (id) => writeProjects(omitProject(id)),
    replaceAll: (replacements) =>
      writeProjects(replacements.map((project) => projectSchema.parse(project))),
    failNextWrite() {
      isNextWriteFailing = true;
    },
  };
}
