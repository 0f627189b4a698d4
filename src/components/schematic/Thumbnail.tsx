import { useMemo, type ReactNode } from "react";
import { View } from "react-native";

import { DrawingView } from "./DrawingView";
import { buildThumbnail } from "../../utils/drawing/thumbnail";
import type { Layout } from "../../utils/geometry/layout";
import { createStyleHook } from "../theme/theme";
import { RADII } from "../theme/tokens";
import { AppIcon, type IconName } from "../ui/AppIcon";

interface Props {
  layout: Layout | null;
  /** Shown when there is nothing to draw. */
  emptyIcon: IconName;
  width: number;
  height: number;
}

export function Thumbnail({ layout, emptyIcon, width, height }: Props): ReactNode {
  const drawing = useMemo(
    () => (layout?.segments.length ? buildThumbnail(layout, { width, height }) : null),
    [layout, width, height],
  );
  return (
    <View style={[useStyles().tile, { width, height }]}>
      {drawing ? <DrawingView drawing={drawing} /> : <AppIcon name={emptyIcon} color="onCanvas" />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
    backgroundColor: colors.canvas,
  },
}));
