import { RADIANS_PER_DEGREE } from "../geometry/angle";
import { computeSetbackMm } from "../geometry/setback";
import { createFailure, createSuccess, type Result } from "../result";
import { computeMarkShiftMm } from "./corrections";
import {
  ARC_LENGTH_FACTOR_RULE,
  MARK_OFFSET_RULE,
  SPRINGBACK_OFFSET_RULE,
  SPRINGBACK_RATIO_RULE,
} from "./limits";
import type { Bender } from "./schema";
import { isInRange, type FieldError } from "../units/numberRule";

/** Below this, a small error in a leg becomes a large error in the arc length factor. */
const MIN_TEST_ANGLE_DEG = 60;
const MIN_ANGLE_DIFFERENCE_DEG = 20;
/** The graduation that a hand bender's test mark is lined up with, whatever angle results. */
const TEST_GRADUATION_DEG = 90;

export type Die = Pick<Bender, "outerDiameterMm" | "radiusMm" | "markType">;

interface Readings {
  cutLengthMm: number;
  /** From the clamped end to the mark that was lined up on the machine. */
  markMm: number;
  dialAngleDeg: number;
  measuredAngleDeg: number;
  /** The legs, each from its end to the outside of the bend. */
  clampedLegMm: number;
  freeLegMm: number;
  /** Of an optional second bend, which separates fixed from proportional springback. */
  secondDialAngleDeg: number | null;
  secondMeasuredAngleDeg: number | null;
}

type Springback = Pick<Bender, "springbackRatio" | "springbackOffsetDeg">;
export type Calibration = Pick<Bender, "markOffsetMm" | "arcLengthFactor"> & Springback;
export type Reading = keyof Readings;
type CalibrationResult<Value> = Result<Value, FieldError<Reading>>;

function rejectReading(field: Reading, message: string): CalibrationResult<never> {
  return createFailure({ field, message });
}

function computeSpringback({
  dialAngleDeg,
  measuredAngleDeg,
  secondDialAngleDeg,
  secondMeasuredAngleDeg,
}: Readings): CalibrationResult<Springback> {
  const singleBendOffsetDeg = dialAngleDeg - measuredAngleDeg;
  if (!isInRange(singleBendOffsetDeg, SPRINGBACK_OFFSET_RULE)) {
    return rejectReading(
      "dialAngleDeg",
      `Check the dial angle. It is over ${SPRINGBACK_OFFSET_RULE.max}° from the measured angle.`,
    );
  }
  if (secondDialAngleDeg === null && secondMeasuredAngleDeg === null) {
    return createSuccess({ springbackRatio: 0, springbackOffsetDeg: singleBendOffsetDeg });
  }
  if (secondDialAngleDeg === null || secondMeasuredAngleDeg === null) {
    const emptyField =
      secondDialAngleDeg === null ? "secondDialAngleDeg" : "secondMeasuredAngleDeg";
    return rejectReading(emptyField, "Enter both angles of the second bend, or neither.");
  }

  const measuredDifferenceDeg = secondMeasuredAngleDeg - measuredAngleDeg;
  if (Math.abs(measuredDifferenceDeg) < MIN_ANGLE_DIFFERENCE_DEG) {
    return rejectReading(
      "secondMeasuredAngleDeg",
      `Check the measured angle. It must be at least ${MIN_ANGLE_DIFFERENCE_DEG}° from the first bend’s.`,
    );
  }
  const slope = (secondDialAngleDeg - dialAngleDeg) / measuredDifferenceDeg;
  const springbackRatio = slope - 1;
  const springbackOffsetDeg = dialAngleDeg - slope * measuredAngleDeg;
  if (
    !isInRange(springbackRatio, SPRINGBACK_RATIO_RULE) ||
    !isInRange(springbackOffsetDeg, SPRINGBACK_OFFSET_RULE)
  ) {
    return rejectReading(
      "secondDialAngleDeg",
      "Check both angles of the second bend. They do not fit the first bend’s.",
    );
  }
  return createSuccess({ springbackRatio, springbackOffsetDeg });
}

/** Derives a bender's corrections from one test bend, or names the reading to check. */
export function calibrateBender(die: Die, readings: Readings): CalibrationResult<Calibration> {
  const { cutLengthMm, markMm, measuredAngleDeg, clampedLegMm, freeLegMm } = readings;
  if (markMm >= cutLengthMm) {
    return rejectReading("markMm", "Check the mark. It must be less than the cut length.");
  }
  if (measuredAngleDeg < MIN_TEST_ANGLE_DEG) {
    return rejectReading(
      "measuredAngleDeg",
      `Check the measured angle. A test bend needs at least ${MIN_TEST_ANGLE_DEG}°.`,
    );
  }

  const bend = { radiusMm: die.radiusMm, angleDeg: measuredAngleDeg };
  const setbackMm = computeSetbackMm(bend, "outside", die.outerDiameterMm / 2);
  const clampedStraightMm = clampedLegMm - setbackMm;
  const freeStraightMm = freeLegMm - setbackMm;
  if (clampedStraightMm < 0) {
    return rejectReading(
      "clampedLegMm",
      "Check the clamped leg. It is shorter than the bend itself.",
    );
  }
  if (freeStraightMm < 0) {
    return rejectReading("freeLegMm", "Check the free leg. It is shorter than the bend itself.");
  }

  const consumedMm = cutLengthMm - clampedStraightMm - freeStraightMm;
  const arcLengthFactor = consumedMm / (die.radiusMm * measuredAngleDeg * RADIANS_PER_DEGREE);
  if (!isInRange(arcLengthFactor, ARC_LENGTH_FACTOR_RULE)) {
    const deviation = arcLengthFactor < 1 ? "long" : "short";
    return rejectReading(
      "freeLegMm",
      `The legs are too ${deviation} for this tube. Check both legs, the cut length and the die radius.`,
    );
  }

  const cornerShiftMm = computeMarkShiftMm(
    { ...die, markOffsetMm: 0 },
    { ...bend, angleDeg: TEST_GRADUATION_DEG },
  );
  const markOffsetMm = clampedStraightMm + cornerShiftMm - markMm;
  if (!isInRange(markOffsetMm, MARK_OFFSET_RULE)) {
    return rejectReading(
      "markMm",
      "Check the mark, measured from the clamped end. It is too far from the bend.",
    );
  }

  const springback = computeSpringback(readings);
  return springback.ok
    ? createSuccess({ markOffsetMm, arcLengthFactor, ...springback.value })
    : springback;
}
