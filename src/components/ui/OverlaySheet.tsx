import { useEffect, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { Portal } from "react-native-paper";

import { ModalSheet, type ModalSheetProps } from "./ModalSheet";
import { useModalOverlay } from "./OverlayHost";
import { useBackButton } from "../../hooks/useBackButton";

/** A modal sheet that belongs to the current screen instead of to a route of its own. */
export function OverlaySheet(props: ModalSheetProps): ReactNode {
  useModalOverlay();
  useBackButton(props.onClose);
  // An open keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <ModalSheet {...props} />
    </Portal>
  );
}
