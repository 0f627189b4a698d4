import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { TableMetrics } from "./tableMetrics";
import { useTableStyles } from "./tableStyles";
import { formatBendLabel } from "../../utils/marks/bendSteps";
import type { MarkRowText } from "../../utils/marks/marksTable";
import { DIRECTION_LABELS } from "../../utils/project/describeProject";
import { formatAngle } from "../../utils/units/formatAngle";
import { AppIcon } from "../ui/AppIcon";
import { AppText } from "../ui/AppText";
import { DirectionBadge } from "../ui/DirectionBadge";
import { Touchable } from "../ui/Touchable";

interface Props {
  row: MarkRowText;
  metrics: TableMetrics;
  isHighlighted: boolean;
  onPress(bendIndex: number): void;
}

function getSpokenLabel({ step, cells, detail, hasWarning }: MarkRowText): string {
  const numbers = cells.map(({ heading, value, side }) =>
    `${heading} ${value} ${side ?? ""}`.trim(),
  );
  const bend = `${formatBendLabel(step.bendIndex)}, ${DIRECTION_LABELS[step.direction]} ${formatAngle(step.angleDeg)}`;
  return [bend, ...numbers, detail, hasWarning && "has a warning"].filter(Boolean).join(", ");
}

export const MarkRow = memo(function MarkRow({
  row,
  metrics: { bendCellWidth, numberFontSize },
  isHighlighted,
  onPress,
}: Props): ReactNode {
  const styles = useTableStyles();
  const { step, cells, detail, hasWarning } = row;
  return (
    <Touchable
      label={getSpokenLabel(row)}
      aria-selected={isHighlighted}
      onPress={() => onPress(step.bendIndex)}
      style={[styles.row, styles.markRow, isHighlighted && styles.highlightedRow]}
    >
      <View style={[styles.bendCell, { width: bendCellWidth }]}>
        <AppText variant="bodyStrong">{formatBendLabel(step.bendIndex)}</AppText>
        <DirectionBadge direction={step.direction} />
        <AppText variant="bodyStrong">{formatAngle(step.angleDeg)}</AppText>
        {hasWarning && <AppIcon name="alert-outline" size={18} color="warning" />}
      </View>
      <View
        style={[
          styles.numberCells,
          bendCellWidth === "100%" ? styles.fullWidth : styles.remainingWidth,
        ]}
      >
        {cells.map(({ heading, value, side }, index) => (
          <View key={heading} style={styles.numberCell}>
            <AppText
              variant={index === 0 || detail !== null ? "number" : "numberLight"}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={{ fontSize: numberFontSize }}
            >
              {value}
            </AppText>
            {side !== null && (
              <AppText variant="caption" color="onSurfaceVariant">
                {side}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {detail !== null && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.fullWidth}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
});
