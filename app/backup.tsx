import type { ReactNode } from "react";

import { createBackupExport } from "../src/api/exportFiles";
import { ExportButtons } from "../src/components/files/ExportButtons";
import { Notice } from "../src/components/ui/Notice";
import { RouteSheet } from "../src/components/ui/RouteSheet";
import { useDatabase, useLibrary } from "../src/hooks/useAppStores";
import { formatCount } from "../src/utils/text";

export default function BackupScreen(): ReactNode {
  const database = useDatabase();
  const projects = useLibrary((library) => formatCount(library.projectCount, "project"));
  const benders = useLibrary((library) => formatCount(library.benders.length, "bender"));
  return (
    <RouteSheet
      title="Backup all"
      subtitle={`${projects}, ${benders} and your settings in one file`}
    >
      <Notice
        tone="info"
        text="Keep a copy off this phone. Import restores it here or on a new one."
      />
      <ExportButtons createExport={() => createBackupExport(database)} />
    </RouteSheet>
  );
}
