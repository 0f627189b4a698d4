import { useMemo, useState } from "react";

import { useDatabase, useLibrary, useSettings } from "./useAppStores";
import type { StoredRecord } from "../api/database/storedRecord";
import type { ProjectQuery } from "../utils/library/projectQuery";
import type { Project } from "../utils/project/schema";

const PAGE_SIZE = 20;

interface ProjectPages {
  /** Keeps its identity until the search text, a filter or the order changes. */
  query: Omit<ProjectQuery, "offset" | "limit">;
  records: StoredRecord<Project>[];
  loadNextPage(): void;
}

/** The projects that match `searchText` and the saved filters, in the saved order, page by page. */
export function useProjectQuery(searchText: string): ProjectPages {
  const { projects } = useDatabase();
  const revision = useLibrary((library) => library.revision);
  const filters = useSettings((settings) => settings.lastFilters);
  const sort = useSettings((settings) => settings.lastSort);
  const query = useMemo(() => ({ searchText, filters, sort }), [searchText, filters, sort]);

  const listRecords = (offset: number, limit: number): StoredRecord<Project>[] =>
    projects.list({ ...query, offset, limit });
  const [loaded, setLoaded] = useState(() => ({
    query,
    revision,
    limit: PAGE_SIZE,
    records: listRecords(0, PAGE_SIZE),
  }));

  const isSameQuery = loaded.query === query;
  if (!isSameQuery || loaded.revision !== revision) {
    // After a write the same pages load again, which keeps the scroll position.
    const limit = isSameQuery ? loaded.limit : PAGE_SIZE;
    setLoaded({ query, revision, limit, records: listRecords(0, limit) });
  }

  function loadNextPage(): void {
    const { limit, records } = loaded;
    if (records.length < limit) return;
    setLoaded({
      ...loaded,
      limit: limit + PAGE_SIZE,
      records: [...records, ...listRecords(limit, PAGE_SIZE)],
    });
  }

  return { query, records: loaded.records, loadNextPage };
}
