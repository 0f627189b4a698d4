import * as fc from "fast-check";

import { buildThumbnail } from "./thumbnail";
import { SEEDED_RUNS, validProjectArbitrary } from "../../../test/builders/arbitraries";
import { listNonFiniteValues, screenSizeArbitrary } from "../../../test/builders/drawing";
import { computeLayout } from "../geometry/computeLayout";

describe("buildThumbnail", () => {
  it("has only finite numbers for any project and size", () => {
    fc.assert(
      fc.property(validProjectArbitrary, screenSizeArbitrary, (project, size) => {
        expect(listNonFiniteValues(buildThumbnail(computeLayout(project), size))).toEqual([]);
      }),
      SEEDED_RUNS,
    );
  });
});
