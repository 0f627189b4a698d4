import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "../theme/theme";
import { READABLE_COLUMN, SPACING } from "../theme/tokens";
import { AppIcon } from "../ui/AppIcon";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

const TABS = [
  { routeName: "index", label: "Projects", icon: "view-agenda" },
  { routeName: "settings", label: "Settings", icon: "cog-outline" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? "primary" : "onSurfaceVariant";
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <AppIcon name={icon} size={22} color={color} />
              </View>
              <AppText variant="captionStrong" color={color}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  tabs: { ...READABLE_COLUMN, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.sm },
  indicator: {
    paddingHorizontal: 19,
    paddingVertical: SPACING.xs,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
