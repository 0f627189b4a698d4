import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../src/components/theme/tokens";
import { AppIcon } from "../src/components/ui/AppIcon";
import { AppText } from "../src/components/ui/AppText";
import { Card } from "../src/components/ui/Card";
import { ScreenFrame } from "../src/components/ui/ScreenFrame";
import { ScreenHeader } from "../src/components/ui/ScreenHeader";
import { ScrollColumn } from "../src/components/ui/ScrollColumn";
import { DISCLAIMER } from "../src/utils/marks/describePlan";

const TOPICS = [
  {
    icon: "wifi-off",
    title: "Works offline",
    text: "Bendmark never uses the internet. It has no account, ads, analytics or cloud sync.",
  },
  {
    icon: "cellphone-lock",
    title: "Your projects stay with you",
    text: "Bendmark sends a project nowhere unless you export it. An iPhone’s own backup, to iCloud or a computer, can include your projects. On Android, cloud backup is off, so use Backup all to keep a copy.",
  },
  { icon: "ruler", title: "Check the first part", text: DISCLAIMER },
  {
    icon: "format-font",
    title: "Credits",
    text: "Barlow by Jeremy Tribby, under the SIL Open Font License. Material Design Icons by Pictogrammers, under the Apache License 2.0.",
  },
] as const;

export default function AboutScreen(): ReactNode {
  return (
    <ScreenFrame>
      <ScreenHeader title="About" />
      <ScrollColumn>
        <View style={styles.identity}>
          <Image aria-hidden source={require("../assets/icon.png")} style={styles.icon} />
          <AppText variant="display">Bendmark</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            Version {Constants.expoConfig?.version}
          </AppText>
        </View>
        <Card>
          {TOPICS.map(({ icon, title, text }) => (
            <View key={title} style={styles.topic}>
              <AppIcon name={icon} color="primary" />
              <View style={styles.texts}>
                <AppText role="heading" variant="bodyStrong">
                  {title}
                </AppText>
                <AppText variant="secondary" color="onSurfaceVariant">
                  {text}
                </AppText>
              </View>
            </View>
          ))}
        </Card>
      </ScrollColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", paddingVertical: SPACING.sm },
  icon: { width: 96, height: 96, marginBottom: SPACING.md, borderRadius: RADII.sheet },
  topic: { flexDirection: "row", gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
