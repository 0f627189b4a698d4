import { formatDieRadius } from "./describeBender";
import { buildBender } from "../../../test/builders/project";

describe("formatDieRadius in sixteenths", () => {
  it.each([
    [88.9, "3 1/2 in"],
    [150, "5.906 in"],
  ])("shows %d mm as %s, which matches the die when typed", (radiusMm, expected) => {
    expect(formatDieRadius(buildBender({ radiusMm }), { units: "in", inchFormat: "1/16" })).toBe(
      expected,
    );
  });
});
