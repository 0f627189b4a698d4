import { useNavigation } from "expo-router";

import { goBack } from "./goBack";
import { showToast } from "./toast";
import { useCloseWithToast } from "./useCloseWithToast";
import { useExclusiveTask } from "./useExclusiveTask";
import { useServices } from "./useServices";
import type { ExportResult } from "../api/exportFiles";

type ExportMethod = "share" | "save";

interface FileExport {
  runningMethod: ExportMethod | null;
  exportFile(method: ExportMethod): Promise<void>;
}

/** Shares or saves the result of `createExport` from a modal route, and then closes the route. */
export function useFileExport(
  createExport: () => ExportResult | Promise<ExportResult>,
): FileExport {
  const { files } = useServices();
  const navigation = useNavigation();
  const closeWithToast = useCloseWithToast();
  const { runningName, runTask } = useExclusiveTask<ExportMethod>({
    title: "Export failed",
    detail: "Your projects are unchanged. Free some storage and try again.",
  });

  async function deliverFile(method: ExportMethod): Promise<void> {
    const result = await createExport();
    // Closing the sheet while a PDF renders cancels the export.
    if (!navigation.isFocused()) return;
    if (!result.ok) return showToast("error", result.error);

    const { file, omissionNote } = result.value;
    if (method === "share") await files.shareFile(file);
    else if ((await files.saveFile(file)) === "cancelled") return;

    if (omissionNote) {
      closeWithToast("warning", { title: "The file is not complete", detail: omissionNote });
    } else if (method === "save") closeWithToast("success", { title: "Saved", detail: file.name });
    // The share sheet does not report whether it was cancelled, so it gets no toast.
    else if (navigation.isFocused()) goBack();
  }

  return {
    runningMethod: runningName,
    exportFile: (method) => runTask(method, () => deliverFile(method)),
  };
}
