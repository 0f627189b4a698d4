import { useMemo, type ReactNode } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { MarkRow } from "./MarkRow";
import { MarksFooter } from "./MarksFooter";
import { MarksSetup } from "./MarksSetup";
import { computeTableMetrics, type TableMetrics } from "./tableMetrics";
import { ROW_PADDING, useTableStyles } from "./tableStyles";
import { useLengthFormat } from "../../hooks/useAppStores";
import { useMeasuredSize } from "../../hooks/useMeasuredSize";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { describeMarkRows, type MarkRowText } from "../../utils/marks/marksTable";
import { READABLE_COLUMN, SPACING } from "../theme/tokens";
import { useFontScale } from "../theme/typography";
import { AppText } from "../ui/AppText";

interface Props {
  plan: BendPlan;
  highlightedBendIndex: number | null;
  onHighlightBend(bendIndex: number): void;
}

function ColumnHeadings({
  firstRow,
  metrics: { bendCellWidth },
}: {
  firstRow: MarkRowText | undefined;
  metrics: TableMetrics;
}): ReactNode {
  const tableStyles = useTableStyles();
  if (!firstRow) {
    return (
      <View style={[tableStyles.row, tableStyles.firstRow, tableStyles.markRow]}>
        <AppText variant="bodyStrong">No bends</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          Add a bend to get its marks.
        </AppText>
      </View>
    );
  }
  return (
    <View aria-hidden style={[tableStyles.row, tableStyles.firstRow]}>
      {bendCellWidth !== "100%" && (
        <AppText variant="captionStrong" color="onSurfaceVariant" style={{ width: bendCellWidth }}>
          Bend
        </AppText>
      )}
      {firstRow.cells.map(({ heading }) => (
        <View key={heading} style={tableStyles.numberCell}>
          <AppText variant="captionStrong" color="onSurfaceVariant">
            {heading}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function MarksTable({ plan, highlightedBendIndex, onHighlightBend }: Props): ReactNode {
  const format = useLengthFormat();
  const rows = useMemo(() => describeMarkRows(plan, format), [plan, format]);
  const windowSize = useWindowDimensions();
  const { size, onLayout } = useMeasuredSize();
  const { width } = size ?? windowSize;
  const rowWidth = Math.min(width, READABLE_COLUMN.maxWidth) - 2 * (SPACING.lg + ROW_PADDING);
  const fontScale = useFontScale();
  const metrics = useMemo(
    () => computeTableMetrics(rows, rowWidth, fontScale),
    [rows, rowWidth, fontScale],
  );
  return (
    <FlatList
      onLayout={onLayout}
      data={rows}
      keyExtractor={({ step }) => String(step.bendIndex)}
      windowSize={7}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <MarkRow
          row={item}
          metrics={metrics}
          isHighlighted={item.step.bendIndex === highlightedBendIndex}
          onPress={onHighlightBend}
        />
      )}
      ListHeaderComponent={
        <>
          <MarksSetup plan={plan} />
          <ColumnHeadings firstRow={rows[0]} metrics={metrics} />
        </>
      }
      ListFooterComponent={<MarksFooter plan={plan} />}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...READABLE_COLUMN,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
