import type { Message } from "../utils/message";
import type { Database } from "./database/database";
import { getReadableValues } from "./database/storedRecord";
import type { ExportFile, PrintService } from "./services";
import { buildFabricationMap } from "../utils/pdf/buildFabricationMap";
import { getPaper } from "../utils/pdf/paper";
import type { Project } from "../utils/project/schema";
import { createFailure, createSuccess, type Result } from "../utils/result";
import {
  MAX_FILE_BYTE_COUNT,
  MAX_FILE_SIZE_MB,
  serializeBackupFile,
  serializeProjectFile,
} from "../utils/serialization/fileFormats";
import { createBackupFileName, createProjectFileName } from "../utils/serialization/fileNames";
import { formatList } from "../utils/text";
import type { LengthFormat } from "../utils/units/units";

/** A file ready to share or save, with a note for the user when it leaves something out. */
export type ExportResult = Result<{ file: ExportFile; omissionNote?: string }, Message>;

function createJsonFile(name: string, json: string): ExportFile {
  return { name, mimeType: "application/json", bytes: new TextEncoder().encode(json) };
}

export function createProjectExport(project: Project): ExportResult {
  const name = createProjectFileName(project.name, "json");
  return createSuccess({ file: createJsonFile(name, serializeProjectFile(project)) });
}

export async function createPdfExport(
  project: Project,
  format: LengthFormat,
  print: PrintService,
): Promise<ExportResult> {
  const html = buildFabricationMap(project, format, { hasCssMargins: print.needsCssMargins });
  const bytes = await print.renderPdf(html, getPaper(format.units));
  const name = createProjectFileName(project.name, "pdf");
  return createSuccess({ file: { name, mimeType: "application/pdf", bytes } });
}

export function createBackupExport(database: Database): ExportResult {
  const now = new Date();
  const projectRecords = database.projects.listAll();
  const benderRecords = database.benders.list();
  const json = serializeBackupFile({
    exportedAt: now.toISOString(),
    settings: database.settings.get(),
    benders: getReadableValues(benderRecords),
    projects: getReadableValues(projectRecords),
  });
  const file = createJsonFile(createBackupFileName(now), json);
  if (file.bytes.length > MAX_FILE_BYTE_COUNT) {
    return createFailure({
      title: "Backup is too large",
      detail: `A file over ${MAX_FILE_SIZE_MB} MB cannot be imported. Export and delete some projects first.`,
    });
  }

  const damagedNames = [...projectRecords, ...benderRecords]
    .filter((record) => record.value === null)
    .map((record) => `“${record.name}”`);
  if (damagedNames.length === 0) return createSuccess({ file });
  return createSuccess({ file, omissionNote: `Left out as damaged: ${formatList(damagedNames)}.` });
}
