import type { Patch } from "immer";

const MAX_UNDO_COUNT = 100;

export interface HistoryEntry {
  patches: Patch[];
  inversePatches: Patch[];
  /** The segment that the edit changed, which Undo and Redo select. Null for any other edit. */
  segmentId: string | null;
}

/** Two stacks, each with its next entry last. */
export interface History {
  past: HistoryEntry[];
  future: HistoryEntry[];
}

export const EMPTY_HISTORY: History = { past: [], future: [] };

export function pushEntry({ past }: History, entry: HistoryEntry): History {
  return { past: [...past, entry].slice(-MAX_UNDO_COUNT), future: [] };
}

/** Extends the last entry, so that one Undo reverts both edits. */
export function mergeEntry({ past }: History, entry: HistoryEntry): History {
  const { patches = [], inversePatches = [] } = past.at(-1) ?? {};
  return pushEntry(
    { past: past.slice(0, -1), future: [] },
    {
      ...entry,
      patches: [...patches, ...entry.patches],
      inversePatches: [...entry.inversePatches, ...inversePatches],
    },
  );
}
