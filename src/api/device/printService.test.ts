import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { printService } from "./printService";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const HTML = "<p>Frame A</p>";
const A4 = { widthPt: 595, heightPt: 842, marginPt: 36 };

describe("renderPdf", () => {
  const temporaryFile = new File(Paths.cache, "printed.pdf");

  beforeEach(() => {
    temporaryFile.write("%PDF-1.7");
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: temporaryFile.uri, numberOfPages: 1 });
  });

  it("passes the HTML with its paper", async () => {
    await printService.renderPdf(HTML, A4);
    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        html: HTML,
        width: 595,
        height: 842,
        margins: { top: 36, right: 36, bottom: 36, left: 36 },
      }),
    );
  });

  it("ignores the system font size", async () => {
    await printService.renderPdf(HTML, A4);
    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  it("returns the bytes of the printed file", async () => {
    expect(new TextDecoder().decode(await printService.renderPdf(HTML, A4))).toBe("%PDF-1.7");
  });

  it("deletes the printed file", async () => {
    await printService.renderPdf(HTML, A4);
    expect(temporaryFile.exists).toBe(false);
  });

  it("rejects when printing fails", async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error("rendering failed"));
    await expect(printService.renderPdf(HTML, A4)).rejects.toThrow("rendering failed");
  });
});
