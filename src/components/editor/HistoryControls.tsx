import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { useEditor, useEditorActions } from "../../hooks/useEditor";
import type { Size } from "../../utils/drawing/drawing";
import { canRedo, canUndo } from "../../utils/editor/editSession";
import { createStyleHook } from "../theme/theme";
import { RADII, SPACING, TOUCH_TARGET } from "../theme/tokens";
import { IconAction } from "../ui/IconAction";

/** The corner of the canvas that the controls cover. */
export const HISTORY_CONTROLS_SIZE: Size = {
  width: SPACING.sm + 2 * TOUCH_TARGET,
  height: SPACING.sm + TOUCH_TARGET,
};

export const HistoryControls = memo(function HistoryControls(): ReactNode {
  const { undo, redo } = useEditorActions();
  const isUndoEnabled = useEditor((state) => canUndo(state.session));
  const isRedoEnabled = useEditor((state) => canRedo(state.session));
  return (
    <View style={useStyles().controls}>
      <IconAction
        icon="undo"
        label="Undo"
        color="onCanvas"
        repeatGroup="history"
        isDisabled={!isUndoEnabled}
        onPress={undo}
      />
      <IconAction
        icon="redo"
        label="Redo"
        color="onCanvas"
        repeatGroup="history"
        isDisabled={!isRedoEnabled}
        onPress={redo}
      />
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  controls: {
    position: "absolute",
    top: SPACING.sm,
    left: SPACING.sm,
    flexDirection: "row",
    borderRadius: RADII.button,
    backgroundColor: colors.canvasControl,
  },
}));
