import type { ReactNode } from "react";

import { NotFoundScreen } from "../../src/components/app/NotFoundScreen";
import { ExportSheet } from "../../src/components/files/ExportSheet";
import { useRouteProject } from "../../src/hooks/useRouteRecords";

/** Export from the project list, which reads the stored project without opening it. */
export default function StoredProjectExportScreen(): ReactNode {
  const project = useRouteProject();
  return project ? <ExportSheet project={project} /> : <NotFoundScreen subject="project" />;
}
