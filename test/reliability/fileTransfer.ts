import type { Database } from "../../src/api/database/database";
import { addToLibrary, restoreBackup } from "../../src/api/database/importLibrary";
import type { ExportResult } from "../../src/api/exportFiles";
import { parseImportFile } from "../../src/utils/serialization/parseImportFile";
import { generateTestId } from "../builders/project";
import { unwrapValue } from "../builders/unwrap";

export const IMPORT_MODES = [
  ["Add as new", addToLibrary],
  ["Replace all", restoreBackup],
] as const;

/** Decodes and validates `bytes` as the app does a picked file. */
export function parseFileBytes(bytes: Uint8Array) {
  return parseImportFile(new TextDecoder().decode(bytes));
}

/** Imports an exported file into `database`, by default with Replace all. */
export function importExportedFile(
  database: Database,
  result: ExportResult,
  importContents = restoreBackup,
): void {
  const { bytes } = unwrapValue(result).file;
  importContents(database, unwrapValue(parseFileBytes(bytes)), generateTestId);
}
