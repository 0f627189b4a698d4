import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import type { Direction } from "../../utils/project/schema";
import { useColors } from "../theme/theme";
import { RADII } from "../theme/tokens";

export const DIRECTION_STYLES = {
  L: { icon: "arrow-left-top", color: "leftBend", background: "leftBendContainer" },
  R: { icon: "arrow-right-top", color: "rightBend", background: "rightBendContainer" },
} as const;

/** An arrow and a letter, so that the direction never depends on color alone. */
export function DirectionBadge({ direction }: { direction: Direction }): ReactNode {
  const { icon, color, background } = DIRECTION_STYLES[direction];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <AppIcon name={icon} size={14} color={color} />
      <AppText variant="secondaryStrong" color={color}>
        {direction}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
});
