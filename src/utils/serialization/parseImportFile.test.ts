import { parseImportFile } from "./parseImportFile";
import { buildBend, buildBender, buildStraight } from "../../../test/builders/project";
import { unwrapValue } from "../../../test/builders/unwrap";
import { computeLayout } from "../geometry/computeLayout";

const STRAIGHT = { id: "s1", type: "straight", lengthMm: 200 };
const BEND = { id: "s2", type: "bend", radiusMm: 100, angleDeg: 90, direction: "L" };

/** Has the required fields only. */
const PROJECT = {
  id: "p1",
  name: "Frame A",
  startAllowanceMm: 50,
  endAllowanceMm: 50,
  segments: [STRAIGHT, BEND, { id: "s3", type: "straight", lengthMm: 300 }],
  createdAt: "2027-01-02T10:00:00.000Z",
  updatedAt: "2027-01-03T10:00:00.000Z",
  schemaVersion: 1,
};

function buildProjectFile(projectOverrides: object = {}): string {
  const project = { ...PROJECT, ...projectOverrides };
  return JSON.stringify({ format: "bend-layout-project", schemaVersion: 1, project });
}

function buildBackupFile(overrides: object = {}): string {
  return JSON.stringify({
    format: "bend-layout-backup",
    schemaVersion: 1,
    exportedAt: "2027-01-09T12:00:00.000Z",
    settings: { units: "in", theme: "dark", lastSort: "modified-desc", lastFilters: {} },
    projects: [PROJECT],
    ...overrides,
  });
}

function parseValidFile(text: string) {
  return unwrapValue(parseImportFile(text));
}

function expectUnrecognised(text: string, expectedDetail: string): void {
  expect(parseImportFile(text)).toEqual({
    ok: false,
    error: { title: "File not recognised", detail: expectedDetail },
  });
}

describe("a valid file", () => {
  it("gets a default for each optional project field", () => {
    expect(parseValidFile(buildProjectFile()).projects).toMatchObject([
      {
        material: null,
        outerDiameterMm: null,
        wallMm: null,
        notes: "",
        viewRotationDeg: 0,
        markOrigin: "start",
        bender: null,
        segments: [{ lengthReference: "tangent" }, BEND, { lengthReference: "tangent" }],
      },
    ]);
  });

  it("gives the centerline lengths and marks without any optional field", () => {
    // The arc is 100 × π / 2 = 157.08 mm.
    expect(
      parseValidFile(buildProjectFile()).projects.map((project) => computeLayout(project)),
    ).toMatchObject([
      {
        developedMm: expect.closeTo(657.08),
        blankMm: expect.closeTo(757.08),
        marks: [{ startMm: 250, centerMm: expect.closeTo(328.54), endMm: expect.closeTo(407.08) }],
      },
    ]);
  });

  it("may have null in the other segment type's fields", () => {
    const segments = [
      { ...STRAIGHT, radiusMm: null, angleDeg: null, direction: null },
      { ...BEND, lengthMm: null, lengthReference: null },
    ];
    expect(parseValidFile(buildProjectFile({ segments })).projects[0]?.segments).toEqual([
      { ...STRAIGHT, lengthReference: "tangent" },
      BEND,
    ]);
  });

  it("may have unknown keys, which are dropped", () => {
    const text = buildBackupFile({ device: "Tablet", projects: [{ ...PROJECT, customer: "Lee" }] });
    expect(parseValidFile(text)).toEqual(parseValidFile(buildBackupFile()));
  });

  it("may have every value at its upper limit", () => {
    const overrides = {
      name: "n".repeat(80),
      material: "m".repeat(40),
      notes: "t".repeat(1000),
      outerDiameterMm: 5000,
      wallMm: 2500,
      startAllowanceMm: 10_000,
      endAllowanceMm: 10_000,
      segments: [buildBend(50_000, 180), ...Array(199).fill(buildStraight(100_000))],
    };
    expect(parseValidFile(buildProjectFile(overrides)).projects).toMatchObject([overrides]);
  });

  it("has an unknown sort, unknown filters and a missing inch format reset to the defaults", () => {
    expect(parseValidFile(buildBackupFile()).settings).toEqual({
      units: "in",
      theme: "dark",
      inchFormat: "decimal",
      lastSort: "newest",
      lastFilters: { material: null, hasBends: false, modifiedWithinDays: null },
    });
  });

  it("distinguishes a missing benders key from an empty array", () => {
    expect(parseValidFile(buildBackupFile()).benders).toBeUndefined();
    expect(parseValidFile(buildBackupFile({ benders: [] })).benders).toEqual([]);
  });
});

