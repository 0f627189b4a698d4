import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";

import { AppIcon, type IconName } from "./AppIcon";
import { ignoreDoubleTap, type RepeatGroup } from "./ignoreDoubleTap";
import type { ColorName } from "../theme/colors";
import { DISABLED_OPACITY, TOUCH_TARGET } from "../theme/tokens";

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  repeatGroup?: RepeatGroup;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  repeatGroup,
  color,
  isDisabled,
}: Props): ReactNode {
  return (
    <IconButton
      icon={() => <AppIcon name={icon} color={color} />}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={ignoreDoubleTap(onPress, repeatGroup)}
      style={[styles.button, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: TOUCH_TARGET / 2 },
  disabled: { opacity: DISABLED_OPACITY },
});
