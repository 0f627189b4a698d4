import { useDeferredValue, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HISTORY_CONTROLS_SIZE, HistoryControls } from "./HistoryControls";
import { useLengthFormat } from "../../hooks/useAppStores";
import { useEditor, useEditorActions, useSelectedIndex } from "../../hooks/useEditor";
import { useServices } from "../../hooks/useServices";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useWindowClass } from "../../hooks/useWindowClass";
import {
  describeEndGap,
  describeOverallSize,
  describeSchematic,
} from "../../utils/project/describeSize";
import { Canvas } from "../schematic/Canvas";
import { ZoomableSchematic } from "../schematic/ZoomableSchematic";
import { SPACING } from "../theme/tokens";
import { TYPOGRAPHY, useFontScale } from "../theme/typography";
import { AppText } from "../ui/AppText";

/** Each label is a native view that every redraw updates. The rest return on zoom. */
const MAX_LABEL_COUNT = 30;

export function EditorCanvas(): ReactNode {
  const { haptics } = useServices();
  const format = useLengthFormat();
  const { selectSegment } = useEditorActions();
  const project = useEditor((state) => state.project);
  const layout = useEditor((state) => state.layout);
  const selectedIndex = useSelectedIndex();
  // The totals answer a key press first; the drawing, whose cost grows with the part, follows.
  const drawn = useDeferredValue(
    useMemo(() => ({ part: project, layout, selectedIndex }), [project, layout, selectedIndex]),
  );

  // Above the Segment editor there is no room for dimension lines, so a caption gives the size.
  const { isWide, isShort } = useWindowClass();
  const isCompact = useEditor((state) => state.isSegmentEditorOpen) && !isWide;
  const captionLineHeight = TYPOGRAPHY.captionStrong.lineHeight * useFontScale();
  const captions = layout.hasTooShortStraight
    ? []
    : [
        isCompact ? describeOverallSize(project, layout, format) : null,
        describeEndGap(layout, format),
      ].filter((caption) => caption !== null);

  const handleTapSegment = useStableCallback((index: number | null) => {
    const segment = index === null ? undefined : project.segments[index];
    selectSegment(segment?.id ?? null);
    if (segment) haptics.playTap();
  });

  return (
    <View style={styles.container}>
      <Canvas label={describeSchematic(project, layout, format)}>
        {(size) => (
          <ZoomableSchematic
            {...drawn}
            size={size}
            format={format}
            showsSegmentNumbers
            maxLabelCount={isCompact && isShort ? 1 : MAX_LABEL_COUNT}
            showsOverallSize={!isCompact}
            controlsSize={HISTORY_CONTROLS_SIZE}
            captionHeight={captions.length * captionLineHeight}
            onTapSegment={handleTapSegment}
          />
        )}
      </Canvas>
      <HistoryControls />
      <View style={styles.captions}>
        {captions.map((caption, index) => (
          <AppText key={index} variant="captionStrong" color="onCanvasVariant">
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  captions: {
    position: "absolute",
    top: 6,
    right: SPACING.md,
    alignItems: "flex-end",
    pointerEvents: "none",
  },
});
