import type { Page } from "@playwright/test";

import type { Project } from "../../src/utils/project/schema";
import type { Library } from "../automation/preview";

/** One screen in one state. */
export interface Scene extends Library {
  path: string;
  /** Controls to tap, and other actions, in order. */
  steps?: readonly (string | RegExp | ((page: Page) => Promise<unknown>))[];
}

export const SIXTEENTHS = { units: "in", inchFormat: "1/16" } as const;
export const THIRTY_SECONDS = { units: "in", inchFormat: "1/32" } as const;

export function createProjectScene(project: Project, screen = ""): Scene {
  return { projects: [project], path: `/projects/${project.id}/${screen}` };
}
