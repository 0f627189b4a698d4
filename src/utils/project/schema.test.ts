import { projectSchema } from "./schema";
import { buildBend, buildProject, buildStraight } from "../../../test/builders/project";

function listInvalidPaths(overrides: object): string[] {
  const { error } = projectSchema.safeParse({ ...buildProject(), ...overrides });
  return error?.issues.map(({ path }) => path.join(".")) ?? [];
}

describe("projectSchema", () => {
  describe.each([
    { field: "lengthMm", segment: buildStraight(100), max: 100_000 },
    { field: "radiusMm", segment: buildBend(100, 90), max: 50_000 },
    { field: "angleDeg", segment: buildBend(100, 90), max: 180 },
  ])("$field", ({ field, segment, max }) => {
    it.each([0.001, max])("accepts %d", (value) => {
      expect(listInvalidPaths({ segments: [{ ...segment, [field]: value }] })).toEqual([]);
    });

    it.each([0, -1, max + 0.001, NaN, Infinity, "90", null])("refuses %p", (value) => {
      expect(listInvalidPaths({ segments: [{ ...segment, [field]: value }] })).toEqual([
        `segments.0.${field}`,
      ]);
    });
  });

  describe.each<{ field: string; accepted: unknown[]; refused: unknown[] }>([
    { field: "startAllowanceMm", accepted: [0, 10_000], refused: [-0.001, 10_000.001] },
    { field: "endAllowanceMm", accepted: [0, 10_000], refused: [-0.001, 10_000.001] },
    { field: "outerDiameterMm", accepted: [null, 0.001, 5000], refused: [0, 5000.001] },
    { field: "wallMm", accepted: [null, 0.001, 2500], refused: [0, 2500.001] },
    { field: "viewRotationDeg", accepted: [-360, 360], refused: [-361, 361] },
    { field: "markOrigin", accepted: ["start", "middle", "end"], refused: ["center"] },
    { field: "name", accepted: ["a"], refused: ["", "  "] },
    { field: "id", accepted: ["1"], refused: [""] },
    { field: "createdAt", accepted: ["2027-01-02T10:00:00+02:00"], refused: ["2027-01-02"] },
    { field: "updatedAt", accepted: ["2027-01-02T10:00:00Z"], refused: ["2027-02-30T10:00:00Z"] },
    { field: "schemaVersion", accepted: [1], refused: [0, 2] },
  ])("$field", ({ field, accepted, refused }) => {
    it.each(accepted)("accepts %p", (value) => {
      expect(listInvalidPaths({ [field]: value })).toEqual([]);
    });

    it.each(refused)("refuses %p", (value) => {
      expect(listInvalidPaths({ [field]: value })).toEqual([field]);
    });
  });

  it.each([
    ["name", 80],
    ["material", 40],
    ["notes", 1000],
    ["id", 100],
  ])("limits %s to %d characters", (field, maxLength) => {
    expect(listInvalidPaths({ [field]: "a".repeat(maxLength) })).toEqual([]);
    expect(listInvalidPaths({ [field]: "a".repeat(maxLength + 1) })).toEqual([field]);
  });

  it("limits a project to 200 segments", () => {
    const segments = Array.from({ length: 201 }, () => buildStraight(100));
    expect(listInvalidPaths({ segments: segments.slice(1) })).toEqual([]);
    expect(listInvalidPaths({ segments })).toEqual(["segments"]);
  });

  it("limits the wall to half the outer diameter", () => {
    expect(listInvalidPaths({ outerDiameterMm: 40, wallMm: 20 })).toEqual([]);
    expect(listInvalidPaths({ outerDiameterMm: 40, wallMm: 20.001 })).toEqual(["wallMm"]);
  });

  it.each(["outside", "inside"] as const)(
    "requires an outer diameter for an %s length",
    (reference) => {
      expect(listInvalidPaths({ segments: [buildStraight(100, reference)] })).toEqual([
        "outerDiameterMm",
      ]);
    },
  );

  it("refuses an unknown direction", () => {
    expect(listInvalidPaths({ segments: [{ ...buildBend(100, 90), direction: "U" }] })).toEqual([
      "segments.0.direction",
    ]);
  });

  it("accepts a too-short straight, so that the project can be saved", () => {
    expect(listInvalidPaths({ segments: [buildStraight(10, "apex"), buildBend(100, 90)] })).toEqual(
      [],
    );
  });

  it("gives absent fields their neutral values", () => {
    const { viewRotationDeg, markOrigin, bender, ...project } = buildProject();
    const segments = [{ id: "1", type: "straight", lengthMm: 100 }];
    expect(projectSchema.parse({ ...project, segments })).toMatchObject({
      viewRotationDeg: 0,
      markOrigin: "start",
      bender: null,
      segments: [{ lengthReference: "tangent" }],
    });
  });

  it.each([
    [" Steel ", "Steel"],
    ["  ", null],
  ])("trims the material %j to %j", (material, expected) => {
    expect(projectSchema.parse(buildProject({ material })).material).toBe(expected);
  });
});
