import type { Reading } from "./calibration";
import type { TestBendView } from "../drawing/benderIllustrations";
import { ANGLE_RULE, LENGTH_RULE } from "../project/limits";
import type { NumberRule } from "../units/numberRule";

/** A dial goes past 180° to allow for springback. */
const DIAL_RULE: NumberRule = { ...ANGLE_RULE, max: 240 };

export const READING_FIELDS = {
  cutLengthMm: { label: "Cut length", rule: LENGTH_RULE, value: null },
  markMm: { label: "Mark at", rule: LENGTH_RULE, value: null },
  dialAngleDeg: { label: "Dial angle", rule: DIAL_RULE, value: null },
  measuredAngleDeg: { label: "Measured angle", rule: ANGLE_RULE, value: null },
  clampedLegMm: { label: "Clamped leg", rule: LENGTH_RULE, value: null },
  freeLegMm: { label: "Free leg", rule: LENGTH_RULE, value: null },
  secondDialAngleDeg: {
    label: "Second dial angle",
    rule: DIAL_RULE,
    value: null,
    isOptional: true,
  },
  secondMeasuredAngleDeg: {
    label: "Second measured angle",
    rule: ANGLE_RULE,
    value: null,
    isOptional: true,
  },
} as const;

export type CalibrationField = Reading | "outerDiameterMm" | "radiusMm";

export interface CalibrationStep {
  title: string;
  instructions: string;
  view: TestBendView;
  fieldNames: readonly CalibrationField[];
}

export const CALIBRATION_STEPS: readonly CalibrationStep[] = [
  {
    title: "Die and tube",
    instructions:
      "A bender is one die with one tube. Have an offcut, a tape and an angle finder ready.",
    view: "die",
    fieldNames: ["outerDiameterMm", "radiusMm"],
  },
  {
    title: "Cut and mark",
    instructions:
      "Measure the straight offcut. Scribe a mark about a third of the way along, measured from the end that goes in the clamp.",
    view: "blank",
    fieldNames: ["cutLengthMm", "markMm"],
  },
  {
    title: "Bend to about 90°",
    instructions:
      "Line up the mark as you always do for a 90° bend. Bend and read the dial, then release the tube and measure its angle from straight.",
    view: "angle",
    fieldNames: ["dialAngleDeg", "measuredAngleDeg"],
  },
  {
    title: "Measure both legs",
    instructions:
      "Measure the outside of each leg, from its end to a straightedge held against the other leg. Past 90°, measure to the outermost point of the bend.",
    view: "legs",
    fieldNames: ["clampedLegMm", "freeLegMm"],
  },
  {
    title: "Second bend, optional",
    instructions:
      "Bend another offcut to about 45° to learn how springback changes with the angle. Leave both fields empty to skip this.",
    view: "secondAngle",
    fieldNames: ["secondDialAngleDeg", "secondMeasuredAngleDeg"],
  },
];
