import type { ReactNode } from "react";

import { BenderEditor } from "../../src/components/benders/BenderEditor";
import { useRouteBender } from "../../src/hooks/useRouteRecords";

export default function EditBenderScreen(): ReactNode {
  return <BenderEditor bender={useRouteBender()} />;
}
