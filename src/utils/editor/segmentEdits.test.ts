import { createSession, selectSegment } from "./editSession";
import { createDefaultSegment, insertSegment, moveSegment } from "./segmentEdits";
import {
  buildBend,
  buildBender,
  buildElbowProject,
  buildProject,
  buildStraight,
} from "../../../test/builders/project";

describe("createDefaultSegment", () => {
  it.each([
    ["mm", 100],
    ["in", 101.6],
  ] as const)("starts a straight in %s as %d mm", (units, lengthMm) => {
    expect(createDefaultSegment("straight", buildProject(), null, units)).toEqual({
      type: "straight",
      lengthMm,
      lengthReference: "tangent",
    });
  });

  it("starts a bend as 90° Left with the last radius", () => {
    const project = buildProject({ segments: [buildBend(50, 30), buildBend(75, 45, "R")] });
    expect(createDefaultSegment("bend", project, null, "mm")).toEqual({
      type: "bend",
      radiusMm: 75,
      angleDeg: 90,
      direction: "L",
    });
  });

  it("prefers the radius of the bender's die", () => {
    const project = buildElbowProject({ bender: buildBender({ radiusMm: 120 }) });
    expect(createDefaultSegment("bend", project, null, "mm")).toMatchObject({ radiusMm: 120 });
  });

  it("reuses the last length reference", () => {
    const project = buildProject({ segments: [buildStraight(50), buildStraight(50, "apex")] });
    expect(createDefaultSegment("straight", project, null, "mm")).toMatchObject({
      lengthReference: "apex",
    });
  });
});

describe("segment order", () => {
  const project = buildElbowProject();
  const [first, second, third] = project.segments;
  const session = createSession(project);
  const added = buildStraight(10);

  it("inserts at the end without a selection", () => {
    expect(insertSegment(session, added).committedProject.segments).toEqual([
      first,
      second,
      third,
      added,
    ]);
  });

  it("inserts after the selection", () => {
    expect(
      insertSegment(selectSegment(session, first!.id), added).committedProject.segments,
    ).toEqual([first, added, second, third]);
  });

  it("selects the inserted segment", () => {
    expect(insertSegment(session, added).selectedSegmentId).toBe(added.id);
  });

  it("moves a segment to another index", () => {
    expect(moveSegment(session, 0, 2).committedProject.segments).toEqual([second, third, first]);
  });

  it.each([-1, 3])("ignores a move to index %d", (toIndex) => {
    expect(moveSegment(session, 1, toIndex)).toBe(session);
  });
});
