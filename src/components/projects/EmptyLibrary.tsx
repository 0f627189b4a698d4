import type { ReactNode } from "react";

import { NewProjectButton } from "./NewProjectButton";
import { useLengthFormat } from "../../hooks/useAppStores";
import { useImportPicker } from "../../hooks/useImportPicker";
import { buildSchematic } from "../../utils/drawing/schematic";
import { computeLayout } from "../../utils/geometry/computeLayout";
import { createBend, createPart, createStraight } from "../../utils/project/segmentShapes";
import { Canvas } from "../schematic/Canvas";
import { DrawingView } from "../schematic/DrawingView";
import { ActionButton } from "../ui/ActionButton";
import { EmptyState } from "../ui/EmptyState";

const ILLUSTRATED_PART = createPart(
  [
    createStraight(200, "tangent"),
    createBend(110, 45, "L"),
    createStraight(260, "tangent"),
    createBend(110, 45, "R"),
    createStraight(200, "tangent"),
  ],
  52,
);
const ILLUSTRATION = {
  part: ILLUSTRATED_PART,
  layout: computeLayout(ILLUSTRATED_PART),
  selectedIndex: 1,
  showsSegmentNumbers: false,
  showsOverallSize: false,
};

export function EmptyLibrary(): ReactNode {
  const format = useLengthFormat();
  const { isPicking, pickImportFile } = useImportPicker();
  const illustration = (
    <Canvas label="A tube with two marked bends" cardHeight={160}>
      {(size) => <DrawingView drawing={buildSchematic({ ...ILLUSTRATION, size, format })} />}
    </Canvas>
  );
  return (
    <EmptyState
      illustration={illustration}
      title="No projects yet"
      text="Enter the straights and bends of a part to get its blank length and every mark."
    >
      <NewProjectButton />
      <ActionButton label="Import a file" tone="text" isBusy={isPicking} onPress={pickImportFile} />
    </EmptyState>
  );
}
