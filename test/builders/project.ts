import type { Bender } from "../../src/utils/bender/schema";
import type {
  Bend,
  Direction,
  LengthReference,
  Project,
  Straight,
} from "../../src/utils/project/schema";

let idCount = 0;

/** Returns a new UUID-shaped id on every call. */
export function generateTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

export function convertInchesToMm(inches: number): number {
  return inches * 25.4;
}

export function buildStraight(
  lengthMm: number,
  lengthReference: LengthReference = "tangent",
): Straight {
  return { id: generateTestId(), type: "straight", lengthMm, lengthReference };
}

export function buildBend(radiusMm: number, angleDeg: number, direction: Direction = "L"): Bend {
  return { id: generateTestId(), type: "bend", radiusMm, angleDeg, direction };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: generateTestId(),
    name: "Frame A",
    material: null,
    outerDiameterMm: null,
    wallMm: null,
    startAllowanceMm: 0,
    endAllowanceMm: 0,
    notes: "",
    segments: [],
    viewRotationDeg: 0,
    markOrigin: "start",
    bender: null,
    createdAt: "2027-01-02T10:00:00.000Z",
    updatedAt: "2027-01-02T10:00:00.000Z",
    schemaVersion: 1,
    ...overrides,
  };
}

/** Straight 200, R100 90° left, straight 300, with 50 mm allowances: blank 757.1 mm. */
export function buildElbowProject(overrides: Partial<Project> = {}): Project {
  return buildProject({
    startAllowanceMm: 50,
    endAllowanceMm: 50,
    segments: [buildStraight(200), buildBend(100, 90), buildStraight(300)],
    ...overrides,
  });
}

/** A bender with a 100 mm die whose corrections are all neutral. */
export function buildBender(overrides: Partial<Bender> = {}): Bender {
  return {
    id: generateTestId(),
    name: "Shop bender",
    outerDiameterMm: 40,
    radiusMm: 100,
    markType: "tangent",
    markOffsetMm: 0,
    arcLengthFactor: 1,
    springbackRatio: 0,
    springbackOffsetDeg: 0,
    minGripMm: 0,
    minTailMm: 0,
    ...overrides,
  };
}
