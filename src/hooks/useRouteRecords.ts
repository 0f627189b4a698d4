import { useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";

import { useDatabase, useSavedBenders } from "./useAppStores";
import type { Bender } from "../utils/bender/schema";
import type { Project } from "../utils/project/schema";

/** The project of the route's `projectId`, read once. Null when it is missing or damaged. */
export function useRouteProject(): Project | null {
  const { projects } = useDatabase();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return useMemo(() => projects.get(projectId)?.value ?? null, [projects, projectId]);
}

/** The bender of the route's `benderId` as it was when the screen opened. Null for a new one. */
export function useRouteBender(): Bender | null {
  const { benderId } = useLocalSearchParams<{ benderId?: string }>();
  const [bender] = useState(useSavedBenders().find(({ id }) => id === benderId) ?? null);
  return bender;
}
