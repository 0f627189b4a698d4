import type { ProjectFilters, ProjectSort } from "../settings/schema";

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export interface ProjectQuery {
  searchText: string;
  filters: ProjectFilters;
  sort: ProjectSort;
  offset: number;
  limit: number;
}

export function getTimeDaysAgoMs(dayCount: number): number {
  return Date.now() - dayCount * MS_PER_DAY;
}
