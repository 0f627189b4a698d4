import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { deviceServices } from "./src/api/device/deviceServices";
import { AppRoot } from "./src/components/AppRoot";

function App(): ReactNode {
  return <AppRoot services={deviceServices} />;
}

registerRootComponent(App);
