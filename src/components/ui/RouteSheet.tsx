import type { ReactNode } from "react";

import { ModalSheet, type ModalSheetProps } from "./ModalSheet";
import { OverlayHost } from "./OverlayHost";
import { goBack } from "../../hooks/goBack";

/** The content of a transparent modal route. */
export function RouteSheet(props: Omit<ModalSheetProps, "onClose">): ReactNode {
  return (
    <OverlayHost>
      <ModalSheet {...props} onClose={goBack} />
    </OverlayHost>
  );
}
