import type { ProjectStore } from "../../api/database/projectStore";
import type { Project } from "../../utils/project/schema";

const DEBOUNCE_MS = 500;
const MAX_DELAY_MS = 2000;

export type SaveStatus = "saved" | "saving" | "failed";

interface Autosave {
  schedule(project: Project): void;
  /** Writes any unsaved edit now. Returns false when the write fails; the edit is then kept. */
  flush(): boolean;
  /** Drops any unsaved edit. */
  discard(): void;
}

export function createAutosave(
  projects: ProjectStore,
  openedProject: Project,
  onStatusChange: (status: SaveStatus) => void,
): Autosave {
  let savedJson = projects.getJson(openedProject.id);
  let unsavedProject: Project | null = null;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let maxDelayTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearTimeout(debounceTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = undefined;
  }

  function writeProject(project: Project): void {
    if (savedJson === null || projects.getJson(project.id) !== savedJson) {
      throw new Error(`project ${project.id} was deleted or replaced while it was open`);
    }
    projects.put(project);
    savedJson = projects.getJson(project.id);
  }

  function flush(): boolean {
    clearTimers();
    if (!unsavedProject) return true;
    try {
      writeProject(unsavedProject);
    } catch (error) {
      console.warn("Database write failed", error);
      onStatusChange("failed");
      return false;
    }
    unsavedProject = null;
    onStatusChange("saved");
    return true;
  }

  return {
    flush,
    schedule(project) {
      unsavedProject = project;
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(flush, DEBOUNCE_MS);
      maxDelayTimer ??= setTimeout(flush, MAX_DELAY_MS);
      onStatusChange("saving");
    },
    discard() {
      clearTimers();
      unsavedProject = null;
    },
  };
}
