import type { Message } from "../message";
import { parseJson } from "../parseJson";
import { SCHEMA_VERSION } from "../project/schema";
import { createFailure, createSuccess, type Result } from "../result";
import { z } from "../zod";
import { describeIssue } from "./describeIssue";
import {
  BACKUP_FILE_FORMAT,
  backupFileSchema,
  PROJECT_FILE_FORMAT,
  projectFileSchema,
  type LibraryContents,
} from "./fileFormats";

const formatSchema = z.object({ format: z.enum([PROJECT_FILE_FORMAT, BACKUP_FILE_FORMAT]) });
const versionSchema = z.object({ schemaVersion: z.int().min(1) });

function createUnrecognisedFailure(cause: string | undefined): Result<never, Message> {
  return createFailure({ title: "File not recognised", detail: cause });
}

function describeInvalidJson(text: string): string {
  if (text === "") return "The file is empty.";
  if (text.startsWith("%PDF")) return "This is a PDF. Choose a project file or a backup.";
  if (text.startsWith("{")) return "The file is incomplete or damaged.";
  return "It is not a Bendmark project file or backup (JSON, saved as UTF-8).";
}

function validateJson<Value>(schema: z.ZodType<Value>, json: unknown): Result<Value, Message> {
  const parsed = schema.safeParse(json, { reportInput: true });
  if (parsed.success) return createSuccess(parsed.data);
  const [firstIssue] = parsed.error.issues;
  return createUnrecognisedFailure(firstIssue && describeIssue(firstIssue));
}

/** Validates the whole text of a project file or a backup. It never throws. */
export function parseImportFile(rawText: string): Result<LibraryContents, Message> {
  const text = rawText.trim();
  const json = parseJson(text);
  if (json === undefined) return createUnrecognisedFailure(describeInvalidJson(text));

  const format = formatSchema.safeParse(json).data?.format;
  if (!format) return createUnrecognisedFailure("It holds data from another app.");

  // The version comes before the schema, which a newer file is expected to fail.
  const version = validateJson(versionSchema, json);
  if (!version.ok) return version;
  if (version.value.schemaVersion > SCHEMA_VERSION) {
    return createFailure({
      title: "Made by a newer Bendmark",
      detail: "Update the app, then import this file again.",
    });
  }

  if (format === BACKUP_FILE_FORMAT) return validateJson(backupFileSchema, json);
  const projectFile = validateJson(projectFileSchema, json);
  return projectFile.ok ? createSuccess({ projects: [projectFile.value.project] }) : projectFile;
}
