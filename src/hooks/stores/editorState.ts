import { createStore, type StoreApi } from "zustand";

import type { ProjectStore } from "../../api/database/projectStore";
import {
  applyEdit,
  commitPreview,
  createSession,
  discardPreview,
  getShownProject,
  previewEdit,
  redoEdit,
  selectSegment,
  undoEdit,
  type EditSession,
} from "../../utils/editor/editSession";
import {
  deleteSegment,
  findSegmentIndex,
  insertSegment,
  moveSegment,
} from "../../utils/editor/segmentEdits";
import { computeLayout } from "../../utils/geometry/computeLayout";
import type { Layout } from "../../utils/geometry/layout";
import type { IdGenerator } from "../../utils/id";
import { isSegmentCountAllowed, MAX_SEGMENT_COUNT } from "../../utils/project/limits";
import type { ProjectEdit } from "../../utils/project/partEdits";
import type { Project, SegmentShape } from "../../utils/project/schema";
import { showToast } from "../toast";
import { createAutosave, type SaveStatus } from "./autosave";

export interface EditorActions {
  /** Shows a draft of the selected segment, without recording an undo step. */
  previewEdit(edit: ProjectEdit): void;
  commitPreview(): void;
  discardPreview(): void;
  /** One undo step. `segmentId` is what Undo selects. */
  applyEdit(edit: ProjectEdit, segmentId?: string): void;
  /** Inserts after the selection and opens the Segment editor. */
  addSegment(shape: SegmentShape): void;
  duplicateSegment(shape: SegmentShape): void;
  deleteSegment(segmentId: string): void;
  moveSegment(fromIndex: number, toIndex: number): void;
  selectSegment(segmentId: string | null): void;
  openSegmentEditor(segmentId: string): void;
  /** Moves the Segment editor to the following segment, or closes it after the last one. */
  editNextSegment(): void;
  closeSegmentEditor(): void;
  undo(): void;
  redo(): void;
  /** Returns whether every edit is now stored. */
  saveNow(): boolean;
  discardUnsavedEdits(): void;
}

export interface EditorState {
  session: EditSession;
  /** The project as shown, including a valid draft, and its layout. */
  project: Project;
  layout: Layout;
  isSegmentEditorOpen: boolean;
  /** Increases on Undo and Redo, which reset the text in the Segment editor. */
  historyRevision: number;
  saveStatus: SaveStatus;
  actions: EditorActions;
}

export function createEditorStore(
  openedProject: Project,
  projects: ProjectStore,
  generateId: IdGenerator,
): StoreApi<EditorState> {
  return createStore((set, get) => {
    const autosave = createAutosave(projects, openedProject, (saveStatus) => set({ saveStatus }));

    function setSession(session: EditSession, isEditing = get().isSegmentEditorOpen): void {
      const project = getShownProject(session);
      const hasChanged = project !== get().project;
      const layout = hasChanged ? computeLayout(project) : get().layout;
      const hasLostSegment = project.segments.length < get().project.segments.length;
      set({
        session,
        project,
        layout,
        isSegmentEditorOpen: isEditing && !hasLostSegment && session.selectedSegmentId !== null,
      });
      if (hasChanged) autosave.schedule(project);
    }

    function insertShape(
      shape: SegmentShape,
      { mergesFirstCommit }: { mergesFirstCommit: boolean },
    ): void {
      if (!isSegmentCountAllowed(get().project.segments.length + 1)) {
        showToast("warning", { title: `A project holds at most ${MAX_SEGMENT_COUNT} segments` });
        return;
      }
      const id = generateId();
      const session = insertSegment(get().session, { ...shape, id });
      setSession({ ...session, addedSegmentId: mergesFirstCommit ? id : null }, true);
    }

    function restoreSession(session: EditSession): void {
      setSession(session);
      set({ historyRevision: get().historyRevision + 1 });
    }

    return {
      session: createSession(openedProject),
      project: openedProject,
      layout: computeLayout(openedProject),
      isSegmentEditorOpen: false,
      historyRevision: 0,
      saveStatus: "saved",
      actions: {
        previewEdit: (edit) =>
          setSession(previewEdit(get().session, edit, get().session.selectedSegmentId)),
        commitPreview: () => setSession(commitPreview(get().session)),
        discardPreview: () => setSession(discardPreview(get().session)),
        applyEdit: (edit, segmentId) =>
          setSession(applyEdit(get().session, edit, segmentId ?? null)),
        addSegment: (shape) => insertShape(shape, { mergesFirstCommit: true }),
        duplicateSegment: (shape) => insertShape(shape, { mergesFirstCommit: false }),
        deleteSegment: (segmentId) => setSession(deleteSegment(get().session, segmentId)),
        moveSegment: (fromIndex, toIndex) =>
          setSession(moveSegment(get().session, fromIndex, toIndex)),
        selectSegment: (segmentId) => setSession(selectSegment(get().session, segmentId)),
        openSegmentEditor: (segmentId) => setSession(selectSegment(get().session, segmentId), true),
        closeSegmentEditor: () =>
          setSession(selectSegment(get().session, get().session.selectedSegmentId), false),
        editNextSegment() {
          const { project, session, actions } = get();
          const nextSegment =
            project.segments[findSegmentIndex(project, session.selectedSegmentId) + 1];
          if (nextSegment) actions.selectSegment(nextSegment.id);
          else actions.closeSegmentEditor();
        },
        undo: () => restoreSession(undoEdit(get().session)),
        redo: () => restoreSession(redoEdit(get().session)),
        saveNow: autosave.flush,
        discardUnsavedEdits: autosave.discard,
      },
    };
  });
}
