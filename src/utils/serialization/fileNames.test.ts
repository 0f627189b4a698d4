import * as fc from "fast-check";

import { createBackupFileName, createProjectFileName } from "./fileNames";
import { SEEDED_RUNS } from "../../../test/builders/arbitraries";

describe("createProjectFileName", () => {
  it.each([
    ["Frame A (copy)", "Frame A (copy).json"],
    ["Hoop <rear> v2", "Hoop rear v2.json"],
    ['3/8" line', "3-8 line.json"],
    ["Rail 42.4", "Rail 42-4.json"],
    ["Frame [v2]", "Frame v2.json"],
    ["50%", "50.json"],
    ["Рама", "Рама.json"],
    ["Bu\u0308gel", "Bügel.json"],
    ["पाइप", "पाइप.json"],
    ["Exhaust 🔧 left", "Exhaust left.json"],
    ["Gear ⚙️", "Gear.json"],
    ["../left\\right", "left right.json"],
    ["🔧", "Project.json"],
  ])("turns %s into %s", (projectName, expectedName) => {
    expect(createProjectFileName(projectName, "json")).toBe(expectedName);
  });

  it("keeps a name of 80 four-byte letters under 255 bytes", () => {
    expect(Buffer.byteLength(createProjectFileName("𠮷".repeat(80), "json"))).toBeLessThan(255);
  });

  it("uses only letters, digits, spaces and -_() for any name", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme", maxLength: 80 }), (projectName) => {
        expect(createProjectFileName(projectName, "pdf")).toMatch(
          /^[\p{L}\p{M}\p{N} ()_-]+\.pdf$/u,
        );
      }),
      SEEDED_RUNS,
    );
  });
});

describe("createBackupFileName", () => {
  it.each([0, 23])("carries the local date at hour %i", (hour) => {
    expect(createBackupFileName(new Date(2027, 0, 9, hour, 30))).toBe(
      "Bendmark backup 2027-01-09.json",
    );
  });
});
