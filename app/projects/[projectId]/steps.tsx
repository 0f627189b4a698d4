import type { ReactNode } from "react";

import { TooShortState } from "../../../src/components/marks/TooShortState";
import { StepView } from "../../../src/components/steps/StepView";
import { ScreenFrame } from "../../../src/components/ui/ScreenFrame";
import { useAwakeWhileFocused } from "../../../src/hooks/useAwakeWhileFocused";
import { useBendPlan } from "../../../src/hooks/useEditor";

export default function StepsScreen(): ReactNode {
  const plan = useBendPlan();
  useAwakeWhileFocused();
  return <ScreenFrame>{plan ? <StepView plan={plan} /> : <TooShortState />}</ScreenFrame>;
}
