import { createNameSortKey, foldText, splitSearchWords } from "./textKeys";

describe("foldText", () => {
  it.each([
    ["Рама", "рама"],
    ["Bügel", "bugel"],
    ["Bu\u0308gel", "bugel"],
    ["STRAẞE", "strasse"],
    ["Ø 40 Łuk", "o 40 luk"],
    ["İç ılık", "ic ilik"],
    ["ΣΩΛΉΝΑΣ", "σωληνασ"],
    ["3/8” 2’", `3/8" 2'`],
    ["¾ line", "3/4 line"],
    ["1½ pipe", "1 1/2 pipe"],
    [" rear\n\thoop\u00a02 ", "rear hoop 2"],
    ["50% 🔧", "50% 🔧"],
  ])("folds %j to %j", (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });
});

describe("splitSearchWords", () => {
  it("returns the folded words", () => {
    expect(splitSearchWords(" Rear  HOOP ")).toEqual(["rear", "hoop"]);
  });

  it("returns no words for blank text", () => {
    expect(splitSearchWords("  ")).toEqual([]);
  });
});

describe("createNameSortKey", () => {
  it.each([
    ["Hoop 2", "Hoop 10"],
    ["Hoop", "Hoop 1"],
    ["Job 7 part 9", "Job 7 part 10"],
    ["arch", "Brace"],
    ["Étrier", "Frame"],
    ["Pipe 1½", "Pipe 2"],
  ])("sorts %s before %s", (firstName, secondName) => {
    expect(createNameSortKey(firstName) < createNameSortKey(secondName)).toBe(true);
  });
});
