import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import type { Services } from "../api/services";
import { ServicesContext } from "../hooks/useServices";

const routes = require.context("../../app", true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
