import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useWindowClass } from "../../hooks/useWindowClass";
import { SPACING } from "../theme/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Measurement } from "../ui/Measurement";

/** Font size times character count that fits the card of the narrowest phone. */
const TEXT_CAPACITY = 480;
const SHORT_WINDOW_SCALE = 0.75;

interface Props {
  label: string;
  value: string;
  unit?: string;
  note?: string | null;
  fontSize?: number;
}

/** One number, readable at arm's length. */
export function ReadingCard({ label, value, unit, note, fontSize = 76 }: Props): ReactNode {
  const maxFontSize = useWindowClass().isShort ? fontSize * SHORT_WINDOW_SCALE : fontSize;
  return (
    <Card>
      <View accessible style={styles.content}>
        <AppText color="onSurfaceVariant">{label}</AppText>
        <View style={styles.reading}>
          <Measurement
            value={value}
            unit={unit}
            fontSize={Math.min(maxFontSize, TEXT_CAPACITY / value.length)}
          />
          {note ? <AppText color="onSurfaceVariant">{note}</AppText> : null}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: 10, paddingBottom: SPACING.sm },
  reading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
