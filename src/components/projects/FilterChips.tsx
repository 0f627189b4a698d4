import { memo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLibrary, useSettings } from "../../hooks/useAppStores";
import { foldText } from "../../utils/library/textKeys";
import type { ProjectFilters } from "../../utils/settings/schema";
import { SPACING } from "../theme/tokens";
import { Chip, CHIP_HIT_SLOP } from "../ui/Chip";
import { MenuSheet } from "../ui/MenuSheet";

const PERIODS = [null, 7, 30] as const;

function describePeriod(dayCount: number): string {
  return `Last ${dayCount} days`;
}

/** The chips wrap instead of scrolling, so that every active filter stays visible. */
export const FilterChips = memo(function FilterChips(): ReactNode {
  const filters = useSettings((settings) => settings.lastFilters);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const materials = useLibrary((library) => library.materials);
  const [menu, setMenu] = useState<"material" | "modified" | null>(null);
  const { material, hasBends, modifiedWithinDays } = filters;
  const updateFilters = (changes: Partial<ProjectFilters>): void =>
    updateSettings({ lastFilters: { ...filters, ...changes } });

  return (
    <View style={styles.row}>
      <Chip
        label={material ?? "Material"}
        isSelected={material !== null}
        trailingIcon="chevron-down"
        onPress={() => setMenu("material")}
      />
      <Chip
        label="Has bends"
        isSelected={hasBends}
        leadingIcon={hasBends ? "check" : undefined}
        onPress={() => updateFilters({ hasBends: !hasBends })}
      />
      <Chip
        label={modifiedWithinDays ? describePeriod(modifiedWithinDays) : "Modified"}
        isSelected={modifiedWithinDays !== null}
        trailingIcon="chevron-down"
        onPress={() => setMenu("modified")}
      />
      {menu === "material" && (
        <MenuSheet
          title="Material"
          onClose={() => setMenu(null)}
          items={[null, ...materials].map((option) => ({
            title: option ?? "Any material",
            isChecked: foldText(option ?? "") === foldText(material ?? ""),
            onPress: () => updateFilters({ material: option }),
          }))}
        />
      )}
      {menu === "modified" && (
        <MenuSheet
          title="Modified"
          onClose={() => setMenu(null)}
          items={PERIODS.map((option) => ({
            title: option ? describePeriod(option) : "Any time",
            isChecked: option === modifiedWithinDays,
            onPress: () => updateFilters({ modifiedWithinDays: option }),
          }))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    paddingVertical: 2 * CHIP_HIT_SLOP,
  },
});
