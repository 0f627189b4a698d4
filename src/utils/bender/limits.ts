import type { NumberRule } from "../units/numberRule";

export const MAX_BENDER_NAME_LENGTH = 40;

export const MARK_OFFSET_RULE: NumberRule = {
  kind: "length",
  noun: "a mark offset",
  min: -1000,
  isMinIncluded: true,
  max: 1000,
  emptyValue: 0,
};

export const ARC_LENGTH_FACTOR_RULE: NumberRule = {
  kind: "factor",
  noun: "a factor",
  min: 0.85,
  isMinIncluded: true,
  max: 1.05,
  emptyValue: 1,
};

export const SPRINGBACK_RATIO_RULE: NumberRule = {
  kind: "percent",
  noun: "a percentage",
  min: -0.25,
  isMinIncluded: true,
  max: 0.5,
  emptyValue: 0,
};

export const SPRINGBACK_OFFSET_RULE: NumberRule = {
  kind: "angle",
  noun: "a springback",
  min: -30,
  isMinIncluded: true,
  max: 30,
  emptyValue: 0,
};

/** Applies to the shortest grip and the shortest tail. */
export const MIN_STRAIGHT_RULE: NumberRule = {
  kind: "length",
  noun: "a length",
  min: 0,
  isMinIncluded: true,
  max: 5000,
  emptyValue: 0,
};
