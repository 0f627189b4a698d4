import * as fc from "fast-check";

import type { BendPlan } from "./bendPlan";
import { formatBendLabel } from "./bendSteps";
import { describeAlignment } from "./describePlan";
import { listWorkSteps } from "./workSteps";
import { createDecimalArbitrary, SEEDED_RUNS } from "../../../test/builders/arbitraries";
import { buildPlan } from "../../../test/builders/plan";
import {
  buildBend,
  buildBender,
  buildProject,
  buildStraight,
} from "../../../test/builders/project";
import { buildReferenceShapes } from "../../../test/builders/referenceShapes";
import { unwrapValue } from "../../../test/builders/unwrap";
import { SimulatedTube, type Machine } from "../../../test/support/simulatedBender";
import { calibrateBender } from "../bender/calibration";
import type { Bender } from "../bender/schema";
import type { MarkOrigin, Project } from "../project/schema";

const TEST_CUT_LENGTH_MM = 1500;
const TEST_MARK_MM = 500;

function calibrateFromTestBends(machine: Machine, dialAngleDeg: number): Bender {
  function makeTestBend(dialDeg: number): SimulatedTube {
    const tube = new SimulatedTube(machine, TEST_CUT_LENGTH_MM);
    tube.scribeMark("test mark", TEST_MARK_MM);
    tube.alignMark("test mark", 90);
    tube.bendTo(dialDeg, "test bend");
    return tube;
  }

  const tube = makeTestBend(dialAngleDeg);
  const clampedLegMm = tube.measureLegMm();
  tube.turnEndForEnd();
  const { radiusMm, outerDiameterMm, hasAngleScale } = machine;
  const die = { radiusMm, outerDiameterMm, markType: hasAngleScale ? "apex" : "tangent" } as const;
  const calibration = calibrateBender(die, {
    cutLengthMm: TEST_CUT_LENGTH_MM,
    markMm: TEST_MARK_MM,
    dialAngleDeg,
    measuredAngleDeg: tube.measureAngleDeg(),
    clampedLegMm,
    freeLegMm: tube.measureLegMm(),
    secondDialAngleDeg: 45,
    secondMeasuredAngleDeg: makeTestBend(45).measureAngleDeg(),
  });
  return buildBender({ ...die, ...unwrapValue(calibration) });
}

function scribeMarks(tube: SimulatedTube, { project, layout, steps, trimMarks }: BendPlan): void {
  const tapeHookMm = { start: 0, middle: layout.blankMm / 2, end: layout.blankMm }[
    project.markOrigin
  ];
  const tapeSign = project.markOrigin === "end" ? -1 : 1;
  for (const { bendIndex, machineMarkMm } of steps) {
    tube.scribeMark(`mark ${bendIndex}`, tapeHookMm + tapeSign * machineMarkMm);
  }
  for (const { end, trimMm } of trimMarks) {
    tube.scribeMark(`trim ${end}`, tapeHookMm + tapeSign * trimMm);
  }
}

/** Does what the texts of the steps say. It never reads the direction of a bend. */
function followPlan(machine: Machine, plan: BendPlan): SimulatedTube {
  const tube = new SimulatedTube(machine, plan.layout.blankMm);
  let clampedEnd = "start";
  function turnTube(): void {
    tube.turnEndForEnd();
    clampedEnd = clampedEnd === "start" ? "end" : "start";
  }

  scribeMarks(tube, plan);
  for (const { bend, cue } of listWorkSteps(plan).filter((step) => step.kind === "bend")) {
    const cueText = cue?.text ?? "";
    if (/^Keep the end |^Turn the tube end for end/.test(cueText)) turnTube();
    if (cueText.startsWith("Roll the tube over")) tube.rollOver();

    const [, scaleDeg = "0"] =
      /([\d.]+)° on the scale/.exec(describeAlignment(plan.project, bend)) ?? [];
    tube.alignMark(`mark ${bend.bendIndex}`, Number(scaleDeg));

    const [, side, namedBend] = /(same side as|side opposite) (B\d+)/.exec(cueText) ?? [];
    if (namedBend) {
      const isNamedBendOnDieSide = tube.getPosition(namedBend).y > 0;
      if (isNamedBendOnDieSide !== (side === "same side as")) tube.rollOver();
    }
    tube.bendTo(bend.bendToDeg, formatBendLabel(bend.bendIndex));
  }

  for (const { end } of plan.trimMarks) {
    if (clampedEnd !== end) turnTube();
    tube.trimAt(`trim ${end}`);
  }
  if (clampedEnd !== "start") turnTube();
  return tube;
}

