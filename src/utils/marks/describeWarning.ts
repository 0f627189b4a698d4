import { formatBendLabel } from "./bendSteps";
import type { BendWarning } from "./bendWarnings";
import type { BlankEnd } from "./tapeReading";
import { formatDieRadius } from "../bender/describeBender";
import type { Bender } from "../bender/schema";
import { describeTube } from "../project/describeProject";
import { setAllRadii, type ProjectEdit } from "../project/partEdits";
import type { Project } from "../project/schema";
import { formatList } from "../text";
import { formatLengthWithUnit, roundLengthUp } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

const MAX_LISTED_BEND_COUNT = 6;

interface WarningFix {
  label: string;
  edit: ProjectEdit;
}

interface WarningDescription {
  text: string;
  fix?: WarningFix;
}

function formatBendList(bendIndexes: readonly number[]): string {
  const labels = bendIndexes.slice(0, MAX_LISTED_BEND_COUNT).map(formatBendLabel);
  const unlistedCount = bendIndexes.length - labels.length;
  return formatList(unlistedCount > 0 ? [...labels, `${unlistedCount} more`] : labels);
}

function createAllowanceFix(end: BlankEnd, shortfallMm: number, format: LengthFormat): WarningFix {
  const addedMm = roundLengthUp(shortfallMm, format);
  return {
    label: `Add ${formatLengthWithUnit(addedMm, format)} to the allowance`,
    edit(project) {
      project[`${end}AllowanceMm`] += addedMm;
    },
  };
}

function describeWarning(
  warning: BendWarning,
  bender: Bender,
  format: LengthFormat,
): WarningDescription {
  const bends = formatBendList(warning.bendIndexes);
  const grip = formatLengthWithUnit(bender.minGripMm, format);
  const tail = formatLengthWithUnit(bender.minTailMm, format);
  const dieRadius = formatDieRadius(bender, format);
  switch (warning.kind) {
    case "diameterMismatch": {
      const tube = describeTube({ outerDiameterMm: bender.outerDiameterMm, wallMm: null }, format);
      return { text: `The bender is set up for ${tube} tube. This project has another diameter.` };
    }
    case "radiusMismatch":
      return {
        text: `${bends}: the radius is not the die’s ${dieRadius}, so no correction is applied.`,
        fix: {
          label: `Set all bends to ${dieRadius}`,
          edit: (project) => setAllRadii(project, bender.radiusMm),
        },
      };
    case "markOffBlank":
      return { text: `${bends}: the mark is off the blank. Add an allowance at that end.` };
    case "markInEarlierBend":
      return {
        text: `${bends}: the mark is in or behind an earlier bend, so it cannot be lined up.`,
      };
    case "shortStraight":
      return { text: `${bends}: the straight before the bend is shorter than the ${grip} grip.` };
    case "shortGrip":
      return {
        text: `${bends}: the ${warning.end} of the tube is shorter than the ${grip} grip.`,
        fix: createAllowanceFix(warning.end, warning.shortfallMm, format),
      };
    case "shortTail":
      return {
        text: `${bends}: the ${warning.end} of the tube is shorter than the ${tail} tail.`,
        fix: createAllowanceFix(warning.end, warning.shortfallMm, format),
      };
  }
}

/** Each warning in the user's words and, where one exists, with the edit that resolves it. */
export function describeWarnings(
  warnings: readonly BendWarning[],
  { bender }: Project,
  format: LengthFormat,
): WarningDescription[] {
  return bender ? warnings.map((warning) => describeWarning(warning, bender, format)) : [];
}
