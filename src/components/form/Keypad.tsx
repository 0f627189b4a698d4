import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { getKeyGrid, type KeyAction, type KeyDefinition } from "./keypadLayouts";
import type { KeypadController } from "../../hooks/useNumberForm";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useWindowClass } from "../../hooks/useWindowClass";
import { createStyleHook } from "../theme/theme";
import { RADII, TOUCH_TARGET } from "../theme/tokens";
import { AppIcon } from "../ui/AppIcon";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

/** Half the gap between two keys. It belongs to the key's touch area, so no tap is lost. */
const KEY_PADDING = 3;
const ROW_HEIGHT = 55;

interface KeyProps {
  definition: KeyDefinition;
  hasPrimaryKey: boolean;
  onAction(action: KeyAction): void;
}

const Key = memo(function Key({ definition, hasPrimaryKey, onAction }: KeyProps): ReactNode {
  const styles = useStyles();
  const { label, spokenLabel = label, icon, action, longPressAction } = definition;
  const tone = definition.tone === "primary" && !hasPrimaryKey ? "function" : definition.tone;
  return (
    <Touchable
      label={spokenLabel}
      repeatGroup="keypad"
      onPress={() => onAction(action)}
      onLongPress={longPressAction && (() => onAction(longPressAction))}
      style={styles.touchArea}
    >
      <View style={[styles.key, styles[tone]]}>
        {icon ? (
          <AppIcon name={icon} />
        ) : (
          <AppText
            variant={label.length > 1 && tone !== "digit" ? "bodyStrong" : "key"}
            color={tone === "primary" ? "onPrimary" : "onSurface"}
          >
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

interface Props extends KeypadController {
  /** False where another button is the main action. */
  hasPrimaryKey?: boolean;
}

/** The app's own number pad: system pads have no slash and would cover the drawing. */
export function Keypad({
  field,
  isLastField,
  goToNext,
  finish,
  hasPrimaryKey = true,
}: Props): ReactNode {
  const styles = useStyles();
  const { isShort, isLandscapePhone } = useWindowClass();
  const { rows, sideKey } = getKeyGrid(field.keypadLayout, isLastField, isLandscapePhone ? 3 : 4);
  const height = isShort ? TOUCH_TARGET : ROW_HEIGHT;
  const runAction = useStableCallback((action: KeyAction) => {
    if (action === "next") goToNext();
    else if (action === "done") finish();
    else field.pressKey(action);
  });

  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      <View style={styles.rows}>
        {rows.map((definitions, rowIndex) => (
          <View key={rowIndex} style={[styles.row, { height }]}>
            {definitions.map((definition) => (
              <Key
                key={definition.label}
                definition={definition}
                hasPrimaryKey={hasPrimaryKey}
                onAction={runAction}
              />
            ))}
          </View>
        ))}
      </View>
      {sideKey && <Key definition={sideKey} hasPrimaryKey={hasPrimaryKey} onAction={runAction} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  keypad: { flexDirection: "row", marginHorizontal: -KEY_PADDING },
  rows: { flex: 4 },
  row: { flexDirection: "row" },
  touchArea: { flex: 1, padding: KEY_PADDING },
  key: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADII.field },
  digit: { backgroundColor: colors.background },
  function: { backgroundColor: colors.surfaceVariant },
  primary: { backgroundColor: colors.primary },
}));
