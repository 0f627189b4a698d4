import { areBendersIdentical } from "./compareBenders";
import { buildBender } from "../../../test/builders/project";

describe("areBendersIdentical", () => {
  it("ignores the id", () => {
    expect(areBendersIdentical(buildBender({ id: "1" }), buildBender({ id: "2" }))).toBe(true);
  });

  it.each([{ name: "Other" }, { markOffsetMm: 0.01 }, { minTailMm: 1 }])(
    "detects the difference %j",
    (overrides) => {
      expect(areBendersIdentical(buildBender(), buildBender(overrides))).toBe(false);
    },
  );
});
