import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useWindowClass } from "../../hooks/useWindowClass";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { SPACING } from "../theme/tokens";
import { ActionBar } from "../ui/ActionBar";
import { ActionButton } from "../ui/ActionButton";
import { AppText } from "../ui/AppText";
import { BlankLength } from "../ui/BlankLength";

/** In a short window the table's footer is out of sight, so the bar repeats the blank length. */
export function MarksActionBar({ plan: { project, layout } }: { plan: BendPlan }): ReactNode {
  const { isShort } = useWindowClass();
  return (
    <ActionBar>
      <View style={styles.column}>
        {isShort && (
          <View accessible style={styles.blankRow}>
            <AppText variant="secondaryStrong">Cut the blank to</AppText>
            <BlankLength layout={layout} fontSize={22} />
          </View>
        )}
        <ActionButton
          label="Bend step by step"
          icon="play"
          onPress={() => router.navigate(`/projects/${project.id}/steps`)}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.xs },
  blankRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
