import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { NumberField } from "./NumberField";
import type { NumberFieldController } from "../../hooks/numberField";
import { SPACING } from "../theme/tokens";

const MIN_WEIGHT = 13;

/** Number fields side by side. Three are narrow, so they share the width by label length. */
export function FieldRow({ fields }: { fields: readonly NumberFieldController[] }): ReactNode {
  const isNarrow = fields.length > 2;
  return (
    <View style={styles.row}>
      {fields.map((field, index) => (
        <View key={index} style={{ flex: isNarrow ? Math.max(field.label.length, MIN_WEIGHT) : 1 }}>
          <NumberField field={field} isNarrow={isNarrow} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
});
