import { memo, useEffect, useRef, useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { ProjectActions } from "./ProjectActions";
import { ProjectCard } from "./ProjectCard";
import type { StoredRecord } from "../../api/database/storedRecord";
import { useProjectQuery } from "../../hooks/useProjectQuery";
import { useWindowClass } from "../../hooks/useWindowClass";
import type { Project } from "../../utils/project/schema";
import { READABLE_COLUMN, SPACING } from "../theme/tokens";
import { ActionButton } from "../ui/ActionButton";
import { EmptyState } from "../ui/EmptyState";

/** Lets the last card scroll clear of the New project button. */
const BOTTOM_PADDING = 88;

interface Props {
  searchText: string;
  onClearFilters(): void;
}

export const ProjectList = memo(function ProjectList({
  searchText,
  onClearFilters,
}: Props): ReactNode {
  const { query, records, loadNextPage } = useProjectQuery(searchText);
  const [menuRecord, setMenuRecord] = useState<StoredRecord<Project> | null>(null);
  const { isShort } = useWindowClass();
  const listRef = useRef<FlatList>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <FlatList
        ref={listRef}
        aria-label="Project list"
        data={records}
        renderItem={({ item }) => <ProjectCard record={item} onOpenMenu={setMenuRecord} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        initialNumToRender={7}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon={isShort ? undefined : "magnify"}
            title="No matches"
            text="Try fewer words or filters."
          >
            <ActionButton label="Clear filters" tone="tonal" onPress={onClearFilters} />
          </EmptyState>
        }
      />
      {menuRecord && <ProjectActions record={menuRecord} onClose={() => setMenuRecord(null)} />}
    </>
  );
});

const styles = StyleSheet.create({
  content: {
    ...READABLE_COLUMN,
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: BOTTOM_PADDING,
  },
});
