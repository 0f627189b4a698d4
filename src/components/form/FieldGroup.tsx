import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldRow } from "./FieldRow";
import { HelpText } from "./HelpText";
import type { NumberFieldController } from "../../hooks/numberField";
import { SPACING } from "../theme/tokens";
import { InlineMessage } from "../ui/InlineMessage";

interface Props {
  fields: readonly NumberFieldController[];
  help?: string;
}

/** A row of number fields with their errors or, without any, their help text. */
export function FieldGroup({ fields, help }: Props): ReactNode {
  const errors = [...new Set(fields.flatMap((field) => field.error ?? []))];
  return (
    <View style={styles.group}>
      <FieldRow fields={fields} />
      {errors.map((error) => (
        <InlineMessage key={error} tone="error" text={error} />
      ))}
      {errors.length === 0 && help !== undefined && <HelpText text={help} />}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
