import { useState, type ReactNode } from "react";

import { ExportButtons } from "./ExportButtons";
import { createPdfExport, createProjectExport } from "../../api/exportFiles";
import { useLengthFormat } from "../../hooks/useAppStores";
import { useServices } from "../../hooks/useServices";
import { computeLayout } from "../../utils/geometry/computeLayout";
import type { Project } from "../../utils/project/schema";
import { Card } from "../ui/Card";
import { InlineMessage } from "../ui/InlineMessage";
import { ListRow } from "../ui/ListRow";
import { RouteSheet } from "../ui/RouteSheet";

interface Props {
  project: Project;
  prefersProjectFile?: boolean;
}

export function ExportSheet({ project, prefersProjectFile }: Props): ReactNode {
  const { print } = useServices();
  const format = useLengthFormat();
  const { hasTooShortStraight } = computeLayout(project);
  const [isPdf, setIsPdf] = useState(!prefersProjectFile && !hasTooShortStraight);
  return (
    <RouteSheet title={`Export “${project.name}”`}>
      <Card>
        <ListRow
          title="PDF fabrication map"
          detail="Drawing, marks and totals for the shop"
          icon="file-document-outline"
          accessory="radio"
          isChecked={isPdf}
          isDisabled={hasTooShortStraight}
          onPress={() => setIsPdf(true)}
        />
        <ListRow
          title="Project file"
          detail="Opens in Bendmark on another phone"
          icon="file-code-outline"
          accessory="radio"
          isChecked={!isPdf}
          onPress={() => setIsPdf(false)}
        />
      </Card>
      {hasTooShortStraight && (
        <InlineMessage tone="warning" text="Fix the straight that is too short to get a PDF." />
      )}
      <ExportButtons
        createExport={() =>
          isPdf ? createPdfExport(project, format, print) : createProjectExport(project)
        }
      />
    </RouteSheet>
  );
}
