import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "../../../src/components/app/NotFoundScreen";
import {
  FORM_OPTIONS,
  SHEET_OPTIONS,
  STACK_OPTIONS,
} from "../../../src/components/app/screenOptions";
import { EditorStoreContext, useOpenProject } from "../../../src/hooks/useEditor";
import { useRouteProject } from "../../../src/hooks/useRouteRecords";
import type { Project } from "../../../src/utils/project/schema";

export const unstable_settings = { anchor: "index" };

/** Owns the editor store, so that the undo history lives exactly as long as the project is open. */
function OpenProjectStack({ project }: { project: Project }): ReactNode {
  return (
    <EditorStoreContext value={useOpenProject(project)}>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="index" />
        <Stack.Screen name="details" options={FORM_OPTIONS} />
        <Stack.Screen name="export" options={SHEET_OPTIONS} />
      </Stack>
    </EditorStoreContext>
  );
}

export default function ProjectLayout(): ReactNode {
  const project = useRouteProject();
  return project ? (
    <OpenProjectStack key={project.id} project={project} />
  ) : (
    <NotFoundScreen subject="project" />
  );
}
