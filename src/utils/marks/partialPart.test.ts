import { createPartialPart } from "./partialPart";
import { buildHoopProject, buildPlan } from "../../../test/builders/plan";
import { buildBender } from "../../../test/builders/project";
import { computeLayout } from "../geometry/computeLayout";

describe("createPartialPart", () => {
  const plan = buildPlan(
    buildHoopProject({
      markOrigin: "middle",
      bender: buildBender({ radiusMm: 152.4, arcLengthFactor: 0.95 }),
    }),
  );

  it("leaves the bends of later steps straight", () => {
    const { segments } = createPartialPart(plan, 2);
    expect(segments.flatMap(({ type }, index) => (type === "bend" ? [index] : []))).toEqual([5, 7]);
  });

  it.each([0, 2, 4])("keeps the blank length after %d bends", (bentCount) => {
    expect(computeLayout(createPartialPart(plan, bentCount)).blankMm).toBeCloseTo(
      plan.layout.blankMm,
      6,
    );
  });

  it("is the finished part after the last bend", () => {
    const expectedSpanMm = (62 - 1.75) * 25.4;
    expect(computeLayout(createPartialPart(plan, 4)).endPoint).toEqual({
      x: expect.closeTo(expectedSpanMm),
      y: expect.closeTo(0),
    });
  });
});
