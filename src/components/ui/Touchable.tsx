import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { ignoreDoubleTap, type RepeatGroup } from "./ignoreDoubleTap";
import { DISABLED_OPACITY } from "../theme/tokens";

interface Props extends PressableProps {
  /** What a screen reader speaks. */
  label: string;
  onPress(): void;
  repeatGroup?: RepeatGroup;
  style?: StyleProp<ViewStyle>;
}

/** The base of the app's own controls: labelled, a button by default, and dimmed while pressed. */
export function Touchable({
  label,
  onPress,
  repeatGroup,
  style,
  disabled,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={ignoreDoubleTap(onPress, repeatGroup)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 },
  disabled: { opacity: DISABLED_OPACITY },
});
