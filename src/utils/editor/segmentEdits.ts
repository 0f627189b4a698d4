import { applyEdit, getPreviousSegmentId, selectSegment, type EditSession } from "./editSession";
import type { Project, Segment, SegmentShape } from "../project/schema";
import { createBend, createStraight } from "../project/segmentShapes";
import { convertToMm, type Units } from "../units/units";

const DEFAULT_LENGTHS: Record<Units, number> = { mm: 100, in: 4 };

/** Returns -1 when the project has no such segment. */
export function findSegmentIndex({ segments }: Project, segmentId: string | null): number {
  return segments.findIndex((segment) => segment.id === segmentId);
}

/** After the selection or, without one, at the end. */
function getInsertionIndex(project: Project, selectedSegmentId: string | null): number {
  return selectedSegmentId === null
    ? project.segments.length
    : findSegmentIndex(project, selectedSegmentId) + 1;
}

/** A new segment, with the radius or the length reference of the last one before its position. */
export function createDefaultSegment(
  type: Segment["type"],
  project: Project,
  selectedSegmentId: string | null,
  units: Units,
): SegmentShape {
  const insertionIndex = getInsertionIndex(project, selectedSegmentId);
  const nearestFirst = [
    ...project.segments.slice(0, insertionIndex).reverse(),
    ...project.segments.slice(insertionIndex),
  ];
  const defaultLengthMm = convertToMm(DEFAULT_LENGTHS[units], units);
  if (type === "straight") {
    const lastStraight = nearestFirst.find((segment) => segment.type === "straight");
    return createStraight(defaultLengthMm, lastStraight?.lengthReference ?? "tangent");
  }
  const lastBend = nearestFirst.find((segment) => segment.type === "bend");
  return createBend(project.bender?.radiusMm ?? lastBend?.radiusMm ?? defaultLengthMm, 90, "L");
}

/** Inserts `segment` after the selection and selects it. */
export function insertSegment(session: EditSession, segment: Segment): EditSession {
  const editedSession = applyEdit(
    session,
    (project) =>
      project.segments.splice(getInsertionIndex(project, session.selectedSegmentId), 0, segment),
    segment.id,
  );
  return selectSegment(editedSession, segment.id);
}

export function deleteSegment(session: EditSession, segmentId: string): EditSession {
  // Selecting first keeps this edit out of the undo step that added the segment.
  const editedSession = applyEdit(
    selectSegment(session, segmentId),
    (project) => {
      project.segments = project.segments.filter((segment) => segment.id !== segmentId);
    },
    segmentId,
  );
  return selectSegment(editedSession, getPreviousSegmentId(session.committedProject, segmentId));
}

export function moveSegment(session: EditSession, fromIndex: number, toIndex: number): EditSession {
  const { segments } = session.committedProject;
  const segment = segments[fromIndex];
  if (!segment || !segments[toIndex] || fromIndex === toIndex) return session;
  return applyEdit(
    selectSegment(session, segment.id),
    (project) => project.segments.splice(toIndex, 0, ...project.segments.splice(fromIndex, 1)),
    segment.id,
  );
}
