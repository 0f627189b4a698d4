import { formatCount, formatList, joinDetails, truncateText } from "./text";

describe("truncateText", () => {
  it("does not split a surrogate pair", () => {
    expect(truncateText("a🔧b", 2)).toBe("a🔧");
  });
});

describe("formatList", () => {
  it.each([
    [[], ""],
    [["a"], "a"],
    [["a", "b"], "a and b"],
    [["a", "b", "c"], "a, b and c"],
  ])("joins %j as %j", (items, expected) => {
    expect(formatList(items)).toBe(expected);
  });
});

describe("formatCount", () => {
  it.each([
    [0, "0 bends"],
    [1, "1 bend"],
    [2, "2 bends"],
  ])("formats %d as %s", (count, expected) => {
    expect(formatCount(count, "bend")).toBe(expected);
  });
});

describe("joinDetails", () => {
  it("omits absent details", () => {
    expect(joinDetails([null, "Steel", null, "3 bends"])).toBe("Steel · 3 bends");
  });
});
