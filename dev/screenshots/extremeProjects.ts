import { createBend, createStraight } from "../../src/utils/project/segmentShapes";
import {
  createSampleProject,
  createSpiralSegments,
  LONGEST_TEXTS,
  SHOP_BENDER,
} from "../sampleLibrary";

export const EMPTY_PROJECT = createSampleProject("empty", 0, { name: "Bike rack" });

export const COIL = createSampleProject("coil", 2, {
  name: "Floor heating coil",
  material: "Copper",
  outerDiameterMm: 15,
  segments: createSpiralSegments(200),
});

/** The longest texts and the largest numbers. */
export const LARGEST_PROJECT = createSampleProject("largest", 400, {
  ...LONGEST_TEXTS,
  outerDiameterMm: 5000,
  wallMm: 2500,
  startAllowanceMm: 9999.5,
  endAllowanceMm: 9999.5,
  segments: Array.from({ length: 200 }, (_, index) =>
    index % 2 === 0
      ? createStraight(99_999.9, "tangent")
      : createBend(49_999.9, 179.99, index % 4 === 1 ? "L" : "R"),
  ),
});

export const TOO_SHORT_PROJECT = createSampleProject("too-short", 3, {
  name: "Seat stay",
  outerDiameterMm: 42.4,
  segments: [
    createStraight(400, "outside"),
    createBend(100, 90, "L"),
    createStraight(200, "outside"),
    createBend(100, 90, "L"),
    createBend(15, 45, "R"),
    createStraight(200, "tangent"),
  ],
});

export const WARNING_PROJECT = createSampleProject("warnings", 4, {
  name: "Exhaust hanger",
  outerDiameterMm: 42.4,
  bender: SHOP_BENDER,
  segments: [
    createStraight(80, "tangent"),
    createBend(100, 60, "L"),
    createStraight(300, "tangent"),
    createBend(80, 60, "R"),
    createStraight(200, "tangent"),
  ],
});
