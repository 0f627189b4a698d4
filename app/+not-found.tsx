import type { ReactNode } from "react";

import { NotFoundScreen } from "../src/components/app/NotFoundScreen";

export default function UnknownRouteScreen(): ReactNode {
  return <NotFoundScreen subject="route" />;
}
