import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { Measurement } from "./Measurement";
import { useLengthFormat } from "../../hooks/useAppStores";
import type { Layout } from "../../utils/geometry/layout";
import { formatLength } from "../../utils/units/formatLength";
import type { ColorName } from "../theme/colors";
import { createNumberStyle } from "../theme/typography";

export const TOO_SHORT_TEXT = "Straight too short";

interface Props {
  layout: Layout;
  fontSize?: number;
  color?: ColorName;
}

/** The length to cut or, while no blank makes the part, the reason. */
export function BlankLength({ layout, fontSize = 30, color = "primary" }: Props): ReactNode {
  const format = useLengthFormat();
  if (layout.hasTooShortStraight) {
    const { lineHeight } = createNumberStyle(fontSize);
    return (
      <AppText variant="secondaryStrong" color="error" style={{ lineHeight }}>
        {TOO_SHORT_TEXT}
      </AppText>
    );
  }
  return (
    <Measurement
      value={formatLength(layout.blankMm, format)}
      unit={format.units}
      fontSize={fontSize}
      color={color}
    />
  );
}
