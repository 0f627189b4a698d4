import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLengthFormat } from "../../hooks/useAppStores";
import type { TemplateResult } from "../../utils/templates/applyTemplate";
import { formatCount } from "../../utils/text";
import { formatLengthWithUnit } from "../../utils/units/formatLength";
import type { LengthFormat } from "../../utils/units/units";
import { SPACING } from "../theme/tokens";
import { AppText } from "../ui/AppText";
import { BlankLength } from "../ui/BlankLength";
import { InlineMessage } from "../ui/InlineMessage";

/** The number of bends or, where the template derives it, the radius. */
function describeBends({ layout, values }: TemplateResult, format: LengthFormat): string {
  const bend = layout.segments.find((segment) => segment.type === "bend");
  if (bend && values.radiusMm === undefined) {
    return `Radius ${formatLengthWithUnit(bend.radiusMm, format)}`;
  }
  return formatCount(layout.marks.length, "bend");
}

/** The line under a template's drawing: its blank length, or the error that prevents one. */
export function ShapeSummary({
  result,
  error,
  asksDiameter,
}: {
  result: TemplateResult | null;
  error: string | null;
  asksDiameter: boolean;
}): ReactNode {
  const format = useLengthFormat();
  return (
    <View style={styles.summary}>
      {error !== null && <InlineMessage tone="error" text={error} />}
      {result && (
        <View accessible style={styles.row}>
          <View style={styles.label}>
            {asksDiameter ? (
              <InlineMessage tone="warning" text="Check your tube’s diameter" />
            ) : (
              <AppText
                variant="secondary"
                color="onSurfaceVariant"
              >{`${describeBends(result, format)} · blank length`}</AppText>
            )}
          </View>
          <BlankLength layout={result.layout} fontSize={26} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: "center", minHeight: 46, paddingHorizontal: SPACING.lg },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
});
