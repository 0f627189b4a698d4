import { execFileSync } from "node:child_process";

import { expect, test } from "@playwright/test";

import { printProjectPdf } from "../../dev/automation/printPdf";
import {
  createSampleProject,
  createSpiralSegments,
  HANDRAIL,
  LONGEST_TEXTS,
  MAIN_HOOP,
  SHOP_BENDER,
} from "../../dev/sampleLibrary";
import { buildElbowProject } from "../builders/project";

const MARK_ROW = /B\d+ Left/g;
const SEGMENT_ROW = /\d+ (Straight|Bend \d+,)/g;
const DISCLAIMER =
  "Results use the pipe centerline only. Check springback, tooling and machine calibration";

/** Returns the text of each page, with white space collapsed, and the output of pdfinfo. */
async function exportPdf(page, project, settings = {}) {
  const path = test.info().outputPath("map.pdf");
  await printProjectPdf(page, project, settings, path);
  const pages = execFileSync("pdftotext", ["-layout", path, "-"], { encoding: "utf8" })
    .split("\f")
    .slice(0, -1);
  return {
    pages: pages.map((text) => text.replace(/\s+/g, " ")),
    info: execFileSync("pdfinfo", [path], { encoding: "utf8" }),
  };
}

function expectCompletePages(pages, expectedName) {
  pages.forEach((text, index) => {
    expect(text).toContain(expectedName);
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(text).toContain(DISCLAIMER);
  });
}

test("the PDF holds the schematic, the segments, the marks, the totals and the disclaimer", async ({
  page,
}) => {
  const { pages } = await exportPdf(page, buildElbowProject());

  expect(pages).toHaveLength(1);
  for (const expectedText of [
    "START",
    "300.0 centerline",
    "Not to scale",
    "1 Straight 200.0 50.0 250.0",
    "2 Bend 1, left 157.1 100.0 90° 250.0 407.1",
    "B1 Left 90° 100.0 250.0 328.5 407.1",
    "657.1 mm",
    "757.1 mm",
    DISCLAIMER,
  ]) {
    expect(pages[0]).toContain(expectedText);
  }
});

test("a three-bend part with notes fits one page", async ({ page }) => {
  const { pages } = await exportPdf(page, HANDRAIL);

  expect(pages).toEqual([expect.stringContaining(HANDRAIL.notes)]);
});

test("a measured straight shows its typed and its tangent length, in fractions", async ({
  page,
}) => {
  const { pages } = await exportPdf(page, MAIN_HOOP, { units: "in", inchFormat: "1/16" });

  expect(pages.join()).toContain("5 Straight (50 outside) 40 3/8");
});

test("a bend that is not of the die's radius is flagged", async ({ page }) => {
  const { pages } = await exportPdf(page, {
    ...MAIN_HOOP,
    markOrigin: "middle",
    bender: SHOP_BENDER,
  });

  expect(pages[0]).toContain("the radius is not the die’s 100.0 mm");
});

test("a warning is announced beside the length to cut", async ({ page }) => {
  const { pages } = await exportPdf(page, {
    ...HANDRAIL,
    outerDiameterMm: 30,
    bender: SHOP_BENDER,
  });

  expect(pages[0]).toContain("(!) Read the warnings, then cut blank to");
});

test("a change of direction has the cue to roll the tube", async ({ page }) => {
  const { pages } = await exportPdf(page, HANDRAIL);

  expect(pages[0]).toContain("Roll the tube over 180° first. B2 Right");
});

test("a hand bender's mark names its graduation", async ({ page }) => {
  const { pages } = await exportPdf(page, {
    ...HANDRAIL,
    bender: { ...SHOP_BENDER, markType: "apex" },
  });

  expect(pages[0]).toContain("Line up this mark with 45° on the scale. B1");
});

for (const [units, paperName] of [
  ["mm", "A4"],
  ["in", "letter"],
]) {
  test(`the paper for ${units} is ${paperName}`, async ({ page }) => {
    const { info } = await exportPdf(page, buildElbowProject(), { units });

    expect(info).toContain(`(${paperName})`);
  });

  for (const segmentCount of [3, 9, 200]) {
    const project = createSampleProject("spiral", 0, {
      ...LONGEST_TEXTS,
      outerDiameterMm: 42.4,
      segments: createSpiralSegments(segmentCount),
    });

    test.describe(`${segmentCount} segments with the longest texts on ${paperName}`, () => {
      test("each page has the name, its number and the disclaimer", async ({ page }) => {
        const { pages } = await exportPdf(page, project, { units });

        expectCompletePages(pages, "Warehouse mezzanine");
      });

      test("each page repeats the headings of its tables", async ({ page }) => {
        const { pages } = await exportPdf(page, project, { units });

        for (const text of pages) {
          expect(text.includes("Bend Direction Angle")).toBe(text.match(MARK_ROW) !== null);
          expect(text.includes("No. Type")).toBe(text.match(SEGMENT_ROW) !== null);
        }
      });

      test("no row is lost", async ({ page }) => {
        const { pages } = await exportPdf(page, project, { units });

        expect(pages.join().match(MARK_ROW)).toHaveLength(Math.floor(segmentCount / 2));
        expect(pages.join().match(SEGMENT_ROW)).toHaveLength(segmentCount);
      });
    });
  }

  test(`page 1 on ${paperName} holds four bends under the tallest title block`, async ({
    page,
  }) => {
    const project = {
      ...MAIN_HOOP,
      name: "W".repeat(80),
      material: "Ж".repeat(40),
      markOrigin: "middle",
      bender: { ...SHOP_BENDER, markType: "apex" },
    };

    const { pages } = await exportPdf(page, project, { units });

    expect(pages[0].match(/ Right /g)).toHaveLength(4);
  });
}

for (const [description, notes] of [
  ["500 lines", "x\n".repeat(500)],
  ["one word of 1,000 wide letters", "W".repeat(1000)],
]) {
  test(`notes of ${description} overflow no page`, async ({ page }) => {
    const { pages } = await exportPdf(page, buildElbowProject({ notes }));

    expectCompletePages(pages, "Frame A");
  });
}

for (const name of ["Hoop <rear> v2", '3/8" line', "Frame [v2]", "50%", "Рама", "Hoop 🔥"]) {
  test(`the name ${name} is printed as text`, async ({ page }) => {
    const { pages } = await exportPdf(page, buildElbowProject({ name }));

    for (const word of name.split(" ")) expect(pages[0]).toContain(word);
  });
}

test("notes that open an HTML comment are printed as text", async ({ page }) => {
  const { pages } = await exportPdf(page, buildElbowProject({ notes: "<!-- weld <b>last</b>" }));

  expect(pages[0]).toContain("<!-- weld <b>last</b>");
});
