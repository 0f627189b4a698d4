import { router } from "expo-router";

import { showToast } from "./toast";
import { useLibraryActions } from "./useAppStores";
import { useExclusiveTask } from "./useExclusiveTask";
import { useServices } from "./useServices";
import { MAX_FILE_BYTE_COUNT, MAX_FILE_SIZE_MB } from "../utils/serialization/fileFormats";
import { parseImportFile } from "../utils/serialization/parseImportFile";

/** Picks and validates a file, then opens the Import sheet. */
export function useImportPicker(): { isPicking: boolean; pickImportFile(): Promise<void> } {
  const { files } = useServices();
  const { setPendingImport } = useLibraryActions();
  const { runningName, runTask } = useExclusiveTask<"pick">({
    title: "File could not be read",
    detail: "Copy it to this phone and try again.",
  });

  async function readImportFile(): Promise<void> {
    const file = await files.pickFile(MAX_FILE_BYTE_COUNT);
    if (file.status === "cancelled") return;
    if (file.status === "tooLarge") {
      return showToast("error", {
        title: "File is too large",
        detail: `Choose a file of up to ${MAX_FILE_SIZE_MB} MB.`,
      });
    }
    const contents = parseImportFile(new TextDecoder().decode(file.bytes));
    if (!contents.ok) return showToast("error", contents.error);
    setPendingImport(contents.value);
    router.navigate("/import");
  }

  return { isPicking: runningName !== null, pickImportFile: () => runTask("pick", readImportFile) };
}
