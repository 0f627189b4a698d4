import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { NumberField } from "./NumberField";
import type { NumberFieldController } from "../../hooks/numberField";
import { SPACING } from "../theme/tokens";

/** Number fields side by side, of equal width. */
export function FieldRow({ fields }: { fields: readonly NumberFieldController[] }): ReactNode {
  return (
    <View style={styles.row}>
      {fields.map((field, index) => (
        <View key={index} style={styles.cell}>
          <NumberField field={field} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  cell: { flex: 1 },
});
