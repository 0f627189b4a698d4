import { createAutosave } from "./autosave";
import { buildProject } from "../../../test/builders/project";
import { createMemoryProjectStore } from "../../../test/fakes/memoryProjectStore";

function openAutosave() {
  const project = buildProject({ notes: "original" });
  const projects = createMemoryProjectStore();
  projects.put(project);
  const onStatusChange = jest.fn();
  const autosave = createAutosave(projects, project, onStatusChange);
  return {
    project,
    projects,
    autosave,
    onStatusChange,
    editNotes: (notes: string) =>
      autosave.schedule({ ...project, notes, updatedAt: new Date().toISOString() }),
    getStoredNotes: () => projects.get(project.id)?.value?.notes,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("timing", () => {
  it("writes 500 ms after the last edit", () => {
    const { editNotes, getStoredNotes } = openAutosave();
    editNotes("first");
    jest.advanceTimersByTime(400);
    editNotes("second");

    jest.advanceTimersByTime(499);
    expect(getStoredNotes()).toBe("original");
    jest.advanceTimersByTime(1);
    expect(getStoredNotes()).toBe("second");
  });

  it("writes every 2 s during continuous editing", () => {
    const { projects, editNotes } = openAutosave();
    const put = jest.spyOn(projects, "put");
    for (let elapsedMs = 0; elapsedMs < 4000; elapsedMs += 100) {
      editNotes(`at ${elapsedMs} ms`);
      jest.advanceTimersByTime(100);
    }
    expect(put.mock.calls.map(([project]) => project.notes)).toEqual(["at 1900 ms", "at 3900 ms"]);
  });

  it("reports saving until the write, and then saved", () => {
    const { editNotes, onStatusChange } = openAutosave();
    editNotes("edited");
    expect(onStatusChange).toHaveBeenLastCalledWith("saving");
    jest.advanceTimersByTime(500);
    expect(onStatusChange).toHaveBeenLastCalledWith("saved");
  });

  it("writes at once on flush", () => {
    const { autosave, editNotes, getStoredNotes } = openAutosave();
    editNotes("edited");
    expect(autosave.flush()).toBe(true);
    expect(getStoredNotes()).toBe("edited");
  });

  it("writes an edit only once", () => {
    const { autosave, projects, editNotes } = openAutosave();
    const put = jest.spyOn(projects, "put");
    editNotes("edited");
    autosave.flush();
    autosave.flush();
    jest.runAllTimers();
    expect(put).toHaveBeenCalledTimes(1);
  });
});

describe("after a failed write", () => {
  let context: ReturnType<typeof openAutosave>;

  beforeEach(() => {
    jest.spyOn(console, "warn").mockImplementation();
    context = openAutosave();
    context.projects.failNextWrite();
    context.editNotes("edited");
    jest.advanceTimersByTime(500);
  });

  it("reports the failure", () => {
    expect(context.onStatusChange).toHaveBeenLastCalledWith("failed");
  });

  it("stores the retained edit on retry", () => {
    expect(context.autosave.flush()).toBe(true);
    expect(context.getStoredNotes()).toBe("edited");
  });

  it("returns false from a retry that fails too", () => {
    context.projects.failNextWrite();
    expect(context.autosave.flush()).toBe(false);
  });

  it("retries on the next edit", () => {
    context.editNotes("edited again");
    jest.advanceTimersByTime(500);
    expect(context.getStoredNotes()).toBe("edited again");
  });

  it("never writes a discarded edit", () => {
    context.autosave.discard();
    context.autosave.flush();
    jest.runAllTimers();
    expect(context.getStoredNotes()).toBe("original");
  });
});

describe("when the stored project changes while it is open", () => {
  beforeEach(() => {
    jest.spyOn(console, "warn").mockImplementation();
  });

  it("does not write back a deleted project", () => {
    const { project, projects, editNotes } = openAutosave();
    editNotes("edited");
    projects.delete(project.id);
    jest.runAllTimers();
    expect(projects.count()).toBe(0);
  });

  it.each([
    ["another updatedAt", { updatedAt: "2020-01-01T00:00:00Z" }],
    ["the same updatedAt", {}],
  ])("does not overwrite a replacement with %s", (_description, overrides) => {
    const { project, projects, editNotes, getStoredNotes } = openAutosave();
    editNotes("edited");
    projects.replaceAll([{ ...project, notes: "restored", ...overrides }]);
    jest.runAllTimers();
    expect(getStoredNotes()).toBe("restored");
  });

  it("does not report the unwritten edit as saved", () => {
    const { project, projects, editNotes, onStatusChange } = openAutosave();
    editNotes("edited");
    projects.delete(project.id);
    jest.runAllTimers();
    expect(onStatusChange).toHaveBeenLastCalledWith("failed");
  });
});
