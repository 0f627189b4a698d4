import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentNumber } from "./SegmentNumber";
import { useSettings } from "../../hooks/useAppStores";
import type { SegmentDescription } from "../../utils/editor/describeSegment";
import { SPACING } from "../theme/tokens";
import { AppText } from "../ui/AppText";
import { DirectionBadge } from "../ui/DirectionBadge";
import { Measurement } from "../ui/Measurement";

interface Props {
  description: SegmentDescription;
  isSelected: boolean;
}

/** The number, name and length of a segment. The length wraps below when the row is too narrow. */
export function SegmentSummary({ description, isSelected }: Props): ReactNode {
  const units = useSettings((settings) => settings.units);
  const { index, title, detail, direction, lengthPrefix, length } = description;
  return (
    <View style={styles.row}>
      <SegmentNumber index={index} isSelected={isSelected} />
      <View style={styles.texts}>
        <View style={styles.name}>
          <AppText variant="bodyStrong">{title}</AppText>
          {detail !== null && (
            <AppText variant="caption" color="onSurfaceVariant">
              {detail}
            </AppText>
          )}
        </View>
        {direction && <DirectionBadge direction={direction} />}
        <View style={styles.length}>
          {lengthPrefix !== null && (
            <AppText variant="caption" color="onSurfaceVariant">
              {lengthPrefix}
            </AppText>
          )}
          <Measurement value={length} unit={units} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  length: { flexDirection: "row", alignItems: "baseline", gap: SPACING.xs, marginLeft: "auto" },
});
