import { describeTube } from "./describeProject";
import { MILLIMETERS, SIXTEENTHS } from "../../../test/builders/lengthFormats";

describe("describeTube", () => {
  it("keeps the diameter and the wall decimal in a fractional format", () => {
    expect(describeTube({ outerDiameterMm: 44.45, wallMm: 3.048 }, SIXTEENTHS)).toBe(
      "Ø 1.750 × 0.120 in",
    );
  });

  it.each([
    [42.4, null, "Ø 42.4 mm"],
    [null, 2, "2.0 mm wall"],
    [null, null, null],
  ])("describes diameter %p and wall %p as %p", (outerDiameterMm, wallMm, expected) => {
    expect(describeTube({ outerDiameterMm, wallMm }, MILLIMETERS)).toBe(expected);
  });
});
