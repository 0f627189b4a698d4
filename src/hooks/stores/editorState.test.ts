import Toast from "react-native-toast-message";

import { createEditorStore } from "./editorState";
import {
  buildBend,
  buildElbowProject,
  buildProject,
  buildStraight,
  generateTestId,
} from "../../../test/builders/project";
import { createMemoryProjectStore } from "../../../test/fakes/memoryProjectStore";
import type { ProjectEdit } from "../../utils/project/partEdits";

const firstStraight = buildStraight(200);
const bend = buildBend(100, 90);
const lastStraight = buildStraight(300);
const elbowProject = buildElbowProject({ segments: [firstStraight, bend, lastStraight] });

function openEditor(project = elbowProject) {
  const projects = createMemoryProjectStore();
  projects.put(project);
  const { getState } = createEditorStore(project, projects, generateTestId);
  return {
    projects,
    getState,
    actions: getState().actions,
    getStoredProject: () => projects.get(project.id)?.value,
  };
}

function createLengthEdit(segmentIndex: number, lengthMm: number): ProjectEdit {
  return ({ segments }) => {
    const segment = segments[segmentIndex];
    if (segment?.type === "straight") segment.lengthMm = lengthMm;
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-02-01T08:00:00.000Z") });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("saving", () => {
  it("writes nothing when a project is only opened and viewed", () => {
    const { actions, projects } = openEditor();
    const put = jest.spyOn(projects, "put");
    actions.openSegmentEditor(bend.id);
    actions.closeSegmentEditor();
    actions.undo();
    actions.saveNow();
    expect(put).not.toHaveBeenCalled();
  });

  it("stays saved after an edit that changes nothing", () => {
    const { actions, getState } = openEditor();
    actions.applyEdit(createLengthEdit(0, 200));
    expect(getState().saveStatus).toBe("saved");
  });

  it("stores the time of the edit as updatedAt", () => {
    const { actions, getStoredProject } = openEditor();
    actions.applyEdit(createLengthEdit(0, 250));
    jest.advanceTimersByTime(500);
    expect(getStoredProject()?.updatedAt).toBe("2027-02-01T08:00:00.000Z");
  });

  it("stores a draft that was never committed", () => {
    const { actions, getStoredProject } = openEditor();
    actions.previewEdit(createLengthEdit(0, 250));
    jest.advanceTimersByTime(500);
    expect(getStoredProject()?.segments[0]).toMatchObject({ lengthMm: 250 });
  });

  it("stores the original again when a stored draft is discarded", () => {
    const { actions, getStoredProject } = openEditor();
    actions.previewEdit(createLengthEdit(0, 250));
    jest.advanceTimersByTime(500);
    actions.discardPreview();
    jest.advanceTimersByTime(500);
    expect(getStoredProject()).toEqual(elbowProject);
  });

  it("keeps saving after an edit whose text the store trims", () => {
    const { actions, getStoredProject } = openEditor();
    actions.applyEdit((project) => {
      project.material = " Steel ";
    });
    actions.saveNow();
    actions.applyEdit(createLengthEdit(0, 250));
    actions.saveNow();
    expect(getStoredProject()?.segments[0]).toMatchObject({ lengthMm: 250 });
  });

  it("keeps showing an edit whose write failed", () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { actions, projects, getState } = openEditor();
    projects.failNextWrite();
    actions.deleteSegment(bend.id);
    jest.advanceTimersByTime(500);
    expect(getState()).toMatchObject({
      saveStatus: "failed",
      project: { segments: [firstStraight, lastStraight] },
    });
  });
});

describe("editing", () => {
  it("recomputes the layout for a draft", () => {
    const { actions, getState } = openEditor();
    actions.previewEdit(createLengthEdit(0, 300));
    expect(getState().layout.blankMm).toBeCloseTo(857.08);
  });

  it("opens a new segment after the selection", () => {
    const { actions, getState } = openEditor();
    actions.selectSegment(firstStraight.id);
    actions.addSegment(buildStraight(75));

    const { project, session, isSegmentEditorOpen } = getState();
    expect(project.segments[1]).toMatchObject({ id: session.selectedSegmentId, lengthMm: 75 });
    expect(isSegmentEditorOpen).toBe(true);
  });

  it("undoes adding a segment and its first commit in one step", () => {
    const { actions, getState } = openEditor();
    actions.addSegment(buildStraight(100));
    actions.previewEdit(createLengthEdit(3, 450));
    actions.commitPreview();
    actions.undo();
    expect(getState().project.segments).toEqual(elbowProject.segments);
  });

  it("gives a duplicated segment a new id", () => {
    const { actions, getState } = openEditor();
    actions.duplicateSegment(bend);
    expect(new Set(getState().project.segments.map((segment) => segment.id)).size).toBe(4);
  });

  it.each(["addSegment", "duplicateSegment"] as const)(
    "%s stops at 200 segments with a notice",
    (actionName) => {
      const showToast = jest.spyOn(Toast, "show").mockImplementation();
      const segments = Array.from({ length: 199 }, () => buildStraight(10));
      const { actions, getState } = openEditor(buildProject({ segments }));
      actions[actionName](bend);
      actions[actionName](bend);

      expect(getState().project.segments).toHaveLength(200);
      expect(showToast.mock.calls).toMatchObject([
        [{ text1: "A project holds at most 200 segments" }],
      ]);
    },
  );

  it("increases historyRevision on Undo and on Redo", () => {
    const { actions, getState } = openEditor();
    actions.moveSegment(0, 2);
    actions.undo();
    actions.redo();
    expect(getState().historyRevision).toBe(2);
  });
});

describe("the Segment editor", () => {
  it("commits the draft when it closes", () => {
    const { actions, getState } = openEditor();
    actions.openSegmentEditor(firstStraight.id);
    actions.previewEdit(createLengthEdit(0, 250));
    actions.closeSegmentEditor();
    expect(getState().session.committedProject.segments[0]).toMatchObject({ lengthMm: 250 });
  });

  it("moves to the following segment", () => {
    const { actions, getState } = openEditor();
    actions.openSegmentEditor(firstStraight.id);
    actions.editNextSegment();
    expect(getState()).toMatchObject({
      isSegmentEditorOpen: true,
      session: { selectedSegmentId: bend.id },
    });
  });

  it("closes after the last segment", () => {
    const { actions, getState } = openEditor();
    actions.openSegmentEditor(lastStraight.id);
    actions.editNextSegment();
    expect(getState().isSegmentEditorOpen).toBe(false);
  });

  it("closes when its segment is deleted", () => {
    const { actions, getState } = openEditor();
    actions.openSegmentEditor(bend.id);
    actions.deleteSegment(bend.id);
    expect(getState().isSegmentEditorOpen).toBe(false);
  });
});
