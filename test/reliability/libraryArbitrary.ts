import * as fc from "fast-check";

import type { Bender } from "../../src/utils/bender/schema";
import { requiresOuterDiameter, type Project } from "../../src/utils/project/schema";
import { PROJECT_SORTS, type Settings } from "../../src/utils/settings/schema";
import { createDecimalArbitrary, validProjectArbitrary } from "../builders/arbitraries";
import { buildBender } from "../builders/project";

/** Any code point, with extra weight on those that JSON, SQL or UTF-8 treat specially. */
const characterArbitrary = fc.oneof(
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  fc.string({ unit: "binary-ascii", minLength: 1, maxLength: 1 }),
  fc.constantFrom("\0", '"', "'", "\\", "%", "\n", "\u2028", "\ufeff", "\ufffd", "\ud83d"),
);

function createNameArbitrary(maxLength: number) {
  return fc
    .string({ unit: characterArbitrary, maxLength, size: "max" })
    .map((text) => text.trim())
    .filter((text) => text !== "");
}

const timestampArbitrary = fc
  .date({ min: new Date("1970-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());

const benderArbitrary: fc.Arbitrary<Bender> = fc
  .record({
    name: createNameArbitrary(40),
    outerDiameterMm: createDecimalArbitrary(0.01, 5000),
    radiusMm: createDecimalArbitrary(0.01, 50_000),
    markType: fc.constantFrom("tangent", "apex"),
    markOffsetMm: createDecimalArbitrary(-1000, 1000),
    arcLengthFactor: createDecimalArbitrary(0.85, 1.05),
    springbackRatio: createDecimalArbitrary(-0.25, 0.5),
    springbackOffsetDeg: createDecimalArbitrary(-30, 30),
    minGripMm: createDecimalArbitrary(0, 5000),
    minTailMm: createDecimalArbitrary(0, 5000),
  })
  .map(buildBender);

const projectArbitrary: fc.Arbitrary<Project> = fc
  .record({
    project: validProjectArbitrary,
    hasOuterDiameter: fc.boolean(),
    wallMm: createDecimalArbitrary(0.01, 100),
    name: createNameArbitrary(80),
    material: fc.option(createNameArbitrary(40)),
    notes: fc.string({ unit: characterArbitrary, maxLength: 1000, size: "medium" }),
    markOrigin: fc.constantFrom("start", "middle", "end"),
    bender: fc.option(benderArbitrary),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  })
  .map(({ project, hasOuterDiameter, wallMm, ...details }) => {
    const outerDiameterMm =
      hasOuterDiameter || requiresOuterDiameter(project.segments) ? project.outerDiameterMm : null;
    const isWallValid = outerDiameterMm === null || wallMm <= outerDiameterMm / 2;
    return { ...project, ...details, outerDiameterMm, wallMm: isWallValid ? wallMm : null };
  });

const settingsArbitrary: fc.Arbitrary<Settings> = fc.record({
  units: fc.constantFrom("mm", "in"),
  inchFormat: fc.constantFrom("decimal", "1/16", "1/32"),
  theme: fc.constantFrom("system", "light", "dark"),
  lastSort: fc.constantFrom(...PROJECT_SORTS),
  lastFilters: fc.record({
    material: fc.option(createNameArbitrary(40)),
    hasBends: fc.boolean(),
    modifiedWithinDays: fc.constantFrom(7, 30, null),
  }),
});

export const libraryArbitrary = fc.record({
  projects: fc.array(projectArbitrary, { maxLength: 5 }),
  benders: fc.array(benderArbitrary, { maxLength: 3 }),
  settings: settingsArbitrary,
});
