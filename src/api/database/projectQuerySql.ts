import type { SqlValue } from "./sqlDatabase";
import { getTimeDaysAgoMs, type ProjectQuery } from "../../utils/library/projectQuery";
import { foldText, splitSearchWords } from "../../utils/library/textKeys";
import type { ProjectSort } from "../../utils/settings/schema";

/** Each order ends in `id`, so that pages of equal rows neither overlap nor skip. */
const ORDER_CLAUSES: Record<ProjectSort, string> = {
  newest: "updated_at_ms DESC, id DESC",
  oldest: "updated_at_ms, id",
  nameAscending: "name_sort_key, id",
  nameDescending: "name_sort_key DESC, id DESC",
  shortest: "blank_mm NULLS LAST, id",
  longest: "blank_mm DESC, id DESC",
};

export function buildProjectQuerySql({ searchText, filters, sort, offset, limit }: ProjectQuery): {
  statement: string;
  parameters: SqlValue[];
} {
  // `instr` has no wildcards, so "50%" is literal.
  const conditions = splitSearchWords(searchText).map((word): [string, SqlValue] => [
    "instr(search_text, ?) > 0",
    word,
  ]);
  if (filters.material !== null) conditions.push(["material_key = ?", foldText(filters.material)]);
  if (filters.hasBends) conditions.push(["bend_count > ?", 0]);
  if (filters.modifiedWithinDays !== null) {
    conditions.push(["updated_at_ms >= ?", getTimeDaysAgoMs(filters.modifiedWithinDays)]);
  }

  const whereClause = conditions.map(([condition]) => condition).join(" AND ") || "TRUE";
  return {
    statement: `SELECT id, name, json FROM projects WHERE ${whereClause}
                ORDER BY ${ORDER_CLAUSES[sort]} LIMIT ? OFFSET ?`,
    parameters: [...conditions.map(([, parameter]) => parameter), limit, offset],
  };
}
