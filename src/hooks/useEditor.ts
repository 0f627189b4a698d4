import { createContext, useEffect, useMemo, useState } from "react";
import { useStore, type StoreApi } from "zustand";

import { createEditorStore, type EditorActions, type EditorState } from "./stores/editorState";
import { useDatabase, useLibraryActions, useSettings } from "./useAppStores";
import { useRequiredContext } from "./useRequiredContext";
import { useServices } from "./useServices";
import { createDefaultSegment, findSegmentIndex } from "../utils/editor/segmentEdits";
import { computeBendPlan, type BendPlan } from "../utils/marks/bendPlan";
import type { Project, Segment } from "../utils/project/schema";

export const EditorStoreContext = createContext<StoreApi<EditorState> | null>(null);

/** Creates the store of an open project, and saves it when the app pauses or the caller unmounts. */
export function useOpenProject(project: Project): StoreApi<EditorState> {
  const { generateId, system } = useServices();
  const { projects } = useDatabase();
  const { reload } = useLibraryActions();
  const [store] = useState(() => createEditorStore(project, projects, generateId));

  useEffect(() => {
    const { saveNow } = store.getState().actions;
    // Android stops timers in the background, where a pending autosave would never run.
    const removeListener = system.addInactiveListener(saveNow);
    return () => {
      removeListener();
      saveNow();
      if (store.getState().project !== store.getInitialState().project) reload();
    };
  }, [store, system, reload]);

  return store;
}

function useEditorStore(): StoreApi<EditorState> {
  return useRequiredContext(EditorStoreContext, "EditorStoreContext");
}

export function useEditor<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditorStore(), selector);
}

export function useEditorActions(): EditorActions {
  return useEditor((state) => state.actions);
}

export function useSelectedIndex(): number | null {
  const index = useEditor(({ project, session }) =>
    findSegmentIndex(project, session.selectedSegmentId),
  );
  return index === -1 ? null : index;
}

/** Returns a function that adds a segment with default values. */
export function useAddSegment(): (type: Segment["type"]) => void {
  const store = useEditorStore();
  const units = useSettings((settings) => settings.units);
  return (type) => {
    const { project, session, actions } = store.getState();
    actions.addSegment(createDefaultSegment(type, project, session.selectedSegmentId, units));
  };
}

/** Null while a straight is too short. */
export function useBendPlan(): BendPlan | null {
  const project = useEditor((state) => state.project);
  const layout = useEditor((state) => state.layout);
  return useMemo(() => computeBendPlan(project, layout), [project, layout]);
}
