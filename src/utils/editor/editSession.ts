// The state of an open project and its transitions, as pure functions.

import { applyPatches, enablePatches, produceWithPatches, type Patch } from "immer";

import { EMPTY_HISTORY, mergeEntry, pushEntry, type History, type HistoryEntry } from "./history";
import { updateTimestamp } from "../project/createProject";
import type { ProjectEdit } from "../project/partEdits";
import type { Project } from "../project/schema";

enablePatches();

export interface EditSession {
  committedProject: Project;
  /** A valid draft: shown and saved, but not yet an undo step. */
  preview: { project: Project; entry: HistoryEntry } | null;
  history: History;
  selectedSegmentId: string | null;
  /** The segment just added, whose first commit joins the undo step that added it. */
  addedSegmentId: string | null;
}

export function createSession(project: Project): EditSession {
  return {
    committedProject: project,
    preview: null,
    history: EMPTY_HISTORY,
    selectedSegmentId: null,
    addedSegmentId: null,
  };
}

export function getShownProject({ preview, committedProject }: EditSession): Project {
  return preview?.project ?? committedProject;
}

export function discardPreview(session: EditSession): EditSession {
  return { ...session, preview: null };
}

/** Replaces the preview. `edit` always applies to the committed project. */
export function previewEdit(
  session: EditSession,
  edit: ProjectEdit,
  segmentId: string | null,
): EditSession {
  const [project, patches, inversePatches] = produceWithPatches(
    session.committedProject,
    (draft) => {
      edit(draft);
    },
  );
  // immer also records a patch when an object is replaced by an equal copy.
  if (JSON.stringify(patches) === JSON.stringify(inversePatches)) return discardPreview(session);
  return {
    ...session,
    preview: { project: updateTimestamp(project), entry: { patches, inversePatches, segmentId } },
  };
}

export function commitPreview(session: EditSession): EditSession {
  if (!session.preview) return session;
  const { project, entry } = session.preview;
  const isFirstCommit = entry.segmentId !== null && entry.segmentId === session.addedSegmentId;
  const history = isFirstCommit
    ? mergeEntry(session.history, entry)
    : pushEntry(session.history, entry);
  return { ...session, committedProject: project, preview: null, history, addedSegmentId: null };
}

/** Commits any preview, then `edit` as an undo step of its own. */
export function applyEdit(
  session: EditSession,
  edit: ProjectEdit,
  segmentId: string | null,
): EditSession {
  return commitPreview(previewEdit(commitPreview(session), edit, segmentId));
}

export function selectSegment(session: EditSession, segmentId: string | null): EditSession {
  return { ...commitPreview(session), selectedSegmentId: segmentId, addedSegmentId: null };
}

/** What to select once a segment is removed, so that the next one is inserted in its position. */
export function getPreviousSegmentId(
  { segments }: Project,
  segmentId: string | null,
): string | null {
  return segments.find((_, index) => segments[index + 1]?.id === segmentId)?.id ?? null;
}

function restorePatches(
  session: EditSession,
  patches: Patch[],
  segmentId: string | null,
  history: History,
): EditSession {
  const project = updateTimestamp(applyPatches(session.committedProject, patches));
  const hasSegment = project.segments.some((segment) => segment.id === segmentId);
  return {
    ...createSession(project),
    history,
    selectedSegmentId: hasSegment
      ? segmentId
      : getPreviousSegmentId(session.committedProject, segmentId),
  };
}

export function undoEdit(uncommittedSession: EditSession): EditSession {
  const session = commitPreview(uncommittedSession);
  const { past, future } = session.history;
  const entry = past.at(-1);
  if (!entry) return session;
  return restorePatches(session, entry.inversePatches, entry.segmentId, {
    past: past.slice(0, -1),
    future: [...future, entry],
  });
}

export function redoEdit(uncommittedSession: EditSession): EditSession {
  const session = commitPreview(uncommittedSession);
  const { past, future } = session.history;
  const entry = future.at(-1);
  if (!entry) return session;
  return restorePatches(session, entry.patches, entry.segmentId, {
    past: [...past, entry],
    future: future.slice(0, -1),
  });
}

export function canUndo({ preview, history }: EditSession): boolean {
  return preview !== null || history.past.length > 0;
}

export function canRedo({ preview, history }: EditSession): boolean {
  return preview === null && history.future.length > 0;
}