/** The largest distance from the design, over the middle of each bend and the end of the part. */
function measureDeviationMm(tube: SimulatedTube, project: Project): number {
  const shapes = buildReferenceShapes(project);
  const expectedMiddles = shapes
    .filter((_, index) => project.segments[index]!.type === "bend")
    .map((arc) => arc.middle());
  tube.moveToOrigin();
  // A flat part can lie on either face.
  if (tube.getPosition("B1").y * expectedMiddles[0]!.y < 0) tube.rollOver();

  const actualPoints = [
    ...expectedMiddles.map((_, index) => tube.getPosition(`B${index + 1}`)),
    tube.getFreeEndPosition(),
  ];
  const expectedPoints = [...expectedMiddles, shapes.at(-1)!.end];
  return Math.max(
    ...actualPoints.map(({ x, y }, index) =>
      Math.hypot(x - expectedPoints[index]!.x, y - expectedPoints[index]!.y),
    ),
  );
}

const allowanceArbitrary = fc.oneof(fc.constant(0), createDecimalArbitrary(1, 200));

/** A machine, and the plan of a part for the bender that was calibrated on it. */
function createJobArbitrary(markOrigin: MarkOrigin, markType: Bender["markType"]) {
  return fc
    .record({
      machine: fc.record<Machine>({
        radiusMm: createDecimalArbitrary(30, 200),
        outerDiameterMm: createDecimalArbitrary(6, 50),
        hasAngleScale: fc.constant(markType === "apex"),
        pointerX: createDecimalArbitrary(-140, 140),
        elongation: createDecimalArbitrary(-0.02, 0.12),
        elasticDeg: createDecimalArbitrary(0, 4),
        retainedRatio: createDecimalArbitrary(0.9, 1),
      }),
      testDialDeg: createDecimalArbitrary(85, 105),
      startAllowanceMm: allowanceArbitrary,
      endAllowanceMm: allowanceArbitrary,
      firstLengthMm: createDecimalArbitrary(1, 1000),
      bends: fc.array(
        fc.record({
          angleDeg: createDecimalArbitrary(2, 180),
          direction: fc.constantFrom("L", "R"),
          nextLengthMm: createDecimalArbitrary(1, 1000),
        }),
        { minLength: 1, maxLength: 8 },
      ),
    })
    .map(({ machine, testDialDeg, firstLengthMm, bends, ...allowances }) => {
      const segments = [
        buildStraight(firstLengthMm),
        ...bends.flatMap(({ angleDeg, direction, nextLengthMm }) => [
          buildBend(machine.radiusMm, angleDeg, direction),
          buildStraight(nextLengthMm),
        ]),
      ];
      const bender = calibrateFromTestBends(machine, testDialDeg);
      return {
        machine,
        plan: buildPlan(buildProject({ ...allowances, segments, markOrigin, bender })),
      };
    });
}

describe.each(["tangent", "apex"] as const)("a simulated bender with %s marks", (markType) => {
  it.each(["start", "middle", "end"] as const)(
    "makes the designed part within 0.1 mm, marked from the %s",
    (markOrigin) => {
      fc.assert(
        fc.property(createJobArbitrary(markOrigin, markType), ({ machine, plan }) => {
          fc.pre(plan.warnings.length === 0);
          expect(measureDeviationMm(followPlan(machine, plan), plan.project)).toBeLessThan(0.1);
        }),
        // A skipped part does not count as a run, and the test fails if over half are skipped.
        { ...SEEDED_RUNS, numRuns: 100, maxSkipsPerRun: 1 },
      );
    },
  );
});
