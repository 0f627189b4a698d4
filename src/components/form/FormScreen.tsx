import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

import { FormScrollView } from "./FormScrollView";
import { Keypad } from "./Keypad";
import { useBackButton } from "../../hooks/useBackButton";
import type { NumberForm } from "../../hooks/useNumberForm";
import { useWindowClass } from "../../hooks/useWindowClass";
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

  const isKeypadBeside = useWindowClass().isLandscapePhone && keypad !== null;
  useBackButton(closeKeypad, keypad !== null);
  return (
    <ScreenFrame background="surface">
      {/* Android draws edge to edge, so the keyboard resizes the window on neither platform. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.filling, isKeypadBeside && styles.row]}
      >
        <View style={styles.filling}>
          {header}
          <FormScrollView>{children}</FormScrollView>
        </View>
        {keypad ? (
          <View style={isKeypadBeside && styles.sidePane}>
            <Sheet onClose={closeKeypad}>
              <Keypad {...keypad} />
            </Sheet>
          </View>
        ) : (
          <ActionBar>{actions}</ActionBar>
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  row: { flexDirection: "row" },
  sidePane: { width: "46%", justifyContent: "flex-end" },
});
