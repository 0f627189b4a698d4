import { useState, type ReactNode } from "react";

import { ReplaceDialog } from "./ReplaceDialog";
import { goBack } from "../../hooks/goBack";
import { useLibrary } from "../../hooks/useAppStores";
import { useImport } from "../../hooks/useImport";
import { formatDate } from "../../utils/formatDate";
import type { LibraryContents } from "../../utils/serialization/fileFormats";
import { formatCount } from "../../utils/text";
import { ActionButton } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { RouteSheet } from "../ui/RouteSheet";

export function ImportSheet({ contents }: { contents: LibraryContents }): ReactNode {
  const { runningMode, importContents } = useImport(contents);
  const projectCount = useLibrary((library) => library.projectCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const { projects, exportedAt } = contents;
  const existingProjects = `the ${formatCount(projectCount, "project")} on this phone`;

  function confirmReplacement(): void {
    setIsConfirming(false);
    importContents("replace");
  }

  return (
    <RouteSheet
      title={`Import ${formatCount(projects.length, "project")}`}
      subtitle={exportedAt ? `Backup made ${formatDate(exportedAt)}` : projects[0]?.name}
    >
      <Card>
        <ListRow
          title="Add as new"
          detail={projectCount > 0 ? `Keeps ${existingProjects}` : "Keeps this phone’s settings"}
          icon="plus"
          accessory="chevron"
          isBusy={runningMode === "add"}
          onPress={() => importContents("add")}
        />
        <ListRow
          title="Replace all"
          detail={
            projectCount > 0 ? `Deletes ${existingProjects}` : "Makes this phone match the file"
          }
          icon="swap-horizontal"
          accessory="chevron"
          isDestructive
          isBusy={runningMode === "replace"}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ActionButton label="Cancel" tone="text" onPress={goBack} />
      {isConfirming && (
        <ReplaceDialog
          contents={contents}
          onReplace={confirmReplacement}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </RouteSheet>
  );
}
