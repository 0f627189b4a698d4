import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useWindowClass } from "../../hooks/useWindowClass";
import { SPACING } from "../theme/tokens";
import { useFontScale } from "../theme/typography";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Measurement } from "../ui/Measurement";

/** Font size times character count that fits the card of the narrowest phone. */
const TEXT_CAPACITY = 480;
const FONT_SIZES = { primary: { tall: 76, short: 56 }, secondary: { tall: 52, short: 44 } };

interface Props {
  label: string;
  value: string;
  unit?: string;
  note?: string | null;
  emphasis?: keyof typeof FONT_SIZES;
}

/** One number, readable at arm's length. It is too large to grow with the system text size. */
export function ReadingCard({ label, value, unit, note, emphasis = "primary" }: Props): ReactNode {
  const { isShort } = useWindowClass();
  const maxFontSize = FONT_SIZES[emphasis][isShort ? "short" : "tall"];
  const fontSize = Math.min(maxFontSize, TEXT_CAPACITY / value.length) / useFontScale();
  const textVariant = isShort ? "secondary" : "body";
  const labelText = (
    <AppText variant={textVariant} color="onSurfaceVariant">
      {label}
    </AppText>
  );
  const noteText = note ? (
    <AppText variant={textVariant} color="onSurfaceVariant">
      {note}
    </AppText>
  ) : null;
  const measurement = <Measurement value={value} unit={unit} fontSize={fontSize} />;

  if (isShort && emphasis === "secondary") {
    return (
      <Card>
        <View accessible style={styles.singleRow}>
          <View style={styles.texts}>
            {labelText}
            {noteText}
          </View>
          {measurement}
        </View>
      </Card>
    );
  }
  return (
    <Card>
      <View accessible style={[styles.content, isShort && styles.shortContent]}>
        {labelText}
        <View style={styles.reading}>
          {measurement}
          {noteText}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: 10, paddingBottom: SPACING.sm },
  shortContent: { paddingTop: 6, paddingBottom: SPACING.xs },
  singleRow: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.lg },
  texts: { flex: 1 },
  reading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
