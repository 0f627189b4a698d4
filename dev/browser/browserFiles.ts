import type { ExportFile, FileService, PickedFile, PrintService } from "../../src/api/services";

/** A page cannot render a PDF, so its "PDF" holds the HTML, which `deliverFile` prints. */
export const browserPrintService: PrintService = {
  needsCssMargins: true,
  renderPdf: async (html) => new TextEncoder().encode(html),
};

function openPrintDialog({ bytes }: ExportFile): void {
  document.querySelector("iframe")?.remove();
  const frame = document.createElement("iframe");
  frame.hidden = true;
  frame.srcdoc = new TextDecoder().decode(bytes);
  frame.addEventListener("load", () => frame.contentWindow?.print());
  document.body.append(frame);
}

function downloadFile({ name, mimeType, bytes }: ExportFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function deliverFile(file: ExportFile): Promise<void> {
  if (file.mimeType === "application/pdf") openPrintDialog(file);
  else downloadFile(file);
}

async function pickFile(maxByteCount: number): Promise<PickedFile> {
  const input = document.createElement("input");
  input.type = "file";
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  // A benchmark times the import from this mark.
  performance.mark("file-picked");
  const file = input.files?.[0];
  if (!file) return { status: "cancelled" };
  if (file.size > maxByteCount) return { status: "tooLarge" };
  return { status: "read", bytes: new Uint8Array(await file.arrayBuffer()) };
}

export const browserFileService: FileService = {
  canSave: true,
  shareFile: deliverFile,
  async saveFile(file) {
    await deliverFile(file);
    return "saved";
  },
  pickFile,
};
