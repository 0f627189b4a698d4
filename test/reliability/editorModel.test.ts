import * as fc from "fast-check";

import { createEditorStore } from "../../src/hooks/stores/editorState";
import type { Project } from "../../src/utils/project/schema";
import { SEEDED_RUNS } from "../builders/arbitraries";
import { buildProject, buildStraight, generateTestId } from "../builders/project";
import { createTestDatabase, type TestDatabase } from "../support/testDatabase";

const PROJECT_ID = "project";
const INITIAL_LENGTHS = [100, 200];

const editArbitrary = fc.record({
  type: fc.constantFrom("edit", "draft", "append", "commit", "discard", "undo", "redo"),
  lengthMm: fc.integer({ min: 1, max: 9 }),
});

const saveArbitrary = fc.record({
  type: fc.constantFrom("wait", "wait", "background"),
  durationMs: fc.constantFrom(1, 499, 500, 2000),
  isWriteFailing: fc.boolean(),
});

const exitArbitrary = fc.record({
  type: fc.constantFrom("leave", "restart"),
  isWriteFailing: fc.boolean(),
});

const commandArbitrary = fc.oneof(
  { weight: 6, arbitrary: editArbitrary },
  { weight: 5, arbitrary: saveArbitrary },
  { weight: 1, arbitrary: exitArbitrary },
);

type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The expected behavior, on snapshots of the straights' lengths instead of patches and timers. */
class EditorModel {
  status = "saved";
  areWritesFailing = false;
  private committed: number[];
  private draft: number[] | null = null;
  private past: number[][] = [];
  private future: number[][] = [];
  private sinceLastEditMs = 0;
  private sinceFirstEditMs = 0;

  constructor(public stored: number[]) {
    this.committed = stored;
  }

  getShown(): number[] {
    return this.draft ?? this.committed;
  }

  setDraft(firstLengthMm: number): void {
    const isUnchanged = firstLengthMm === this.committed[0];
    this.draft = isUnchanged ? null : [firstLengthMm, ...this.committed.slice(1)];
  }

  discardDraft(): void {
    this.draft = null;
  }

  commitDraft(): void {
    if (!this.draft) return;
    this.past.push(this.committed);
    this.future = [];
    this.committed = this.draft;
    this.draft = null;
  }

  editFirstLength(lengthMm: number): void {
    this.commitDraft();
    this.setDraft(lengthMm);
    this.commitDraft();
  }

  appendLength(lengthMm: number): void {
    this.commitDraft();
    this.draft = [...this.committed, lengthMm];
    this.commitDraft();
  }

  restoreSnapshot(direction: "undo" | "redo"): void {
    this.commitDraft();
    const [source, target] =
      direction === "undo" ? [this.past, this.future] : [this.future, this.past];
    const snapshot = source.pop();
    if (!snapshot) return;
    target.push(this.committed);
    this.committed = snapshot;
  }

  scheduleSave(): void {
    if (this.status !== "saving") this.sinceFirstEditMs = 0;
    this.sinceLastEditMs = 0;
    this.status = "saving";
  }

  advanceTime(durationMs: number): void {
    this.sinceLastEditMs += durationMs;
    this.sinceFirstEditMs += durationMs;
    const isDue = this.sinceLastEditMs >= 500 || this.sinceFirstEditMs >= 2000;
    if (this.status === "saving" && isDue) this.saveEdits();
  }

  saveEdits(): void {
    if (this.status === "saved") return;
    this.status = this.areWritesFailing ? "failed" : "saved";
    if (!this.areWritesFailing) this.stored = this.getShown();
  }
}

function getLengths({ segments }: Project): number[] {
  return segments.flatMap((segment) => (segment.type === "straight" ? segment.lengthMm : []));
}

function setFirstLength({ segments: [segment] }: Project, lengthMm: number): void {
  if (segment?.type === "straight") segment.lengthMm = lengthMm;
}

