import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppIcon, type IconName } from "./AppIcon";
import { Touchable } from "./Touchable";
import type { ColorName } from "../theme/colors";
import { TOUCH_TARGET } from "../theme/tokens";

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconAction({ icon, label, onPress, color, isDisabled }: Props): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
