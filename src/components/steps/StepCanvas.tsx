import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLengthFormat } from "../../hooks/useAppStores";
import type { Size } from "../../utils/drawing/drawing";
import { buildMeasuredPart } from "../../utils/drawing/measuredPart";
import { computeLayout } from "../../utils/geometry/computeLayout";
import { createWidthDimension } from "../../utils/geometry/dimension";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { createPartialPart } from "../../utils/marks/partialPart";
import type { WorkStep } from "../../utils/marks/workSteps";
import { createPart, createStraight } from "../../utils/project/segmentShapes";
import { formatCount } from "../../utils/text";
import { formatLengthWithUnit } from "../../utils/units/formatLength";
import { TapeStrip } from "../marks/TapeStrip";
import { Canvas } from "../schematic/Canvas";
import { DrawingView } from "../schematic/DrawingView";
import { ZoomableSchematic } from "../schematic/ZoomableSchematic";

interface Props {
  plan: BendPlan;
  workStep: WorkStep;
}

function CutBlank({ plan, size }: { plan: BendPlan; size: Size }): ReactNode {
  const { blankMm } = plan.layout;
  const text = formatLengthWithUnit(blankMm, useLengthFormat());
  const part = createPart([createStraight(blankMm, "tangent")], plan.project.outerDiameterMm ?? 0);
  const layout = computeLayout(part);
  const target = { dimension: createWidthDimension(layout.bounds) };
  return (
    <DrawingView
      drawing={buildMeasuredPart(part, layout, [{ target, text, isHighlighted: true }], size)}
    />
  );
}

function BentTube({ plan, workStep, size }: Props & { size: Size }): ReactNode {
  const format = useLengthFormat();
  const part = createPartialPart(plan, workStep.bentCount);
  const selectedIndex =
    workStep.kind === "bend"
      ? plan.layout.segments.findIndex(
          (segment) => segment.type === "bend" && segment.bendIndex === workStep.bend.bendIndex,
        )
      : null;
  return (
    <ZoomableSchematic
      key={workStep.bentCount}
      part={part}
      layout={computeLayout(part)}
      size={size}
      format={format}
      selectedIndex={selectedIndex}
      showsSegmentNumbers={false}
      showsOverallSize={workStep.kind === "finish"}
    />
  );
}

/** The tube as it should look once `workStep` is done. */
export function StepCanvas({ plan, workStep }: Props): ReactNode {
  function renderTube(size: Size): ReactNode {
    switch (workStep.kind) {
      case "cut":
        return <CutBlank plan={plan} size={size} />;
      case "mark":
        return (
          <View style={styles.centered}>
            <TapeStrip plan={plan} highlightedBendIndex={null} />
          </View>
        );
      case "bend":
      case "finish":
        return <BentTube plan={plan} workStep={workStep} size={size} />;
    }
  }

  return (
    <Canvas label={`The tube with ${formatCount(workStep.bentCount, "bend")} made`}>
      {renderTube}
    </Canvas>
  );
}

const styles = StyleSheet.create({ centered: { flex: 1, justifyContent: "center" } });
