import { createPositiveRule, type NumberRule } from "../units/numberRule";

export const MAX_NAME_LENGTH = 80;
export const MAX_MATERIAL_LENGTH = 40;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_SEGMENT_COUNT = 200;

export const LENGTH_RULE = createPositiveRule("length", "a length", 100_000);
export const RADIUS_RULE = createPositiveRule("length", "a radius", 50_000);
export const ANGLE_RULE = createPositiveRule("angle", "an angle", 180);
export const OUTER_DIAMETER_RULE = createPositiveRule("tubeSize", "an outer diameter", 5000);
export const WALL_RULE = createPositiveRule(
  "tubeSize",
  "a wall thickness",
  OUTER_DIAMETER_RULE.max / 2,
);

export const DIAMETER_BELOW_WALL_MESSAGE = "Enter an outer diameter of at least twice the wall.";

export const ALLOWANCE_RULE: NumberRule = {
  kind: "length",
  noun: "an allowance",
  min: 0,
  isMinIncluded: true,
  max: 10_000,
  emptyValue: 0,
};

/** The one check of the segment limit, shared by adding, duplicating and importing. */
export function isSegmentCountAllowed(segmentCount: number): boolean {
  return segmentCount <= MAX_SEGMENT_COUNT;
}
