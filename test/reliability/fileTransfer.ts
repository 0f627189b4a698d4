import type { Database } from "../../src/api/database/database";
import { addToLibrary, restoreBackup } from "../../src/api/database/importLibrary";
import type { ExportResult } from "../../src/api/exportFiles";
import type { Message } from "../../src/utils/message";
import type { Result } from "../../src/utils/result";
import { parseImportFile } from "../../src/utils/serialization/parseImportFile";
import { generateTestId } from "../builders/project";

export const IMPORT_MODES = [
  ["Add as new", addToLibrary],
  ["Replace all", restoreBackup],
] as const;

export function unwrapResult<Value>(result: Result<Value, Message>): Value {
  if (!result.ok) throw new Error(`${result.error.title}: ${result.error.detail}`);
  return result.value;
}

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
  const { bytes } = unwrapResult(result).file;
  importContents(database, unwrapResult(parseFileBytes(bytes)), generateTestId);
}
