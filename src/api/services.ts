import type { IdGenerator } from "../utils/id";
import type { Database } from "./database/database";
import type { FileService } from "./fileService";
import type { Paper } from "../utils/pdf/paper";
import type { Settings } from "../utils/settings/schema";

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