function readStoredProject({ database }: TestDatabase): Project {
  const project = database.projects.get(PROJECT_ID)?.value;
  if (!project) throw new Error(`row ${PROJECT_ID} is missing or damaged`);
  return project;
}

function openEditor(storage: TestDatabase, model: EditorModel) {
  const store = createEditorStore(
    readStoredProject(storage),
    storage.database.projects,
    generateTestId,
  );
  return { storage, model, store };
}

type Editor = ReturnType<typeof openEditor>;

/** Leaves the Editor, choosing Discard when the save fails, and opens the project again. */
function reopenEditor({ storage, model, store }: Editor): Editor {
  const { actions } = store.getState();
  if (!actions.saveNow()) actions.discardUnsavedEdits();
  model.saveEdits();
  return openEditor(storage, new EditorModel(model.stored));
}

/** A force-close: no timer fires, and only the database file remains. */
async function restartApp({ storage, model, store }: Editor): Promise<Editor> {
  jest.clearAllTimers();
  const restartedStorage = await createTestDatabase(storage.exportBytes());
  storage.close();
  const { saveStatus, project } = store.getState();
  if (saveStatus === "saved") expect(readStoredProject(restartedStorage)).toEqual(project);
  return openEditor(restartedStorage, new EditorModel(model.stored));
}

async function runCommand(editor: Editor, command: Command): Promise<Editor> {
  const { storage, model, store } = editor;
  const { actions } = store.getState();
  const previouslyShown = model.getShown();
  model.areWritesFailing = "isWriteFailing" in command && command.isWriteFailing;
  storage.failWrites(model.areWritesFailing);
  switch (command.type) {
    case "edit":
      actions.applyEdit((project) => setFirstLength(project, command.lengthMm));
      model.editFirstLength(command.lengthMm);
      break;
    case "append":
      actions.selectSegment(null);
      actions.duplicateSegment(buildStraight(command.lengthMm));
      model.appendLength(command.lengthMm);
      break;
    case "draft":
      actions.previewEdit((project) => setFirstLength(project, command.lengthMm));
      model.setDraft(command.lengthMm);
      break;
    case "commit":
      actions.commitPreview();
      model.commitDraft();
      break;
    case "discard":
      actions.discardPreview();
      model.discardDraft();
      break;
    case "undo":
    case "redo":
      actions[command.type]();
      model.restoreSnapshot(command.type);
      break;
    case "wait":
      jest.advanceTimersByTime(command.durationMs);
      model.advanceTime(command.durationMs);
      break;
    case "background":
      actions.saveNow();
      model.saveEdits();
      break;
    case "leave":
      return reopenEditor(editor);
    case "restart":
      return restartApp(editor);
  }
  if (model.getShown() !== previouslyShown) model.scheduleSave();
  return editor;
}

function expectModelMatch({ storage, model, store }: Editor): void {
  const { project, saveStatus } = store.getState();
  expect({
    shown: getLengths(project),
    stored: getLengths(readStoredProject(storage)),
    status: saveStatus,
  }).toEqual({
    shown: model.getShown(),
    stored: model.stored,
    status: model.status,
  });
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick"] });
  jest.spyOn(console, "warn").mockImplementation();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it("keeps whatever was shown as Saved through any sequence of edits, failures and restarts", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 60, size: "max" }),
      async (commands) => {
        const storage = await createTestDatabase();
        const segments = INITIAL_LENGTHS.map((lengthMm) => buildStraight(lengthMm));
        storage.database.projects.put(buildProject({ id: PROJECT_ID, segments }));
        let editor = openEditor(storage, new EditorModel(INITIAL_LENGTHS));

        for (const command of [...commands, { type: "restart", isWriteFailing: false } as const]) {
          editor = await runCommand(editor, command);
          expectModelMatch(editor);
        }
        editor.storage.close();
      },
    ),
    SEEDED_RUNS,
  );
});
