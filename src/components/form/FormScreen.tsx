import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

import { FormScrollView } from "./FormScrollView";
import { Keypad } from "./Keypad";
import { useBackButton } from "../../hooks/useBackButton";
import type { NumberForm } from "../../hooks/useNumberForm";
import { ActionBar } from "../ui/ActionBar";
import { ScreenFrame } from "../ui/ScreenFrame";
import { Sheet } from "../ui/Sheet";

interface Props {
  header: ReactNode;
  numbers: Pick<NumberForm<never, unknown>, "keypad" | "activateField">;
  /** The buttons at the bottom. The keypad replaces them while a number field is active. */
  actions: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  header,
  numbers: { keypad, activateField },
  actions,
  children,
}: Props): ReactNode {
  const closeKeypad = (): void => activateField(null);
  useBackButton(closeKeypad, keypad !== null);
  return (
    <ScreenFrame background="surface">
      {/* Android draws edge to edge, so the keyboard resizes the window on neither platform. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {header}
        <FormScrollView>{children}</FormScrollView>
        {keypad ? (
          <Sheet onClose={closeKeypad}>
            <Keypad {...keypad} />
          </Sheet>
        ) : (
          <ActionBar>{actions}</ActionBar>
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
