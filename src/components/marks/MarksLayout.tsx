import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useWindowClass } from "../../hooks/useWindowClass";

interface Props {
  header: ReactNode;
  table: ReactNode;
  actionBar: ReactNode;
}

/** Stacked, except on a phone in landscape, where that would leave the table two rows. */
export function MarksLayout({ header, table, actionBar }: Props): ReactNode {
  const { isLandscapePhone } = useWindowClass();
  return (
    <View style={[styles.filling, isLandscapePhone && styles.row]}>
      <View style={isLandscapePhone && styles.sidePane}>
        <View>{header}</View>
        {isLandscapePhone && actionBar}
      </View>
      <View style={styles.filling}>{table}</View>
      {!isLandscapePhone && actionBar}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  row: { flexDirection: "row" },
  sidePane: { width: "44%", justifyContent: "space-between" },
});
