import { formatAngle } from "./formatAngle";

describe("formatAngle", () => {
  it.each([
    [90, "90°"],
    [22.5, "22.5°"],
    [64.756, "64.76°"],
    [1.005, "1.01°"],
    [89.999, "90°"],
  ])("shows %d as %s", (angleDeg, expected) => {
    expect(formatAngle(angleDeg)).toBe(expected);
  });
});
