import type { IdGenerator } from "../id";
import { truncateText } from "../text";
import { MAX_NAME_LENGTH } from "./limits";
import { SCHEMA_VERSION, type Project, type SegmentShape } from "./schema";

const COPY_SUFFIX = " (copy)";

/** The fields of the New project and Project details form. */
export type ProjectDetails = Pick<
  Project,
  | "name"
  | "material"
  | "outerDiameterMm"
  | "wallMm"
  | "startAllowanceMm"
  | "endAllowanceMm"
  | "notes"
  | "bender"
>;

export const EMPTY_PROJECT_DETAILS: ProjectDetails = {
  name: "",
  material: null,
  outerDiameterMm: null,
  wallMm: null,
  startAllowanceMm: 0,
  endAllowanceMm: 0,
  notes: "",
  bender: null,
};

export interface ProjectContent
  extends ProjectDetails, Partial<Pick<Project, "viewRotationDeg" | "markOrigin">> {
  segments?: readonly SegmentShape[];
}

/** Gives `content` the current time and new ids, for the project and for every segment. */
export function createProject(
  { segments = [], ...content }: ProjectContent,
  generateId: IdGenerator,
): Project {
  const now = new Date().toISOString();
  return {
    viewRotationDeg: 0,
    markOrigin: "start",
    ...content,
    id: generateId(),
    segments: segments.map((segment) => ({ ...segment, id: generateId() })),
    createdAt: now,
    updatedAt: now,
    schemaVersion: SCHEMA_VERSION,
  };
}

export function duplicateProject(project: Project, generateId: IdGenerator): Project {
  const baseName = truncateText(project.name, MAX_NAME_LENGTH - COPY_SUFFIX.length).trimEnd();
  return createProject({ ...project, name: baseName + COPY_SUFFIX }, generateId);
}

/** Returns `project` with `updatedAt` set to the current time. */
export function updateTimestamp(project: Project): Project {
  return { ...project, updatedAt: new Date().toISOString() };
}
