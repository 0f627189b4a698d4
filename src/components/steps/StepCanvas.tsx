import type { ReactNode } from "react";

import { useLengthFormat } from "../../hooks/useAppStores";
import { computeLayout } from "../../utils/geometry/computeLayout";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { createPartialPart } from "../../utils/marks/partialPart";
import type { WorkStep } from "../../utils/marks/workSteps";
import { formatCount } from "../../utils/text";
import { Canvas } from "../schematic/Canvas";
import { ZoomableSchematic } from "../schematic/ZoomableSchematic";

/** The tube as it should look once `workStep` is done. */
export function StepCanvas({ plan, workStep }: { plan: BendPlan; workStep: WorkStep }): ReactNode {
  const format = useLengthFormat();
  const part = createPartialPart(plan, workStep.bentCount);
  const layout = computeLayout(part);
  const selectedIndex =
    workStep.kind === "bend"
      ? plan.layout.segments.findIndex(
          (segment) => segment.type === "bend" && segment.bendIndex === workStep.bend.bendIndex,
        )
      : null;
  return (
    <Canvas label={`The tube with ${formatCount(workStep.bentCount, "bend")} made`}>
      {(size) => (
        <ZoomableSchematic
          key={workStep.bentCount}
          part={part}
          layout={layout}
          size={size}
          format={format}
          selectedIndex={selectedIndex}
          showsSegmentNumbers={false}
          showsOverallSize={workStep.kind === "finish"}
        />
      )}
    </Canvas>
  );
}
