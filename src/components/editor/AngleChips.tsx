import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatAngle } from "../../utils/units/formatAngle";
import { Chip, CHIP_HIT_SLOP } from "../ui/Chip";

const COMMON_ANGLES_DEG = [15, 22.5, 30, 45, 60, 90, 180];

export function AngleChips({
  angleDeg,
  onChoose,
}: {
  angleDeg: number;
  onChoose(angleDeg: number): void;
}): ReactNode {
  return (
    <View style={styles.row}>
      {COMMON_ANGLES_DEG.map((commonAngleDeg) => (
        <Chip
          key={commonAngleDeg}
          label={formatAngle(commonAngleDeg)}
          isSelected={commonAngleDeg === angleDeg}
          onPress={() => onChoose(commonAngleDeg)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 5, paddingVertical: CHIP_HIT_SLOP },
  chip: { flexGrow: 1, paddingHorizontal: 0 },
});
