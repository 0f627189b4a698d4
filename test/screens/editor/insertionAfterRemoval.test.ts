import { buildElbowProject } from "../../builders/project";
import { renderEditor } from "../../support/renderApp";
import { listSegmentLabels, openSegment } from "../../support/segmentList";
import { pressButton } from "../../support/userActions";

test("a segment added after a deletion takes the position of the deleted one", async () => {
  await renderEditor(buildElbowProject());
  await openSegment(2);
  await pressButton("Delete segment");

  await pressButton("Add bend");
  await pressButton("Done");

  expect(listSegmentLabels()[1]).toContain("Bend 1");
});
