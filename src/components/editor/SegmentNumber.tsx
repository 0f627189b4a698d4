import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "../theme/theme";
import { AppText } from "../ui/AppText";

/** The circled number that the schematic also shows. */
export function SegmentNumber({
  index,
  isSelected,
}: {
  index: number;
  isSelected: boolean;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.circle,
        { backgroundColor: isSelected ? colors.selection : colors.surfaceVariant },
      ]}
    >
      <AppText variant="secondaryStrong" color={isSelected ? "onSelection" : "onSurface"}>
        {index + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 28,
    height: 28,
    paddingHorizontal: 4,
    borderRadius: 14,
  },
});
