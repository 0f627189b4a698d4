import type { ReactNode } from "react";

import { AppText } from "./AppText";
import type { ColorName } from "../theme/colors";
import { createNumberStyle } from "../theme/typography";

const MIN_UNIT_FONT_SIZE = 14;
const UNIT_SIZE_RATIO = 0.34;

interface Props {
  value: string;
  unit?: string;
  fontSize?: number;
  color?: ColorName;
}

/** A number with its smaller, muted unit. It shrinks to fit, since a clipped number misleads. */
export function Measurement({ value, unit, fontSize = 20, color }: Props): ReactNode {
  const numberStyle = createNumberStyle(fontSize);
  const unitStyle = {
    fontSize: Math.max(fontSize * UNIT_SIZE_RATIO, MIN_UNIT_FONT_SIZE),
    lineHeight: undefined,
  };
  return (
    <AppText color={color} style={numberStyle} numberOfLines={1} adjustsFontSizeToFit>
      {value}
      {unit !== undefined && (
        <AppText color="onSurfaceVariant" style={unitStyle}>{` ${unit}`}</AppText>
      )}
    </AppText>
  );
}
