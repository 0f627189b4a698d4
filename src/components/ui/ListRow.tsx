import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";
import { SPACING } from "../theme/tokens";

const CONTROL_ICONS = {
  radio: { checked: "radiobox-marked", unchecked: "radiobox-blank" },
  checkbox: { checked: "checkbox-marked", unchecked: "checkbox-blank-outline" },
} as const;

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  accessory?: "chevron" | keyof typeof CONTROL_ICONS;
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

function Accessory({ accessory, isChecked, isBusy }: ListRowProps): ReactNode {
  if (isBusy) return <ActivityIndicator size={20} />;
  if (!accessory) return null;
  if (accessory === "chevron") return <AppIcon name="chevron-right" color="onSurfaceVariant" />;
  const { checked, unchecked } = CONTROL_ICONS[accessory];
  return isChecked ? (
    <AppIcon name={checked} color="primary" />
  ) : (
    <AppIcon name={unchecked} color="onSurfaceVariant" />
  );
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, icon, accessory, isChecked, isDestructive, isDisabled, isBusy, onPress } =
    props;
  return (
    <Touchable
      role={accessory === "radio" || accessory === "checkbox" ? accessory : "button"}
      label={detail ? `${title}, ${detail}` : title}
      aria-checked={isChecked}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <AppIcon name={icon} color={isDestructive ? "error" : "primary"} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? "error" : "onSurface"}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
      </View>
      <Accessory {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  texts: { flex: 1 },
});
