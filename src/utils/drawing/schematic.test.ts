import * as fc from "fast-check";

import {
  buildSchematic,
  findTappedSegmentIndex,
  fitSchematic,
  type SchematicOptions,
} from "./schematic";
import { convertToScreen } from "./viewport";
import { applyZoom, FIT_ZOOM, panZoom, scaleZoom } from "./zoom";
import {
  createDecimalArbitrary,
  SEEDED_RUNS,
  validProjectArbitrary,
  workshopProjectArbitrary,
} from "../../../test/builders/arbitraries";
import {
  listNonFiniteValues,
  listTexts,
  screenSizeArbitrary,
} from "../../../test/builders/drawing";
import { LENGTH_FORMATS, MILLIMETERS } from "../../../test/builders/lengthFormats";
import {
  buildBend,
  buildElbowProject,
  buildProject,
  buildStraight,
} from "../../../test/builders/project";
import { computeLayout } from "../geometry/computeLayout";
import { LENGTH_REFERENCES, type Project } from "../project/schema";

const SIZE = { width: 390, height: 300 };

function buildOptions(part: Project, overrides: Partial<SchematicOptions> = {}): SchematicOptions {
  return {
    part,
    layout: computeLayout(part),
    size: SIZE,
    format: MILLIMETERS,
    selectedIndex: null,
    showsSegmentNumbers: false,
    showsOverallSize: false,
    ...overrides,
  };
}

describe("buildSchematic", () => {
  it("numbers the segments from 1", () => {
    const drawing = buildSchematic(
      buildOptions(buildElbowProject(), { showsSegmentNumbers: true }),
    );
    expect(listTexts(drawing)).toEqual(expect.arrayContaining(["1", "2", "3"]));
  });

  it("shows the overall size and what it is measured over", () => {
    const drawing = buildSchematic(
      buildOptions(buildElbowProject({ outerDiameterMm: 40 }), { showsOverallSize: true }),
    );
    expect(listTexts(drawing)).toEqual(expect.arrayContaining(["320.0 outside", "420.0"]));
  });

  it.each(LENGTH_REFERENCES)(
    "dimensions a selected %s straight with its typed length",
    (reference) => {
      const project = buildProject({
        outerDiameterMm: 40,
        segments: [buildBend(100, 45), buildStraight(620, reference), buildBend(100, 120, "R")],
      });
      expect(listTexts(buildSchematic(buildOptions(project, { selectedIndex: 1 })))).toContain(
        "620.0 mm",
      );
    },
  );

  it("shows no dimension while the selected straight is too short", () => {
    const project = buildProject({ segments: [buildStraight(10, "apex"), buildBend(100, 90)] });
    const drawing = buildSchematic(
      buildOptions(project, { selectedIndex: 0, showsOverallSize: true }),
    );
    expect(listTexts(drawing).join()).not.toMatch(/\d/);
  });

  it("has only finite numbers for any project, canvas and zoom", () => {
    const offsetArbitrary = createDecimalArbitrary(-1000, 1000);
    const zoomArbitrary = fc
      .tuple(
        fc.oneof(fc.double({ min: 0 }), createDecimalArbitrary(0.5, 5)),
        offsetArbitrary,
        offsetArbitrary,
      )
      .map(([scaleChange, x, y]) => panZoom(scaleZoom(FIT_ZOOM, scaleChange, { x, y }), x, y));
    const optionsArbitrary = fc
      .record({
        project: validProjectArbitrary,
        index: fc.nat(8),
        size: screenSizeArbitrary,
        controlsSize: fc.option(screenSizeArbitrary, { nil: undefined }),
        format: fc.constantFrom(...LENGTH_FORMATS),
        showsOverallSize: fc.boolean(),
      })
      .map(({ project, index, ...overrides }) =>
        buildOptions(project, {
          ...overrides,
          showsSegmentNumbers: true,
          selectedIndex: index < project.segments.length ? index : null,
        }),
      );
    fc.assert(
      fc.property(
        optionsArbitrary,
        fc.oneof(fc.constant(FIT_ZOOM), zoomArbitrary),
        (options, zoom) => {
          expect(
            listNonFiniteValues(buildSchematic(options, applyZoom(fitSchematic(options), zoom))),
          ).toEqual([]);
        },
      ),
      { ...SEEDED_RUNS, numRuns: 500 },
    );
  });
});

describe("fitSchematic", () => {
  it("keeps the whole part on the canvas", () => {
    fc.assert(
      fc.property(workshopProjectArbitrary, (project) => {
        const options = buildOptions(project);
        const { minX, minY, maxX, maxY } = options.layout.bounds;
        const topLeft = convertToScreen({ x: minX, y: maxY }, fitSchematic(options));
        const bottomRight = convertToScreen({ x: maxX, y: minY }, fitSchematic(options));
        const margins = [
          topLeft.x,
          topLeft.y,
          SIZE.width - bottomRight.x,
          SIZE.height - bottomRight.y,
        ];
        expect(Math.min(...margins)).toBeGreaterThan(0);
      }),
      SEEDED_RUNS,
    );
  });
});

describe.each([1, 4])("findTappedSegmentIndex at %d dp per mm", (scale) => {
  const viewport = { scale, origin: { x: 30, y: 250 } };
  const scene = { ...buildOptions(buildElbowProject({ outerDiameterMm: 40 })), viewport };

  it.each([
    [{ x: 190, y: 0 }, 0],
    [{ x: 271, y: 29 }, 1],
    [{ x: 300, y: 110 }, 2],
  ])("finds the segment under %j", (point, expectedIndex) => {
    expect(findTappedSegmentIndex(scene, convertToScreen(point, viewport))).toBe(expectedIndex);
  });

  it("reaches 24 dp past the edge of the tube", () => {
    const { x, y } = convertToScreen({ x: 100, y: -20 }, viewport);
    expect(findTappedSegmentIndex(scene, { x, y: y + 23.9 })).toBe(0);
    expect(findTappedSegmentIndex(scene, { x, y: y + 24.1 })).toBeNull();
  });
});
