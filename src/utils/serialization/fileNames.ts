import { truncateText } from "../text";

/** At four UTF-8 bytes each, this leaves room for an extension within the 255-byte limit. */
const MAX_BASE_NAME_LENGTH = 60;

/** Keeps only the characters that the file APIs of both platforms accept. */
export function createProjectFileName(projectName: string, extension: "pdf" | "json"): string {
  const safeName = projectName
    .normalize("NFC")
    // Without the hyphen, 3/8 would read as 3 8.
    .replace(/[/.,](?=\d)/g, "-")
    .replace(/[^\p{L}\p{M}\p{N}()_-]\p{M}*/gu, " ")
    .replace(/ +/g, " ")
    .trim();
  return `${truncateText(safeName, MAX_BASE_NAME_LENGTH).trimEnd() || "Project"}.${extension}`;
}

/** Carries the local date: "Bendmark backup 2027-01-09.json". */
export function createBackupFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Bendmark backup ${dateParts.map((part) => String(part).padStart(2, "0")).join("-")}.json`;
}
