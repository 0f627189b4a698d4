import * as fc from "fast-check";

import { IMPORT_MODES, parseFileBytes } from "./fileTransfer";
import { FIXTURE_FILE_NAMES, readFixture } from "./readFixture";
import { createBackupExport } from "../../src/api/exportFiles";
import { SEEDED_RUNS } from "../builders/arbitraries";
import { generateTestId } from "../builders/project";
import { unwrapValue } from "../builders/unwrap";
import { createTestDatabase, readLibrary } from "../support/testDatabase";

function reverseKeys(_key: string, value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).reverse());
}

function escapeNonAscii(text: string): string {
  return text.replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** Deletes, inserts or overwrites a few bytes. */
function createByteMutationArbitrary(bytes: Buffer): fc.Arbitrary<Buffer> {
  return fc
    .tuple(fc.noBias(fc.nat(bytes.length)), fc.nat(3), fc.uint8Array({ maxLength: 2 }))
    .map(([offset, deletedCount, insertedBytes]) =>
      Buffer.concat([
        bytes.subarray(0, offset),
        insertedBytes,
        bytes.subarray(offset + deletedCount),
      ]),
    );
}

/** Replaces or removes one value at any depth, so that the file is still JSON. */
function createValueMutationArbitrary(bytes: Buffer): fc.Arbitrary<Buffer> {
  const values: unknown[] = [];
  JSON.parse(bytes.toString(), (_key, value) => {
    values.push(value);
    return value;
  });
  const replacementArbitrary = fc.oneof(
    fc.constantFrom(undefined, null, "", 0, -1, 180, Number.MIN_VALUE, Number.MAX_VALUE),
    fc.constantFrom(...values),
    fc.jsonValue({ maxDepth: 1 }),
  );
  // The last value that the reviver visits is the root.
  return fc
    .tuple(fc.noBias(fc.nat(values.length - 2)), replacementArbitrary)
    .map(([targetIndex, replacement]) => {
      let valueIndex = 0;
      const json = JSON.parse(bytes.toString(), (_key, value) =>
        valueIndex++ === targetIndex ? replacement : value,
      );
      return Buffer.from(JSON.stringify(json));
    });
}

function countItems({
  projects,
  benders = [],
}: {
  projects: { segments: unknown[] }[];
  benders?: unknown[];
}) {
  return {
    segmentCounts: projects.map((project) => project.segments.length),
    benderCount: benders.length,
  };
}

describe.each(FIXTURE_FILE_NAMES)("%s", (fileName) => {
  const bytes = readFixture(1, fileName);
  const json = JSON.parse(bytes.toString());
  const indentedText = JSON.stringify(json, null, "\t");
  const mutationArbitrary = fc.oneof(
    createByteMutationArbitrary(bytes),
    createValueMutationArbitrary(bytes),
  );

  it.each([
    ["a byte order mark", `\ufeff${indentedText}`],
    ["CRLF line endings", `${indentedText}\n`.replaceAll("\n", "\r\n")],
    ["no whitespace", JSON.stringify(json)],
    ["reordered keys", JSON.stringify(json, reverseKeys)],
    ["escaped non-ASCII text", escapeNonAscii(indentedText)],
  ])("imports the same when saved with %s", (_change, text) => {
    expect(unwrapValue(parseFileBytes(Buffer.from(text)))).toEqual(
      unwrapValue(parseFileBytes(bytes)),
    );
  });

  it("is refused, naming UTF-8, when saved as UTF-16", () => {
    expect(parseFileBytes(Buffer.from(`\ufeff${indentedText}`, "utf16le"))).toMatchObject({
      error: { title: "File not recognised", detail: expect.stringContaining("UTF-8") },
    });
  });

  it("is reported as incomplete when truncated at any byte", () => {
    for (let byteCount = 1; byteCount < bytes.length; byteCount += 1) {
      expect(parseFileBytes(bytes.subarray(0, byteCount))).toMatchObject({
        error: { detail: "The file is incomplete or damaged." },
      });
    }
  });

  it("has a readable cause whenever a mutation is refused", () => {
    fc.assert(
      fc.property(mutationArbitrary, (mutatedBytes) => {
        const result = parseFileBytes(mutatedBytes);
        fc.pre(!result.ok);
        expect(result.error.detail).toMatch(/^[A-Z].{10,200}$/su);
        expect(result.error.detail).not.toMatch(/undefined|\[object/i);
      }),
      { ...SEEDED_RUNS, numRuns: 1000 },
    );
  });

  describe.each(IMPORT_MODES)("after %s of any accepted mutation", (_mode, importContents) => {
    function assertAfterImport(checkDatabase) {
      return fc.assert(
        fc.asyncProperty(mutationArbitrary, async (mutatedBytes) => {
          const result = parseFileBytes(mutatedBytes);
          fc.pre(result.ok);
          const { database, close } = await createTestDatabase();

          importContents(database, result.value, generateTestId);

          checkDatabase(database, mutatedBytes);
          close();
        }),
        SEEDED_RUNS,
      );
    }

    it("is written whole", async () => {
      await assertAfterImport((database, mutatedBytes) => {
        const {
          project,
          projects = [project],
          benders,
        } = JSON.parse(mutatedBytes.toString().trim());
        expect(countItems(readLibrary(database))).toEqual(countItems({ projects, benders }));
      });
    });

    it("can be backed up again", async () => {
      await assertAfterImport((database) => {
        expect(parseFileBytes(unwrapValue(createBackupExport(database)).file.bytes).ok).toBe(true);
      });
    });
  });
});
