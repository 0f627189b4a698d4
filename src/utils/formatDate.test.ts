import { formatDate, formatRecentDate } from "./formatDate";

describe("formatDate", () => {
  it("shows the local date", () => {
    expect(formatDate(new Date(2027, 0, 9, 23, 59).toISOString())).toBe("Jan 9, 2027");
  });
});

describe("formatRecentDate", () => {
  it.each([
    ["Today", new Date(2027, 0, 9, 0, 0)],
    ["Yesterday", new Date(2027, 0, 8, 23, 59)],
    ["Jan 7", new Date(2027, 0, 7, 23, 59)],
    ["Dec 18, 2026", new Date(2026, 11, 18)],
  ])("shows %s by calendar day, not by elapsed hours", (expected, date) => {
    expect(formatRecentDate(date.toISOString(), new Date(2027, 0, 9, 0, 5))).toBe(expected);
  });

  it("shows Yesterday across a new year", () => {
    expect(formatRecentDate(new Date(2026, 11, 31).toISOString(), new Date(2027, 0, 1))).toBe(
      "Yesterday",
    );
  });
});
