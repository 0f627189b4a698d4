import { produce } from "immer";

import { describeWarnings } from "./describeWarning";
import { MILLIMETERS, SIXTEENTHS } from "../../../test/builders/lengthFormats";
import { buildPlan } from "../../../test/builders/plan";
import {
  buildBend,
  buildBender,
  buildElbowProject,
  buildProject,
  buildStraight,
} from "../../../test/builders/project";
import type { Bender } from "../bender/schema";
import type { MarkOrigin, Project } from "../project/schema";

function listWarnings(project: Project, format = MILLIMETERS) {
  return describeWarnings(buildPlan(project).warnings, project, format);
}

/** Two 90° bends that are 40 mm apart, between 500 mm legs. */
function buildNarrowUProject(markOrigin: MarkOrigin, bender: Partial<Bender>): Project {
  return buildProject({
    markOrigin,
    bender: buildBender(bender),
    segments: [
      buildStraight(500),
      buildBend(100, 90),
      buildStraight(40),
      buildBend(100, 90),
      buildStraight(500),
    ],
  });
}

// The elbow has 250 mm of tube before its bend and 350 mm after it.
describe.each([
  {
    markOrigin: "start",
    bender: { minGripMm: 400 },
    text: "B1: the start of the tube is shorter than the 400.0 mm grip.",
    label: "Add 150.0 mm to the allowance",
    expectedChange: { startAllowanceMm: 200, endAllowanceMm: 50 },
  },
  {
    markOrigin: "end",
    bender: { minGripMm: 400 },
    text: "B1: the end of the tube is shorter than the 400.0 mm grip.",
    label: "Add 50.0 mm to the allowance",
    expectedChange: { startAllowanceMm: 50, endAllowanceMm: 100 },
  },
  {
    markOrigin: "start",
    bender: { minTailMm: 400 },
    text: "B1: the end of the tube is shorter than the 400.0 mm tail.",
    label: "Add 50.0 mm to the allowance",
    expectedChange: { startAllowanceMm: 50, endAllowanceMm: 100 },
  },
  {
    markOrigin: "end",
    bender: { minTailMm: 400 },
    text: "B1: the start of the tube is shorter than the 400.0 mm tail.",
    label: "Add 150.0 mm to the allowance",
    expectedChange: { startAllowanceMm: 200, endAllowanceMm: 50 },
  },
  {
    markOrigin: "start",
    bender: { radiusMm: 120 },
    text: "B1: the radius is not the die’s 120.0 mm, so no correction is applied.",
    label: "Set all bends to 120.0 mm",
    expectedChange: { segments: [{}, { radiusMm: 120 }, {}] },
  },
] as const)(
  "a bender with $bender, from the $markOrigin",
  ({ markOrigin, bender, text, label, expectedChange }) => {
    const project = buildElbowProject({ markOrigin, bender: buildBender(bender) });

    it("warns and offers a fix", () => {
      expect(listWarnings(project)).toMatchObject([{ text, fix: { label } }]);
    });

    it("resolves the warning with the offered change", () => {
      const fixedProject = produce(project, listWarnings(project)[0]!.fix!.edit);
      expect(fixedProject).toMatchObject(expectedChange);
      expect(listWarnings(fixedProject)).toEqual([]);
    });
  },
);

describe("bender warnings", () => {
  it("accepts a grip and a tail of exactly the minimum", () => {
    expect(
      listWarnings(buildElbowProject({ bender: buildBender({ minGripMm: 250, minTailMm: 350 }) })),
    ).toEqual([]);
  });

  it("adds exactly the rounded-up length that the fix names", () => {
    const project = buildElbowProject({ bender: buildBender({ minGripMm: 274 }) });
    const fix = listWarnings(project, SIXTEENTHS)[0]!.fix!;
    expect(fix.label).toBe("Add 1 in to the allowance");
    expect(produce(project, fix.edit).startAllowanceMm).toBeCloseTo(75.4);
  });

  it("checks the tail at both ends when bending from the middle", () => {
    expect(buildPlan(buildNarrowUProject("middle", { minTailMm: 510 })).warnings).toEqual([
      { kind: "shortTail", bendIndexes: [1], end: "end", shortfallMm: expect.closeTo(10) },
      { kind: "shortTail", bendIndexes: [0], end: "start", shortfallMm: expect.closeTo(10) },
    ]);
  });

  describe.each([
    ["start", "B2"],
    ["middle", "B1"],
    ["end", "B1"],
  ] as const)("from the %s", (markOrigin, secondBend) => {
    it("only warns about a short straight between bends", () => {
      expect(listWarnings(buildNarrowUProject(markOrigin, { minGripMm: 41 }))).toEqual([
        { text: `${secondBend}: the straight before the bend is shorter than the 41.0 mm grip.` },
      ]);
    });

    it("flags a mark inside an earlier bend", () => {
      expect(listWarnings(buildNarrowUProject(markOrigin, { markOffsetMm: 41 }))).toEqual([
        {
          text: `${secondBend}: the mark is in or behind an earlier bend, so it cannot be lined up.`,
        },
      ]);
    });

    it("accepts a mark exactly at the end of an earlier bend", () => {
      expect(listWarnings(buildNarrowUProject(markOrigin, { markOffsetMm: 40 }))).toEqual([]);
    });
  });

  it.each([251, -508])("flags the mark that an offset of %d puts off the blank", (markOffsetMm) => {
    expect(listWarnings(buildElbowProject({ bender: buildBender({ markOffsetMm }) }))).toEqual([
      { text: "B1: the mark is off the blank. Add an allowance at that end." },
    ]);
  });

  it("flags a tube of another diameter", () => {
    expect(
      listWarnings(buildElbowProject({ outerDiameterMm: 42.4, bender: buildBender() })),
    ).toEqual([
      { text: "The bender is set up for Ø 40.0 mm tube. This project has another diameter." },
    ]);
  });

  it("shortens a long list of bends", () => {
    const segments = Array.from({ length: 8 }, () => buildBend(50, 10));
    expect(listWarnings(buildProject({ segments, bender: buildBender() }))[0]!.text).toMatch(
      /^B1, B2, B3, B4, B5, B6 and 2 more:/,
    );
  });
});
