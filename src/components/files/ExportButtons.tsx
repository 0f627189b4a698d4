import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ExportResult } from "../../api/exportFiles";
import { useFileExport } from "../../hooks/useFileExport";
import { useServices } from "../../hooks/useServices";
import { SPACING } from "../theme/tokens";
import { ActionButton } from "../ui/ActionButton";

/** Share and Save. Where the share sheet can save, one button does both. */
export function ExportButtons({
  createExport,
}: {
  createExport(): ExportResult | Promise<ExportResult>;
}): ReactNode {
  const { canSave } = useServices().files;
  const { runningMethod, exportFile } = useFileExport(createExport);
  return (
    <View style={styles.row}>
      <ActionButton
        fillsRow
        label={canSave ? "Share" : "Share or save"}
        icon={canSave ? "share-variant-outline" : "export-variant"}
        tone={canSave ? "tonal" : "primary"}
        isBusy={runningMethod === "share"}
        isDisabled={runningMethod === "save"}
        onPress={() => exportFile("share")}
      />
      {canSave && (
        <ActionButton
          fillsRow
          label="Save"
          icon="tray-arrow-down"
          isBusy={runningMethod === "save"}
          isDisabled={runningMethod === "share"}
          onPress={() => exportFile("save")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: SPACING.sm } });
