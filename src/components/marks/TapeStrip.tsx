import { useEffect, useRef, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { useSettings } from "../../hooks/useAppStores";
import { useMeasuredSize } from "../../hooks/useMeasuredSize";
import {
  computeStripWidth,
  convertToStripX,
  createStripScale,
  splitStrip,
} from "../../utils/drawing/stripScale";
import { buildTapeStrip, TAPE_STRIP_HEIGHT } from "../../utils/drawing/tapeStrip";
import type { BendPlan } from "../../utils/marks/bendPlan";
import { formatBendLabel } from "../../utils/marks/bendSteps";
import { DrawingView } from "../schematic/DrawingView";
import { useColors } from "../theme/theme";
import { SPACING } from "../theme/tokens";

interface Props {
  plan: BendPlan;
  highlightedBendIndex: number | null;
}

/** Android draws each Svg into a bitmap of its size, so a long strip is a list of screen-wide ones. */
function StripWindows({ plan, highlightedBendIndex, width }: Props & { width: number }): ReactNode {
  const units = useSettings((settings) => settings.units);
  const listRef = useRef<FlatList>(null);
  const { project, layout, steps } = plan;
  const stripWidth = computeStripWidth(steps, layout.blankMm, width);
  const scale = createStripScale(layout.blankMm, project.markOrigin, {
    stripWidth,
    windowLeft: 0,
    windowWidth: width,
  });
  const highlightedStep = steps.find((step) => step.bendIndex === highlightedBendIndex);
  const offset =
    highlightedStep && Math.max(convertToStripX(highlightedStep.centerMm, scale) - width / 2, 0);

  useEffect(() => {
    if (offset !== undefined) listRef.current?.scrollToOffset({ offset });
  }, [offset]);

  const windows = splitStrip(stripWidth, width);
  return (
    <FlatList
      ref={listRef}
      horizontal
      persistentScrollbar
      indicatorStyle="white"
      scrollEnabled={windows.length > 1}
      data={windows}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({
        index,
        offset: index * width,
        length: windows[index]?.windowWidth ?? 0,
      })}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={{ width: item.windowWidth, height: TAPE_STRIP_HEIGHT }}>
          <DrawingView drawing={buildTapeStrip(plan, item, units, highlightedBendIndex)} />
        </View>
      )}
    />
  );
}

/** The unrolled blank over a ruler. It scrolls when its bends would crowd. */
export function TapeStrip(props: Props): ReactNode {
  const { size, onLayout } = useMeasuredSize();
  const { highlightedBendIndex } = props;
  const highlight =
    highlightedBendIndex === null ? "" : `, ${formatBendLabel(highlightedBendIndex)} highlighted`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Tape strip of the blank${highlight}`}
      onLayout={onLayout}
      style={[styles.strip, { backgroundColor: useColors().canvas }]}
    >
      {size && <StripWindows {...props} width={Math.floor(size.width)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: TAPE_STRIP_HEIGHT + 2 * SPACING.md + SPACING.xs },
  content: { paddingTop: SPACING.md },
});
