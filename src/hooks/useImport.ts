import { useNavigation } from "expo-router";

import { useLibraryActions } from "./useAppStores";
import { useCloseWithToast } from "./useCloseWithToast";
import { useExclusiveTask } from "./useExclusiveTask";
import type { LibraryContents } from "../utils/serialization/fileFormats";
import { formatCount } from "../utils/text";

type ImportMode = "add" | "replace";

/** Writes a validated file to the library from the Import sheet, and then closes the sheet. */
export function useImport(contents: LibraryContents): {
  runningMode: ImportMode | null;
  importContents(mode: ImportMode): void;
} {
  const navigation = useNavigation();
  const { addContents, replaceContents } = useLibraryActions();
  const closeWithToast = useCloseWithToast();
  const { runningName, runTask } = useExclusiveTask<ImportMode>({ title: "Import failed" });

  function writeContents(mode: ImportMode): void {
    // A second tap during a long import is only delivered afterwards, while the sheet closes.
    if (!navigation.isFocused()) return;
    const isWritten = mode === "add" ? addContents(contents) : replaceContents(contents);
    if (isWritten) {
      closeWithToast("success", {
        title: `Imported ${formatCount(contents.projects.length, "project")}`,
      });
    }
  }

  return {
    runningMode: runningName,
    importContents: (mode) => runTask(mode, () => writeContents(mode)),
  };
}
