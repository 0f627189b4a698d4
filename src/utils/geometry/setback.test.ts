import { computeSetbackMm } from "./setback";

describe("computeSetbackMm", () => {
  describe.each([
    { angleDeg: 45, tangent: 0, apex: 41.42, outside: 49.71, inside: 33.14 },
    { angleDeg: 90, tangent: 0, apex: 100, outside: 120, inside: 80 },
    { angleDeg: 120, tangent: 0, apex: 173.21, outside: 120, inside: 80 },
    { angleDeg: 180, tangent: 0, apex: 100, outside: 120, inside: 80 },
  ])("at $angleDeg degrees, radius 100 and diameter 40", ({ angleDeg, ...expectedMm }) => {
    it.each(["tangent", "apex", "outside", "inside"] as const)(
      "gives the %s setback",
      (reference) => {
        expect(computeSetbackMm({ radiusMm: 100, angleDeg }, reference, 20)).toBeCloseTo(
          expectedMm[reference],
          2,
        );
      },
    );
  });

  it("clamps the inside radius at 0", () => {
    expect(computeSetbackMm({ radiusMm: 10, angleDeg: 90 }, "inside", 20)).toBe(0);
  });
});
