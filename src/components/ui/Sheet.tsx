import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { Directions, Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "./Touchable";
import { createStyleHook } from "../theme/theme";
import { MOTION_DURATION_MS, RADII, READABLE_COLUMN, SPACING, TOUCH_TARGET } from "../theme/tokens";

const HANDLE_AREA_HEIGHT = 20;
const SLIDE_DISTANCE = 320;

interface Props {
  /** When given, the sheet has a handle that closes it on a tap or a downward swipe. */
  onClose?(): void;
  children: ReactNode;
}

function SheetHandle({ onClose }: Required<Pick<Props, "onClose">>): ReactNode {
  const styles = useStyles();
  const swipeDown = Gesture.Fling()
    .runOnJS(true)
    .direction(Directions.DOWN)
    .onStart(() => onClose());
  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false}>
        <Touchable
          label="Close sheet"
          hitSlop={{ top: TOUCH_TARGET - HANDLE_AREA_HEIGHT }}
          onPress={onClose}
          style={styles.handleArea}
        >
          <View style={styles.handle} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

/** A panel that slides up from the bottom edge. */
export function Sheet({ onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  useEffect(() => {
    // Under Reduce Motion, Reanimated jumps to the end.
    translateY.set(
      withTiming(0, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [translateY]);

  return (
    <Animated.View
      style={[styles.sheet, { paddingTop: onClose ? 0 : SPACING.md, paddingBottom }, slideStyle]}
    >
      {onClose && <SheetHandle onClose={onClose} />}
      {children}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  sheet: {
    ...READABLE_COLUMN,
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 16px ${colors.shadow}`,
  },
  handleArea: {
    alignSelf: "center",
    justifyContent: "center",
    height: HANDLE_AREA_HEIGHT,
    paddingHorizontal: SPACING.xl,
  },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.outlineVariant },
}));
