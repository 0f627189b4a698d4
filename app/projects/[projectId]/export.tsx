import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ExportSheet } from "../../../src/components/files/ExportSheet";
import { useEditor } from "../../../src/hooks/useEditor";

/** Exports the project as it is in memory, including edits that could not be saved. */
export default function OpenProjectExportScreen(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind?: "projectFile" }>();
  const project = useEditor((state) => state.project);
  return <ExportSheet project={project} prefersProjectFile={kind === "projectFile"} />;
}
