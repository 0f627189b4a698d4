import type { TestDevice } from "./renderApp";
import { openTab, pressButton, pressDialogButton } from "./userActions";

/** The text of the file that was last passed to Save. */
export function readSavedFile({ services }: TestDevice): string {
  const [file] = services.files.saveFile.mock.lastCall ?? [];
  if (!file) throw new Error("files.saveFile was not called");
  return new TextDecoder().decode(file.bytes);
}

/** The text of the last saved PDF, with one space in place of each run of tags. */
export function readSavedPdfText(device: TestDevice): string {
  return readSavedFile(device)
    .replace(/<style>.*<\/style>/s, "")
    .replace(/(\s*<[^>]*>)+\s*/g, " ");
}

/** Opens Import in Settings and picks a file that holds `text`. */
export async function pickImportFile({ services }: TestDevice, text: string): Promise<void> {
  const bytes = new TextEncoder().encode(text);
  services.files.pickFile.mockResolvedValueOnce({ status: "read", bytes });
  await openTab("Settings");
  await pressButton("Import");
}

export async function openBackupSheet(): Promise<void> {
  await openTab("Settings");
  await pressButton("Backup all");
}

export async function confirmReplaceAll(): Promise<void> {
  await pressButton("Replace all");
  await pressDialogButton("Replace all projects?", "Replace all");
}
