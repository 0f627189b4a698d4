import { computeLayout } from "./computeLayout";
import { buildProject } from "../../../test/builders/project";
import { PUBLISHED_PARTS, type PublishedPart } from "../../../test/fixtures/publishedParts";

/** A layout scales with its lengths, so a part is laid out in the units of its source. */
function computePublishedLayout({ segments, outerDiameter }: PublishedPart) {
  return computeLayout(buildProject({ segments, outerDiameterMm: outerDiameter }));
}

describe.each(PUBLISHED_PARTS)("$source", (part) => {
  for (const { segmentIndex, expected, tolerance } of part.segmentLengths) {
    it(`takes ${expected} ${part.units} of tube for segment ${segmentIndex + 1}`, () => {
      const { startPosMm, endPosMm } = computePublishedLayout(part).segments[segmentIndex]!;
      expect(Math.abs(endPosMm - startPosMm - expected)).toBeLessThanOrEqual(tolerance);
    });
  }

  if (part.developedLength) {
    const { expected, tolerance } = part.developedLength;
    it(`has a developed length of ${expected} ${part.units}`, () => {
      const { developedMm } = computePublishedLayout(part);
      expect(Math.abs(developedMm - expected)).toBeLessThanOrEqual(tolerance);
    });
  }
});
