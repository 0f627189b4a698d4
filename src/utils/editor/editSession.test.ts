import * as fc from "fast-check";

import {
  applyEdit,
  canRedo,
  canUndo,
  commitPreview,
  createSession,
  discardPreview,
  getShownProject,
  previewEdit,
  redoEdit,
  selectSegment,
  undoEdit,
  type EditSession,
} from "./editSession";
import { deleteSegment, insertSegment, moveSegment } from "./segmentEdits";
import { createSegmentEdit } from "./segmentFields";
import { SEEDED_RUNS, workshopProjectArbitrary } from "../../../test/builders/arbitraries";
import {
  buildBend,
  buildBender,
  buildElbowProject,
  buildStraight,
} from "../../../test/builders/project";
import { mirrorPart, reversePart, rotateView, setAllRadii } from "../project/partEdits";
import type { Segment } from "../project/schema";

type Transition = (session: EditSession) => EditSession;

const PROJECT = buildElbowProject({ bender: buildBender() });
const BEND_ID = PROJECT.segments[1]!.id;
const SESSION = createSession(PROJECT);

function previewAngle(session: EditSession, angleDeg: number, segmentId = BEND_ID): EditSession {
  return previewEdit(session, createSegmentEdit(segmentId, { angleDeg }), segmentId);
}

function commitAngle(session: EditSession, angleDeg: number, segmentId = BEND_ID): EditSession {
  return commitPreview(previewAngle(session, angleDeg, segmentId));
}

function addSegment(session: EditSession, segment: Segment): EditSession {
  return { ...insertSegment(session, segment), addedSegmentId: segment.id };
}

function getShownBend(session: EditSession) {
  return getShownProject(session).segments[1];
}

describe("a preview", () => {
  it("is shown without changing the committed project", () => {
    const session = previewAngle(SESSION, 20);
    expect(getShownBend(session)).toMatchObject({ angleDeg: 20 });
    expect(session.committedProject).toBe(PROJECT);
  });

  it("leaves nothing behind when discarded", () => {
    expect(discardPreview(previewAngle(previewAngle(SESSION, 2), 20))).toEqual(SESSION);
  });

  it("commits several key presses as one undo step", () => {
    const session = undoEdit(commitAngle(previewAngle(SESSION, 4), 45));
    expect(getShownBend(session)).toMatchObject({ angleDeg: 90 });
    expect(canUndo(session)).toBe(false);
  });

  it("is committed by a change of selection", () => {
    expect(
      selectSegment(previewAngle(SESSION, 45), null).committedProject.segments[1],
    ).toMatchObject({ angleDeg: 45 });
  });

  it("can be undone and redone before it is committed", () => {
    expect(getShownBend(redoEdit(undoEdit(previewAngle(SESSION, 45))))).toMatchObject({
      angleDeg: 45,
    });
  });
});

describe("the history", () => {
  const undoneSession = undoEdit(commitAngle(SESSION, 45));

  it("keeps the last 100 steps", () => {
    let session = SESSION;
    for (let angleDeg = 1; angleDeg <= 105; angleDeg++) session = commitAngle(session, angleDeg);
    while (canUndo(session)) session = undoEdit(session);
    expect(getShownBend(session)).toMatchObject({ angleDeg: 5 });
  });

  it("clears the redo list on a new edit", () => {
    expect(canRedo(commitAngle(undoneSession, 30))).toBe(false);
  });

  it.each<[string, Transition]>([
    ["typing the same value", (session) => commitAngle(previewAngle(session, 9), 90)],
    [
      "setting the radius that all bends have",
      (session) => applyEdit(session, (project) => setAllRadii(project, 100), null),
    ],
    [
      "choosing an equal copy of the bender",
      (session) =>
        applyEdit(
          session,
          (project) => Object.assign(project, { bender: { ...PROJECT.bender } }),
          null,
        ),
    ],
    ["dropping a row on its own index", (session) => moveSegment(session, 1, 1)],
    ["deleting a segment that is gone", (session) => deleteSegment(session, "missing")],
    ["selecting a segment", (session) => selectSegment(session, BEND_ID)],
  ])("records no step and keeps the redo list on %s", (_description, transition) => {
    expect(transition(undoneSession).history).toEqual(undoneSession.history);
  });

  it("ignores Undo and Redo when empty", () => {
    expect(redoEdit(undoEdit(SESSION))).toEqual(SESSION);
  });

  it("selects the segment that Undo changed", () => {
    expect(undoEdit(selectSegment(commitAngle(SESSION, 45), null)).selectedSegmentId).toBe(BEND_ID);
  });

  it("selects the segment that Undo restored", () => {
    expect(undoEdit(deleteSegment(SESSION, BEND_ID)).selectedSegmentId).toBe(BEND_ID);
  });
});

