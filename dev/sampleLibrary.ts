// Sample data for screenshots, benchmarks and browser tests. The app ships none.

import type { Bender } from "../src/utils/bender/schema";
import { getTimeDaysAgoMs } from "../src/utils/library/projectQuery";
import {
  createProject,
  EMPTY_PROJECT_DETAILS,
  type ProjectContent,
} from "../src/utils/project/createProject";
import type { Project, SegmentShape } from "../src/utils/project/schema";
import { createBend, createStraight } from "../src/utils/project/segmentShapes";
import { ARCH } from "../src/utils/templates/shapes/arch";
import { FRAME } from "../src/utils/templates/shapes/frame";
import { HOOP } from "../src/utils/templates/shapes/hoop";
import { U_BEND } from "../src/utils/templates/shapes/uBend";

export function createSampleProject(
  id: string,
  ageDays: number,
  content: Partial<ProjectContent>,
): Project {
  const project = createProject({ ...EMPTY_PROJECT_DETAILS, ...content }, () =>
    crypto.randomUUID(),
  );
  const timestamp = new Date(getTimeDaysAgoMs(ageDays)).toISOString();
  return { ...project, id, createdAt: timestamp, updatedAt: timestamp };
}

export const SHOP_BENDER: Bender = {
  id: "shop-bender",
  name: "Shop bender",
  outerDiameterMm: 42.4,
  radiusMm: 100,
  markType: "tangent",
  markOffsetMm: 19,
  arcLengthFactor: 0.97,
  springbackRatio: 0.04,
  springbackOffsetDeg: 1.2,
  minGripMm: 120,
  minTailMm: 150,
};

export const HANDRAIL = createSampleProject("handrail", 0, {
  name: "Stair handrail",
  material: "Stainless 304",
  outerDiameterMm: 42.4,
  wallMm: 2,
  startAllowanceMm: 50,
  endAllowanceMm: 50,
  notes: "Brushed finish. Keep the weld seam on the inside of B3.",
  segments: [
    createStraight(320, "tangent"),
    createBend(100, 45, "L"),
    createStraight(260, "tangent"),
    createBend(100, 45, "R"),
    createStraight(240, "tangent"),
    createBend(100, 90, "L"),
    createStraight(180, "tangent"),
  ],
});

export const MAIN_HOOP = createSampleProject("hoop", 1, {
  name: "Main hoop",
  material: "DOM steel",
  outerDiameterMm: 44.45,
  wallMm: 3.048,
  ...HOOP.buildShape({
    widthMm: 1574.8,
    heightMm: 1016,
    topWidthMm: 1270,
    leanDeg: 20,
    radiusMm: 152.4,
    halfDiameterMm: 22.225,
  }),
});

export const GATE_FRAME = createSampleProject("gate", 5, {
  name: "Gate frame",
  material: "Galvanized",
  outerDiameterMm: 33.7,
  ...FRAME.buildShape({
    widthMm: 1800,
    heightMm: 1000,
    gapMm: 2,
    radiusMm: 100,
    halfDiameterMm: 16.85,
  }),
});

const GREENHOUSE_ARCH = createSampleProject("arch", 22, {
  name: "Greenhouse arch",
  material: "Aluminum",
  outerDiameterMm: 20,
  ...ARCH.buildShape({ spanMm: 3000, riseMm: 900, halfDiameterMm: 10 }),
});

export const GRAB_HANDLE = createSampleProject("handle", 45, {
  name: "Grab handle",
  material: "Mild steel",
  outerDiameterMm: 38.1,
  wallMm: 2.413,
  ...U_BEND.buildShape({ widthMm: 619.125, heightMm: 460, radiusMm: 76.2, halfDiameterMm: 19.05 }),
});

export const SAMPLE_PROJECTS = [HANDRAIL, MAIN_HOOP, GATE_FRAME, GREENHOUSE_ARCH, GRAB_HANDLE];

/** A square spiral of alternating straights and bends. */
export function createSpiralSegments(segmentCount: number): SegmentShape[] {
  return Array.from({ length: segmentCount }, (_, index) =>
    index % 2 === 0 ? createStraight(200 + 30 * index, "tangent") : createBend(100, 90, "L"),
  );
}

export const LONGEST_TEXTS = {
  name: "Warehouse mezzanine WEST stairway handrail, inner run with wall returns, rev. 12",
  material: "Stainless 316L seamless, mirror polished",
  notes: "Keep the weld seam on the neutral axis and deburr both ends before bending. "
    .repeat(14)
    .slice(0, 1000),
};
