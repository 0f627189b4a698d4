import { useMemo, type ReactNode } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { MarkRow } from "./MarkRow";
import { MarksFooter } from "./MarksFooter";
import { MarksSetup } from "./MarksSetup";
import { BEND_CELL_WIDTH, ROW_PADDING, useTableStyles } from "./tableStyles";
import { useLengthFormat } from "../../hooks/useAppStores";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { describeMarkRows, type MarkRowText } from "../../utils/marks/marksTable";
import { formatAngle } from "../../utils/units/formatAngle";
import { READABLE_COLUMN, SPACING } from "../theme/tokens";
import { AppText } from "../ui/AppText";

/** Widths at the default text size, in dp. */
const CHARACTER_WIDTH = 9.6;
const SIDE_LABEL_WIDTH = 66;
const CELL_GAP = 3;
const MAX_INLINE_ANGLE_LENGTH = 5;

interface Props {
  plan: BendPlan;
  highlightedBendIndex: number | null;
  onHighlightBend(bendIndex: number): void;
}

/** Whether the bend and its numbers fit side by side in `rowWidth`. */
function fitsOnOneLine({ step, cells }: MarkRowText, rowWidth: number): boolean {
  const cellWidth = (rowWidth - BEND_CELL_WIDTH) / cells.length - CELL_GAP;
  return (
    formatAngle(step.angleDeg).length <= MAX_INLINE_ANGLE_LENGTH &&
    cells.every(
      ({ value, side }) =>
        value.length * CHARACTER_WIDTH <= cellWidth &&
        (side === null || SIDE_LABEL_WIDTH <= cellWidth),
    )
  );
}

function ColumnHeadings({
  firstRow,
  isStacked,
}: {
  firstRow: MarkRowText | undefined;
  isStacked: boolean;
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
      {!isStacked && (
        <AppText variant="captionStrong" color="onSurfaceVariant" style={tableStyles.bendCell}>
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
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, READABLE_COLUMN.maxWidth) - 2 * (SPACING.lg + ROW_PADDING);
  const isStacked = fontScale > 1 || !rows.every((row) => fitsOnOneLine(row, rowWidth));
  return (
    <FlatList
      data={rows}
      keyExtractor={({ step }) => String(step.bendIndex)}
      windowSize={7}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <MarkRow
          row={item}
          isStacked={isStacked}
          isHighlighted={item.step.bendIndex === highlightedBendIndex}
          onPress={onHighlightBend}
        />
      )}
      ListHeaderComponent={
        <>
          <MarksSetup plan={plan} />
          <ColumnHeadings firstRow={rows[0]} isStacked={isStacked} />
        </>
      }
      ListFooterComponent={<MarksFooter plan={plan} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, padding: SPACING.lg, paddingTop: SPACING.md },
});
