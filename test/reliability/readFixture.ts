import { readFileSync } from "node:fs";
import { join } from "node:path";

export const FIXTURE_FILE_NAMES = ["project.json", "backup.json"];

export function readFixture(version: number, fileName: string): Buffer {
  return readFileSync(join(__dirname, "../fixtures", `v${version}`, fileName));
}
