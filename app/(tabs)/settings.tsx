import { router } from "expo-router";
import type { ReactNode } from "react";

import { DisplaySettings } from "../../src/components/settings/DisplaySettings";
import { Card } from "../../src/components/ui/Card";
import { ListRow } from "../../src/components/ui/ListRow";
import { ScreenFrame } from "../../src/components/ui/ScreenFrame";
import { ScrollColumn } from "../../src/components/ui/ScrollColumn";
import { Section } from "../../src/components/ui/Section";
import { TabHeader } from "../../src/components/ui/TabHeader";
import { useLibrary } from "../../src/hooks/useAppStores";
import { useImportPicker } from "../../src/hooks/useImportPicker";
import { formatCount } from "../../src/utils/text";

export default function SettingsScreen(): ReactNode {
  const projectCount = useLibrary((library) => library.projectCount);
  const benderCount = useLibrary((library) => library.benders.length);
  const { isPicking, pickImportFile } = useImportPicker();
  return (
    <ScreenFrame>
      <TabHeader title="Settings" />
      <ScrollColumn>
        <DisplaySettings />
        <Section title="Workshop">
          <Card>
            <ListRow
              title="Benders"
              detail={
                benderCount > 0 ? `${benderCount} saved` : "Correct the marks for your machine"
              }
              icon="wrench-outline"
              accessory="chevron"
              onPress={() => router.navigate("/benders")}
            />
          </Card>
        </Section>
        <Section title="Your data">
          <Card>
            <ListRow
              title="Backup all"
              detail={`${formatCount(projectCount, "project")}, benders and settings`}
              icon="tray-arrow-up"
              accessory="chevron"
              onPress={() => router.navigate("/backup")}
            />
            <ListRow
              title="Import"
              detail="A project file or a backup"
              icon="tray-arrow-down"
              accessory="chevron"
              isBusy={isPicking}
              onPress={pickImportFile}
            />
          </Card>
        </Section>
        <Card>
          <ListRow
            title="About Bendmark"
            detail="Offline. No account, ads or analytics."
            icon="information-outline"
            accessory="chevron"
            onPress={() => router.navigate("/about")}
          />
        </Card>
      </ScrollColumn>
    </ScreenFrame>
  );
}
