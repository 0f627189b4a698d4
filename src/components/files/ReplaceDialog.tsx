import { router } from "expo-router";
import type { ReactNode } from "react";

import { useLibrary } from "../../hooks/useAppStores";
import type { LibraryContents } from "../../utils/serialization/fileFormats";
import { formatCount, formatList } from "../../utils/text";
import { AppDialog } from "../ui/AppDialog";

interface Props {
  contents: LibraryContents;
  onReplace(): void;
  onDismiss(): void;
}

export function ReplaceDialog({
  contents: { projects, benders, settings },
  onReplace,
  onDismiss,
}: Props): ReactNode {
  const projectCount = useLibrary((library) => library.projectCount);
  const otherReplacements = [benders && "benders", settings && "settings"].filter(
    (name) => name !== undefined,
  );
  const sentences = [
    `This deletes the ${formatCount(projectCount, "project")} on this phone and imports ${projects.length}.`,
    ...(otherReplacements.length > 0
      ? [`Your ${formatList(otherReplacements)} are replaced too.`]
      : []),
    "It cannot be undone.",
  ];

  function openBackup(): void {
    onDismiss();
    router.navigate("/backup");
  }

  return (
    <AppDialog
      title="Replace all projects?"
      text={sentences.join(" ")}
      actions={[
        { label: "Back up first", tone: "tonal", onPress: openBackup },
        { label: "Replace all", tone: "danger", onPress: onReplace },
      ]}
      onDismiss={onDismiss}
    />
  );
}
