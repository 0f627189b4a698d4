import { formatBendLabel } from "./bendSteps";
import { describeTapeReading } from "./tapeReading";
import { DECIMAL_INCHES, SIXTEENTHS } from "../../../test/builders/lengthFormats";
import { buildHoopProject, buildPlan } from "../../../test/builders/plan";
import {
  buildBend,
  buildBender,
  buildElbowProject,
  buildProject,
  buildStraight,
  convertInchesToMm,
} from "../../../test/builders/project";
import type { Project } from "../project/schema";
import { formatLength } from "../units/formatLength";

function computeElbowStep(overrides: Partial<Project>) {
  return buildPlan(buildElbowProject(overrides)).steps[0]!;
}

describe("mark origins", () => {
  it.each([
    ["start", 250, 328.54, 407.08],
    ["end", 350, 428.54, 507.08],
  ] as const)("reads the marks from the %s", (markOrigin, startMm, centerMm, endMm) => {
    expect(computeElbowStep({ markOrigin })).toMatchObject({
      leadingEnd: markOrigin,
      startMm: expect.closeTo(startMm),
      centerMm: expect.closeTo(centerMm),
      endMm: expect.closeTo(endMm),
    });
  });

  it("lists bends backward from the end, with their numbers and directions as drawn", () => {
    const { steps } = buildPlan(buildHoopProject({ markOrigin: "end" }));
    expect(steps.map((step) => formatBendLabel(step.bendIndex) + step.direction)).toEqual([
      "B4R",
      "B3R",
      "B2R",
      "B1R",
    ]);
  });

  it("bends a hoop outward from the middle, toward the end first", () => {
    const { steps } = buildPlan(buildHoopProject({ markOrigin: "middle" }));
    expect(
      steps.map(
        ({ bendIndex, startMm }) =>
          `${formatBendLabel(bendIndex)} ${describeTapeReading(startMm, "middle", DECIMAL_INCHES)}`,
      ),
    ).toEqual([
      "B3 20.186 toward end",
      "B4 39.033 toward end",
      "B2 20.186 toward start",
      "B1 39.033 toward start",
    ]);
  });

  it("feeds a bend centered on the middle as from the start", () => {
    const segments = [buildStraight(333.3), buildBend(100, 70), buildStraight(333.3 + 1e-6)];
    expect(computeElbowStep({ markOrigin: "middle", segments }).leadingEnd).toBe("start");
  });
});

describe("machine marks", () => {
  it("equals the centerline step for a neutral bender", () => {
    expect(computeElbowStep({ bender: buildBender() })).toEqual(computeElbowStep({}));
  });

  it("subtracts the mark offset (Rogue Fabrication, Bending 101)", () => {
    const step = computeElbowStep({
      startAllowanceMm: 0,
      segments: [buildStraight(convertInchesToMm(10)), buildBend(100, 90)],
      bender: buildBender({ markOffsetMm: convertInchesToMm(5.25) }),
    });
    expect(formatLength(step.machineMarkMm, DECIMAL_INCHES)).toBe("4.750");
  });

  it("marks the corners for a hand bender (Swagelok MS-13-66)", () => {
    const radiusMm = convertInchesToMm(9 / 16);
    const buildLeg = (inches: number) => buildStraight(convertInchesToMm(inches), "apex");
    const { steps, layout } = buildPlan(
      buildProject({
        segments: [
          buildLeg(3),
          buildBend(radiusMm, 90),
          buildLeg(2.5),
          buildBend(radiusMm, 90),
          buildLeg(3),
        ],
        // The factor is computed from the published gain of 5/16 in.
        bender: buildBender({ radiusMm, markType: "apex", arcLengthFactor: 0.9196 }),
      }),
    );
    expect(steps.map((step) => formatLength(step.machineMarkMm, SIXTEENTHS))).toEqual([
      "3",
      "5 3/16",
    ]);
    expect(formatLength(layout.blankMm, SIXTEENTHS)).toBe("7 7/8");
  });

  it("marks a bend over 90° one radius past its start on a hand bender", () => {
    const step = computeElbowStep({
      segments: [buildStraight(200), buildBend(100, 150)],
      bender: buildBender({ markType: "apex" }),
    });
    expect(step.machineMarkMm).toBeCloseTo(350);
  });

  it("applies the mark offset after the mark origin", () => {
    expect(
      computeElbowStep({ markOrigin: "end", bender: buildBender({ markOffsetMm: 30 }) })
        .machineMarkMm,
    ).toBeCloseTo(320);
  });

  it("lets a corrected mark cross the middle", () => {
    const step = computeElbowStep({
      markOrigin: "middle",
      segments: [buildStraight(400), buildBend(100, 90), buildStraight(200)],
      bender: buildBender({ markOffsetMm: 30 }),
    });
    expect(step).toMatchObject({
      startMm: expect.closeTo(21.46),
      machineMarkMm: expect.closeTo(-8.54),
    });
  });

  it.each([
    [100.1, 220, 92],
    [99.9, 220, 92],
    [100.11, 250, 90],
  ])(
    "corrects radius 100 only within 0.1 mm of a die of %d",
    (radiusMm, machineMarkMm, bendToDeg) => {
      const bender = buildBender({ radiusMm, markOffsetMm: 30, springbackOffsetDeg: 2 });
      expect(computeElbowStep({ bender })).toMatchObject({ machineMarkMm, bendToDeg });
    },
  );
});

describe("springback", () => {
  const bender = buildBender({ springbackRatio: 0.05, springbackOffsetDeg: 1.5 });

  it("bends 90° to 96° (Unison, springback article)", () => {
    expect(computeElbowStep({ bender }).bendToDeg).toBeCloseTo(96);
  });

  it("moves no mark", () => {
    expect(computeElbowStep({ bender })).toEqual({
      ...computeElbowStep({}),
      bendToDeg: expect.any(Number),
    });
  });

  it("may bend past 180°", () => {
    expect(computeElbowStep({ bender, segments: [buildBend(100, 180)] }).bendToDeg).toBeCloseTo(
      190.5,
    );
  });
});