describe("a new segment", () => {
  const bend = buildBend(100, 90);
  const addedSession = addSegment(SESSION, bend);

  it("is one undo step together with its first commit", () => {
    expect(getShownProject(undoEdit(commitAngle(addedSession, 45, bend.id))).segments).toEqual(
      PROJECT.segments,
    );
  });

  it("returns with its first value on Redo", () => {
    const session = redoEdit(undoEdit(commitAngle(addedSession, 45, bend.id)));
    expect(getShownProject(session).segments.at(-1)).toEqual({ ...bend, angleDeg: 45 });
  });

  it("records its second commit as a step of its own", () => {
    const session = undoEdit(commitAngle(commitAngle(addedSession, 45, bend.id), 30, bend.id));
    expect(getShownProject(session).segments.at(-1)).toEqual({ ...bend, angleDeg: 45 });
  });

  it("leaves the previous segment selected when it is undone", () => {
    const { selectedSegmentId, committedProject } = undoEdit(addedSession);
    expect(selectedSegmentId).toBe(committedProject.segments[2]!.id);
  });

  it.each<[string, Transition]>([
    ["deletion", (session) => deleteSegment(session, bend.id)],
    ["move", (session) => moveSegment(session, 3, 0)],
  ])("records an immediate %s as a step of its own", (_description, transition) => {
    expect(getShownProject(undoEdit(transition(addedSession))).segments).toEqual([
      ...PROJECT.segments,
      bend,
    ]);
  });
});

describe("any edit sequence", () => {
  function previewValue(session: EditSession, index: number, value: number): EditSession {
    const segment = session.committedProject.segments[index];
    if (!segment) return session;
    const changes = segment.type === "bend" ? { angleDeg: value } : { lengthMm: value };
    return previewEdit(session, createSegmentEdit(segment.id, changes), segment.id);
  }

  const transitionArbitrary = fc
    .tuple(fc.nat(5), fc.nat(5), fc.integer({ min: 1, max: 180 }))
    .chain(([index, otherIndex, value]) =>
      fc.constantFrom<Transition>(
        (session) => addSegment(session, buildStraight(value)),
        (session) => addSegment(session, buildBend(100, value)),
        (session) => previewValue(session, index, value),
        (session) =>
          deleteSegment(session, session.committedProject.segments[index]?.id ?? "missing"),
        (session) => selectSegment(session, session.committedProject.segments[index]?.id ?? null),
        (session) => moveSegment(session, index, otherIndex),
        (session) => applyEdit(session, mirrorPart, null),
        (session) => applyEdit(session, reversePart, null),
        (session) => applyEdit(session, rotateView, null),
        (session) => applyEdit(session, (project) => setAllRadii(project, value), null),
        (session) =>
          applyEdit(
            session,
            (project) => Object.assign(project, { endAllowanceMm: value, bender: buildBender() }),
            null,
          ),
        commitPreview,
        discardPreview,
        undoEdit,
        redoEdit,
      ),
    );
  const transitionsArbitrary = fc.array(transitionArbitrary, { maxLength: 40, size: "max" });

  it("is undone to the original project", () => {
    fc.assert(
      fc.property(workshopProjectArbitrary, transitionsArbitrary, (project, transitions) => {
        let session = createSession(project);
        for (const transition of transitions) session = transition(session);
        while (canUndo(session)) session = undoEdit(session);
        expect(getShownProject(session)).toEqual({ ...project, updatedAt: expect.any(String) });
      }),
      SEEDED_RUNS,
    );
  });

  it("is redone to the edited project", () => {
    fc.assert(
      fc.property(workshopProjectArbitrary, transitionsArbitrary, (project, transitions) => {
        let session = createSession(project);
        for (const transition of transitions) session = transition(session);
        const editedProject = getShownProject(session);
        const stepCount = commitPreview(session).history.past.length;
        for (let index = 0; index < stepCount; index++) session = undoEdit(session);
        for (let index = 0; index < stepCount; index++) session = redoEdit(session);
        expect(getShownProject(session)).toEqual({
          ...editedProject,
          updatedAt: expect.any(String),
        });
      }),
      SEEDED_RUNS,
    );
  });
});
