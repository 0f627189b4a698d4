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
