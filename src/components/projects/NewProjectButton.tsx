import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyleHook } from "../theme/theme";
import { RADII, SPACING } from "../theme/tokens";
import { ActionButton } from "../ui/ActionButton";

export function NewProjectButton({ isFloating }: { isFloating?: boolean }): ReactNode {
  const styles = useStyles();
  const right = useSafeAreaInsets().right + SPACING.lg;
  return (
    <View style={isFloating && [styles.floating, { right }]}>
      <ActionButton
        label="New project"
        icon="plus"
        onPress={() => router.navigate("/projects/new")}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  floating: {
    position: "absolute",
    bottom: SPACING.lg,
    borderRadius: RADII.button,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
