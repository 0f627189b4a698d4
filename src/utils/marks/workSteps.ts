import type { BendPlan } from "./bendPlan";
import type { BendStep } from "./bendSteps";
import { getHandlingCue, type HandlingCue } from "./describePlan";

/** One page of the step view. `bentCount` is the number of bends made once it is done. */
export type WorkStep = { bentCount: number } & (
  { kind: "cut" | "mark" | "finish" } | { kind: "bend"; bend: BendStep; cue: HandlingCue | null }
);

export function listWorkSteps({ steps }: BendPlan): WorkStep[] {
  return [
    { kind: "cut", bentCount: 0 },
    { kind: "mark", bentCount: 0 },
    ...steps.map((bend, index): WorkStep => ({
      kind: "bend",
      bentCount: index + 1,
      bend,
      cue: getHandlingCue(bend, steps[index - 1]),
    })),
    { kind: "finish", bentCount: steps.length },
  ];
}

export function getWorkStepTitle(workStep: WorkStep, { trimMarks }: BendPlan): string {
  switch (workStep.kind) {
    case "cut":
      return "Cut";
    case "mark":
      return "Mark";
    case "bend":
      return `Bend ${workStep.bend.bendIndex + 1}`;
    case "finish":
      return trimMarks.length > 0 ? "Trim" : "Check";
  }
}
