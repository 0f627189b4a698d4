import { useState, type ReactNode } from "react";

import { useSettings } from "../../hooks/useAppStores";
import { PROJECT_SORTS, type ProjectSort } from "../../utils/settings/schema";
import { ActionButton } from "../ui/ActionButton";
import { MenuSheet } from "../ui/MenuSheet";

const SORT_LABELS: Record<ProjectSort, string> = {
  newest: "Newest",
  oldest: "Oldest",
  nameAscending: "Name A–Z",
  nameDescending: "Name Z–A",
  shortest: "Shortest blank",
  longest: "Longest blank",
};

export function SortButton(): ReactNode {
  const currentSort = useSettings((settings) => settings.lastSort);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = SORT_LABELS[currentSort];
  return (
    <>
      <ActionButton
        label={label}
        accessibilityLabel={`Sort by: ${label}`}
        icon="swap-vertical"
        tone="text"
        size="small"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title="Sort by"
          onClose={() => setIsMenuOpen(false)}
          items={PROJECT_SORTS.map((sort) => ({
            title: SORT_LABELS[sort],
            isChecked: sort === currentSort,
            onPress: () => updateSettings({ lastSort: sort }),
          }))}
        />
      )}
    </>
  );
}
