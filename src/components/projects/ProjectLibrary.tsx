import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FilterChips } from "./FilterChips";
import { ProjectList } from "./ProjectList";
import { SearchField } from "./SearchField";
import { useSettings } from "../../hooks/useAppStores";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { NO_FILTERS } from "../../utils/settings/schema";
import { READABLE_COLUMN, SPACING } from "../theme/tokens";

const SEARCH_DEBOUNCE_MS = 150;

export function ProjectLibrary(): ReactNode {
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const [searchText, setSearchText] = useState("");
  const debouncedSearchText = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);

  const clearFilters = useCallback((): void => {
    setSearchText("");
    updateSettings({ lastFilters: NO_FILTERS });
  }, [updateSettings]);

  return (
    <>
      <View style={styles.controls}>
        <SearchField text={searchText} onChangeText={setSearchText} />
        <FilterChips />
      </View>
      <ProjectList searchText={debouncedSearchText} onClearFilters={clearFilters} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg },
});
