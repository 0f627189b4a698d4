import type { IdGenerator } from "../utils/id";
import type { Database } from "./database/database";
import type { Paper } from "../utils/pdf/paper";
import type { Settings } from "../utils/settings/schema";

export interface ExportFile {
  name: string;
  mimeType: "application/pdf" | "application/json";
  bytes: Uint8Array<ArrayBuffer>;
}

export type PickedFile =
  { status: "read"; bytes: Uint8Array } | { status: "tooLarge" } | { status: "cancelled" };

/** The system's pickers. Each method rejects on failure and resolves on cancellation. */
export interface FileService {
  /** Whether Save is offered beside Share. The iOS share sheet saves by itself. */
  canSave: boolean;
  /** Resolves alike whether the user shared or cancelled. */
  shareFile(file: ExportFile): Promise<void>;
  saveFile(file: ExportFile): Promise<"saved" | "cancelled">;
  /** A file of more than `maxByteCount` bytes is not read. */
  pickFile(maxByteCount: number): Promise<PickedFile>;
}

export interface PrintService {
  /** Whether the renderer takes its page margins from CSS instead of from `paper`. */
  needsCssMargins: boolean;
  renderPdf(html: string, paper: Paper): Promise<Uint8Array<ArrayBuffer>>;
}

export interface HapticsService {
  playTap(): void;
}

type Cleanup = () => void;

export interface SystemService {
  /** Applies the theme to native views, such as the keyboard and the pickers. */
  setTheme(theme: Settings["theme"]): void;
  setWindowColor(color: string): void;
  keepScreenAwake(tag: string): Cleanup;
  /** Until cleanup, Android's Back calls `listener` instead of navigating. */
  interceptBackButton(listener: () => void): Cleanup;
  /** Calls `listener` whenever the app enters a state other than active. */
  addInactiveListener(listener: () => void): Cleanup;
}

/** Everything that touches the device. Each entry point builds one and passes it to `AppRoot`. */
export interface Services {
  /** Throws when the database cannot be opened; calling it again retries. */
  openDatabase(): Database;
  generateId: IdGenerator;
  files: FileService;
  print: PrintService;
  haptics: HapticsService;
  system: SystemService;
}
