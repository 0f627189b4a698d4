import { buildProjectQuerySql } from "./projectQuerySql";
import type { SqlDatabase, SqlValue } from "./sqlDatabase";
import { parseRow, type JsonRow, type StoredRecord } from "./storedRecord";
import { computeLayout } from "../../utils/geometry/computeLayout";
import type { ProjectQuery } from "../../utils/library/projectQuery";
import { createNameSortKey, createSearchText, foldText } from "../../utils/library/textKeys";
import { projectSchema, type Project } from "../../utils/project/schema";

/** Synchronous, so that autosave can finish while the app goes to the background. */
export interface ProjectStore {
  list(query: ProjectQuery): StoredRecord<Project>[];
  listAll(): StoredRecord<Project>[];
  /** One spelling of each material tag in use, sorted. */
  listMaterials(): string[];
  count(): number;
  get(id: string): StoredRecord<Project> | null;
  /** The stored text, unparsed and possibly damaged, or null when no row has `id`. */
  getJson(id: string): string | null;
  /** Throws when `project` is invalid or the write fails. */
  put(project: Project): void;
  delete(id: string): void;
  /** Opens no transaction, since `restoreBackup` runs it inside one that spans all tables. */
  replaceAll(projects: readonly Project[]): void;
}

function writeProject(sql: SqlDatabase, unvalidatedProject: Project): void {
  const project = projectSchema.parse(unvalidatedProject);
  const layout = computeLayout(project);
  sql.runSync(
    `INSERT OR REPLACE INTO projects (id, name, name_sort_key, material, material_key, bend_count,
       blank_mm, updated_at_ms, search_text, notes, json) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      project.id,
      project.name,
      createNameSortKey(project.name),
      project.material,
      project.material && foldText(project.material),
      layout.marks.length,
      layout.hasTooShortStraight ? null : layout.blankMm,
      Date.parse(project.updatedAt),
      createSearchText(project),
      project.notes,
      JSON.stringify(project),
    ],
  );
}

export function createProjectStore(sql: SqlDatabase): ProjectStore {
  function selectProjects(statement: string, parameters: SqlValue[]): StoredRecord<Project>[] {
    return sql
      .getAllSync<JsonRow>(statement, parameters)
      .map((row) => parseRow(row, projectSchema));
  }

  function selectValues<Value>(statement: string, parameters: SqlValue[] = []): Value[] {
    return sql.getAllSync<{ value: Value }>(statement, parameters).map((row) => row.value);
  }

  return {
    list(query) {
      const { statement, parameters } = buildProjectQuerySql(query);
      return selectProjects(statement, parameters);
    },
    listAll: () => selectProjects("SELECT id, name, json FROM projects ORDER BY rowid", []),
    listMaterials: () =>
      selectValues<string>(
        `SELECT min(material) AS value FROM projects WHERE material_key IS NOT NULL
         GROUP BY material_key ORDER BY material_key`,
      ),
    count: () => selectValues<number>("SELECT count(*) AS value FROM projects")[0] ?? 0,
    get: (id) =>
      selectProjects("SELECT id, name, json FROM projects WHERE id = ?", [id])[0] ?? null,
    getJson: (id) =>
      selectValues<string>("SELECT json AS value FROM projects WHERE id = ?", [id])[0] ?? null,
    put: (project) => writeProject(sql, project),
    delete(id) {
      sql.runSync("DELETE FROM projects WHERE id = ?", [id]);
    },
    replaceAll(projects) {
      sql.runSync("DELETE FROM projects", []);
      for (const project of projects) writeProject(sql, project);
    },
  };
}
