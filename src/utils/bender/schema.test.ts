import { benderSchema } from "./schema";
import { buildBender } from "../../../test/builders/project";

function isAccepted(field: string, value: unknown): boolean {
  return benderSchema.safeParse({ ...buildBender(), [field]: value }).success;
}

describe("benderSchema", () => {
  it.each([
    ["outerDiameterMm", 0.001, 5000],
    ["radiusMm", 0.001, 50_000],
    ["markOffsetMm", -1000, 1000],
    ["arcLengthFactor", 0.85, 1.05],
    ["springbackRatio", -0.25, 0.5],
    ["springbackOffsetDeg", -30, 30],
    ["minGripMm", 0, 5000],
    ["minTailMm", 0, 5000],
  ])("accepts %s only from %d to %d", (field, min, max) => {
    expect(
      [min - 0.001, min, max, max + 0.001].filter((value) => isAccepted(field, value)),
    ).toEqual([min, max]);
  });

  it("accepts a name only of 1 to 40 characters", () => {
    expect([0, 1, 40, 41].filter((length) => isAccepted("name", "a".repeat(length)))).toEqual([
      1, 40,
    ]);
  });

  it("gives absent corrections their neutral values", () => {
    const neutralBender = buildBender();
    const { id, name, outerDiameterMm, radiusMm } = neutralBender;
    expect(benderSchema.parse({ id, name, outerDiameterMm, radiusMm })).toEqual(neutralBender);
  });
});
