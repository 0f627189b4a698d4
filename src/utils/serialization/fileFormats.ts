import { benderSchema, type Bender } from "../bender/schema";
import { projectSchema, SCHEMA_VERSION, type Project } from "../project/schema";
import { settingsSchema, type Settings } from "../settings/schema";
import { z } from "../zod";

export const PROJECT_FILE_FORMAT = "bend-layout-project";
export const BACKUP_FILE_FORMAT = "bend-layout-backup";

export const MAX_FILE_SIZE_MB = 50;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_SIZE_MB * 1024 * 1024;

export const projectFileSchema = z.object({ project: projectSchema });

export const backupFileSchema = z.object({
  exportedAt: z.iso.datetime({ offset: true }),
  settings: settingsSchema,
  benders: z.array(benderSchema).optional(),
  projects: z.array(projectSchema),
});

/** What a file holds. A project file holds one project and nothing else. */
export interface LibraryContents {
  projects: Project[];
  benders?: Bender[];
  settings?: Settings;
  exportedAt?: string;
}

export function serializeProjectFile(project: Project): string {
  return JSON.stringify(
    { format: PROJECT_FILE_FORMAT, schemaVersion: SCHEMA_VERSION, project },
    null,
    2,
  );
}

/** Not indented, which would nearly double the size that counts toward the file limit. */
export function serializeBackupFile({
  exportedAt,
  settings,
  benders,
  projects,
}: Required<LibraryContents>): string {
  return JSON.stringify({
    format: BACKUP_FILE_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    settings,
    benders,
    projects,
  });
}