describe("a file of another kind", () => {
  const NOT_BENDMARK = "It is not a Bendmark project file or backup (JSON, saved as UTF-8).";

  it.each([
    ["plain text", "Cut two rails on Monday", NOT_BENDMARK],
    ["a PDF", "%PDF-1.7\n1 0 obj", "This is a PDF. Choose a project file or a backup."],
    ["an empty file", "", "The file is empty."],
    ["a blank file", " \r\n", "The file is empty."],
    ["a truncated file", buildBackupFile().slice(0, -1), "The file is incomplete or damaged."],
    ["another format", '{"format":"drawing","schemaVersion":9}', "It holds data from another app."],
    ["a JSON array", "[]", "It holds data from another app."],
    ["JSON null", "null", "It holds data from another app."],
  ])("is refused with the cause for %s", (_kind, text, expectedDetail) => {
    expectUnrecognised(text, expectedDetail);
  });
});

describe("the version", () => {
  it.each(["bend-layout-project", "bend-layout-backup"])(
    "of a newer %s is reported before its contents are checked",
    (format) => {
      expect(parseImportFile(JSON.stringify({ format, schemaVersion: 2, parts: [] }))).toEqual({
        ok: false,
        error: {
          title: "Made by a newer Bendmark",
          detail: "Update the app, then import this file again.",
        },
      });
    },
  );

  it.each([
    [undefined, "Schema version is missing"],
    [0, "Schema version is 0"],
    ["1", "Schema version is the text “1”, not a number"],
  ])("%j is refused", (schemaVersion, expectedDetail) => {
    expectUnrecognised(buildBackupFile({ schemaVersion }), expectedDetail);
  });
});

describe("an invalid value", () => {
  it.each([
    ["Project: name is missing", { name: "  " }],
    ["Project: name is the number 7, not text", { name: 7 }],
    ["Project: name is over 80 characters", { name: "n".repeat(81) }],
    ["Project: material is over 40 characters", { material: "m".repeat(41) }],
    ["Project: notes text is over 1000 characters", { notes: "t".repeat(1001) }],
    ["Project: notes text is null", { notes: null }],
    ["Project: start allowance is -1 mm", { startAllowanceMm: -1 }],
    ["Project: end allowance is 10001 mm", { endAllowanceMm: 10_001 }],
    ["Project: wall is more than half the outer diameter", { outerDiameterMm: 20, wallMm: 11 }],
    [
      "Project: modified date is “01/02/2027”, not a date like 2027-01-31T14:30:00Z",
      { updatedAt: "01/02/2027" },
    ],
    [
      "Project: created date is “2027-01-02T10:00:00”, not a date like 2027-01-31T14:30:00Z",
      { createdAt: "2027-01-02T10:00:00" },
    ],
    [
      "Project: mark origin is “measured from the welded flange…”",
      { markOrigin: "measured from the welded flange at the left end" },
    ],
    ["Project: segment list is missing", { segments: undefined }],
    ["Project: has more than 200 segments", { segments: Array(201).fill(STRAIGHT) }],
    ["Project: segment 2 is null", { segments: [STRAIGHT, null] }],
    [
      "Project: an outside or inside length needs an outer diameter",
      { segments: [buildStraight(100, "outside")] },
    ],
    ["Project, bender: radius is 0 mm", { bender: buildBender({ radiusMm: 0 }) }],
  ])("in a project is reported as: %s", (expectedDetail, overrides) => {
    expectUnrecognised(buildProjectFile(overrides), expectedDetail);
  });

  it.each([
    ["length is 0 mm", { ...STRAIGHT, lengthMm: 0 }],
    ["length is 100001 mm", { ...STRAIGHT, lengthMm: 100_001 }],
    ["length is the text “12,5”, not a number", { ...STRAIGHT, lengthMm: "12,5" }],
    ["length reference is “center”", { ...STRAIGHT, lengthReference: "center" }],
    ["radius is missing", { ...BEND, radiusMm: undefined }],
    ["angle is 0°", { ...BEND, angleDeg: 0 }],
    ["direction is “left”", { ...BEND, direction: "left" }],
    ["type is “helix”", { ...BEND, type: "helix" }],
    ["type is missing", { ...BEND, type: undefined }],
  ])("in a segment is reported as: %s", (expectedCause, segment) => {
    expectUnrecognised(
      buildProjectFile({ segments: [segment] }),
      `Project, segment 1: ${expectedCause}`,
    );
  });

  it.each([
    [
      "Project 3, segment 2: angle is 200°",
      { projects: [PROJECT, PROJECT, { ...PROJECT, segments: [STRAIGHT, buildBend(100, 200)] }] },
    ],
    ["Bender 1: arc length factor is 2", { benders: [buildBender({ arcLengthFactor: 2 })] }],
    ["Settings: unit is “cm”", { settings: { units: "cm" } }],
    ["Settings section is missing", { settings: undefined }],
    ["Project list is missing", { projects: undefined }],
    ["Bender list is not valid", { benders: {} }],
    ["Backup date is missing", { exportedAt: undefined }],
  ])("in a backup is reported as: %s", (expectedDetail, overrides) => {
    expectUnrecognised(buildBackupFile(overrides), expectedDetail);
  });
});
