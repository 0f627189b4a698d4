import type { ReactNode } from "react";

import { EmptyLibrary } from "../../src/components/projects/EmptyLibrary";
import { NewProjectButton } from "../../src/components/projects/NewProjectButton";
import { ProjectLibrary } from "../../src/components/projects/ProjectLibrary";
import { SortButton } from "../../src/components/projects/SortButton";
import { ScreenFrame } from "../../src/components/ui/ScreenFrame";
import { TabHeader } from "../../src/components/ui/TabHeader";
import { useLibrary } from "../../src/hooks/useAppStores";

export default function ProjectsScreen(): ReactNode {
  const hasProjects = useLibrary((library) => library.projectCount > 0);
  return (
    <ScreenFrame>
      <TabHeader title="Projects">{hasProjects && <SortButton />}</TabHeader>
      {hasProjects ? <ProjectLibrary /> : <EmptyLibrary />}
      {hasProjects && <NewProjectButton isFloating />}
    </ScreenFrame>
  );
}
