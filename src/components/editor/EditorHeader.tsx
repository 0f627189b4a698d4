import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { PartMenu } from "./PartMenu";
import { RadiusSheet } from "./RadiusSheet";
import { useLengthFormat } from "../../hooks/useAppStores";
import { useEditor, useEditorActions } from "../../hooks/useEditor";
import { describeTube } from "../../utils/project/describeProject";
import { joinDetails } from "../../utils/text";
import { IconAction } from "../ui/IconAction";
import { ScreenHeader } from "../ui/ScreenHeader";

export function EditorHeader(): ReactNode {
  const format = useLengthFormat();
  const { closeSegmentEditor } = useEditorActions();
  const projectId = useEditor((state) => state.project.id);
  const name = useEditor((state) => state.project.name);
  const subtitle = useEditor(({ project }) =>
    joinDetails([project.material, describeTube(project, format)]),
  );
  const [overlay, setOverlay] = useState<"menu" | "radius" | null>(null);

  function openScreen(screen: "details" | "export"): void {
    closeSegmentEditor();
    router.navigate(`/projects/${projectId}/${screen}`);
  }

  function openMenu(): void {
    closeSegmentEditor();
    setOverlay("menu");
  }

  return (
    <ScreenHeader title={name} subtitle={subtitle}>
      <IconAction
        icon="tune-variant"
        label="Project details"
        onPress={() => openScreen("details")}
      />
      <IconAction icon="export-variant" label="Export" onPress={() => openScreen("export")} />
      <IconAction icon="dots-vertical" label="Whole-part actions" onPress={openMenu} />
      {overlay === "menu" && (
        <PartMenu onSetRadius={() => setOverlay("radius")} onClose={() => setOverlay(null)} />
      )}
      {overlay === "radius" && <RadiusSheet onClose={() => setOverlay(null)} />}
    </ScreenHeader>
  );
}
