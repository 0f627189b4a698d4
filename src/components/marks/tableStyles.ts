import { createStyleHook } from "../theme/theme";
import { RADII, SPACING } from "../theme/tokens";

export const ROW_PADDING = SPACING.md;

/** The marks table is a virtualized list, so each row draws its own part of the card. */
export const useTableStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    rowGap: SPACING.xs,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    minHeight: 64,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  markRow: { minHeight: 60 },
  highlightedRow: { backgroundColor: colors.selectionContainer },
  bendCell: { flexDirection: "row", alignItems: "center", gap: 6 },
  fullWidth: { width: "100%" },
  numberCells: { flexDirection: "row" },
  remainingWidth: { flex: 1 },
  numberCell: { flex: 1, alignItems: "flex-end" },
}));
