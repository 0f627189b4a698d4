import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { createStyleHook } from "../theme/theme";
import { RADII } from "../theme/tokens";

/** A bordered surface with a divider between its children. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: "hidden",
  },
}));
