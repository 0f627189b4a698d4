import { router } from "expo-router";
import type { ReactNode } from "react";

import { BenderList } from "../../src/components/benders/BenderList";
import { ActionBar } from "../../src/components/ui/ActionBar";
import { ActionButton } from "../../src/components/ui/ActionButton";
import { ScreenFrame } from "../../src/components/ui/ScreenFrame";
import { ScreenHeader } from "../../src/components/ui/ScreenHeader";

export default function BendersScreen(): ReactNode {
  return (
    <ScreenFrame>
      <ScreenHeader title="Benders" />
      <BenderList />
      <ActionBar>
        <ActionButton
          fillsRow
          label="Enter values"
          tone="tonal"
          onPress={() => router.navigate("/benders/edit")}
        />
        <ActionButton
          fillsRow
          label="Calibrate new"
          icon="plus"
          onPress={() => router.navigate("/benders/calibrate")}
        />
      </ActionBar>
    </ScreenFrame>
  );
}
