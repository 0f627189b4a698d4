import { Redirect } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";

import { ImportSheet } from "../src/components/files/ImportSheet";
import { useLibrary, useLibraryActions } from "../src/hooks/useAppStores";

export default function ImportScreen(): ReactNode {
  const { setPendingImport } = useLibraryActions();
  // The screen takes the file over, so that its memory is freed when the screen closes.
  const [contents] = useState(useLibrary((library) => library.pendingImport));
  useEffect(() => setPendingImport(null), [setPendingImport]);
  return contents ? <ImportSheet contents={contents} /> : <Redirect href="/settings" />;
}
