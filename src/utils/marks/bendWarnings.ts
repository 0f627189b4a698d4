import type { BendStep } from "./bendSteps";
import { convertToTapeMm, type BlankEnd } from "./tapeReading";
import { matchesDieDiameter, matchesDieRadius } from "../bender/dieMatch";
import type { Bender } from "../bender/schema";
import { LENGTH_TOLERANCE_MM } from "../geometry/tolerance";
import type { Project } from "../project/schema";

type BendProblem = "radiusMismatch" | "shortStraight" | "markOffBlank" | "markInEarlierBend";

/** Something that keeps the chosen bender from making the bends `bendIndexes` as drawn. */
export type BendWarning = { bendIndexes: number[] } & (
  | { kind: BendProblem | "diameterMismatch" }
  | { kind: "shortGrip" | "shortTail"; end: BlankEnd; shortfallMm: number }
);

/** The straight tube around a bend at the moment that it is made. */
interface Clearance {
  step: BendStep;
  /** From the start of the bend back to an earlier bend or, without one, to the leading end. */
  gripMm: number;
  followsBend: boolean;
  /** From the end of the bend to the trailing end of the blank. */
  tailMm: number;
  trailingEnd: BlankEnd;
  /** From the start of the bend back to the machine mark; negative when the mark is ahead. */
  markToBendStartMm: number;
  isMarkOnBlank: boolean;
}

function computeClearance(
  step: BendStep,
  earlierSteps: readonly BendStep[],
  blankEnds: Record<BlankEnd, number>,
): Clearance {
  const trailingEnd = step.leadingEnd === "start" ? "end" : "start";
  const feedSign = Math.sign(blankEnds[trailingEnd] - blankEnds[step.leadingEnd]);
  const getFeedMm = (tapeMm: number): number => feedSign * (tapeMm - blankEnds[step.leadingEnd]);
  const blankMm = getFeedMm(blankEnds[trailingEnd]);
  const markMm = getFeedMm(step.machineMarkMm);
  // Bending runs outward, so every earlier bend lies between this one and its leading end.
  const bentUpToMm = Math.max(
    0,
    ...earlierSteps.flatMap(({ startMm, endMm }) => [getFeedMm(startMm), getFeedMm(endMm)]),
  );
  return {
    step,
    gripMm: getFeedMm(step.startMm) - bentUpToMm,
    followsBend: earlierSteps.length > 0,
    tailMm: blankMm - getFeedMm(step.endMm),
    trailingEnd,
    markToBendStartMm: getFeedMm(step.startMm) - markMm,
    isMarkOnBlank: !isLess(markMm, 0) && !isLess(blankMm, markMm),
  };
}

function isLess(lengthMm: number, limitMm: number): boolean {
  return lengthMm < limitMm - LENGTH_TOLERANCE_MM;
}

function findShortEnds(bender: Bender, clearances: readonly Clearance[]): BendWarning[] {
  const warnings: BendWarning[] = [];
  clearances.forEach(({ step, gripMm, followsBend, tailMm, trailingEnd }, index) => {
    const bendIndexes = [step.bendIndex];
    if (!followsBend && isLess(gripMm, bender.minGripMm)) {
      warnings.push({
        kind: "shortGrip",
        bendIndexes,
        end: step.leadingEnd,
        shortfallMm: bender.minGripMm - gripMm,
      });
    }
    const isLastOfFeed = clearances[index + 1]?.trailingEnd !== trailingEnd;
    if (isLastOfFeed && isLess(tailMm, bender.minTailMm)) {
      warnings.push({
        kind: "shortTail",
        bendIndexes,
        end: trailingEnd,
        shortfallMm: bender.minTailMm - tailMm,
      });
    }
  });
  return warnings;
}

const PROBLEM_CHECKS: readonly (readonly [
  BendProblem,
  (clearance: Clearance, bender: Bender) => boolean,
])[] = [
  ["radiusMismatch", ({ step }, bender) => !matchesDieRadius(bender, step.radiusMm)],
  ["markOffBlank", ({ isMarkOnBlank }) => !isMarkOnBlank],
  [
    "markInEarlierBend",
    ({ followsBend, gripMm, markToBendStartMm }) =>
      followsBend && isLess(gripMm, markToBendStartMm),
  ],
  [
    "shortStraight",
    ({ followsBend, gripMm }, bender) => followsBend && isLess(gripMm, bender.minGripMm),
  ],
];

/** Without a bender there are no warnings. `steps` are in bending order. */
export function findBendWarnings(
  { bender, outerDiameterMm, markOrigin }: Project,
  steps: readonly BendStep[],
  blankMm: number,
): BendWarning[] {
  if (!bender) return [];
  const blankEnds = {
    start: convertToTapeMm(0, blankMm, markOrigin),
    end: convertToTapeMm(blankMm, blankMm, markOrigin),
  };
  const clearances = steps.map((step, index) =>
    computeClearance(step, steps.slice(0, index), blankEnds),
  );

  const warnings: BendWarning[] = [];
  if (outerDiameterMm !== null && !matchesDieDiameter(bender, outerDiameterMm)) {
    warnings.push({ kind: "diameterMismatch", bendIndexes: [] });
  }
  for (const [kind, hasProblem] of PROBLEM_CHECKS) {
    const bendIndexes = clearances
      .filter((clearance) => hasProblem(clearance, bender))
      .map(({ step }) => step.bendIndex);
    if (bendIndexes.length > 0) warnings.push({ kind, bendIndexes });
  }
  return [...warnings, ...findShortEnds(bender, clearances)];
}

export function getWarningsOfBend(
  warnings: readonly BendWarning[],
  bendIndex: number,
): BendWarning[] {
  return warnings.filter(({ bendIndexes }) => bendIndexes.includes(bendIndex));
}
