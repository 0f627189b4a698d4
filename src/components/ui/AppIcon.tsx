import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control around it carries the label. */
export function AppIcon({ name, size = 24, color = "onSurface" }: Props): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
