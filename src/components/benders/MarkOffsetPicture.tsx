import { memo, type ReactNode } from "react";

import type { BenderChoices } from "../../hooks/useBenderForm";
import { buildMarkOffsetIllustration } from "../../utils/drawing/benderIllustrations";
import { Canvas } from "../schematic/Canvas";
import { DrawingView } from "../schematic/DrawingView";

export const MarkOffsetPicture = memo(function MarkOffsetPicture({
  bendStart,
}: Pick<BenderChoices, "bendStart">): ReactNode {
  return (
    <Canvas label={`A tube whose bend starts ${bendStart} the mark`} cardHeight={148}>
      {(size) => <DrawingView drawing={buildMarkOffsetIllustration(bendStart, size)} />}
    </Canvas>
  );
});
