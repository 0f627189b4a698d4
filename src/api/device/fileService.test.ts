// expo-file-system runs on the in-memory native mock that it ships for jest-expo.

import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { ExportFile } from "../services";
import { createFileService } from "./fileService";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

function buildExportFile(text = "contents", name = "Frame.json"): ExportFile {
  return { name, mimeType: "application/json", bytes: new TextEncoder().encode(text) };
}

function getSharedFiles(): File[] {
  return jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
});

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

describe("canSave", () => {
  it.each([
    ["android", true],
    ["ios", false],
  ] as const)("on %s is %s", (platform, expectedCanSave) => {
    jest.replaceProperty(Platform, "OS", platform);
    expect(createFileService().canSave).toBe(expectedCanSave);
  });
});

describe("shareFile", () => {
  it.each(["Frame A (copy).json", "Рама.json"])(
    "shares the bytes under the name %s",
    async (name) => {
      await createFileService().shareFile(buildExportFile("contents", name));
      expect(getSharedFiles().map((file) => [file.name, file.textSync()])).toEqual([
        [name, "contents"],
      ]);
    },
  );

  it.each([
    ["application/json", "public.json"],
    ["application/pdf", "com.adobe.pdf"],
  ] as const)("labels %s for both platforms", async (mimeType, expectedUti) => {
    await createFileService().shareFile({ ...buildExportFile(), mimeType });
    expect(shareAsync).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ mimeType, UTI: expectedUti }),
    );
  });

  it("shares the new contents when a name is used again", async () => {
    const service = createFileService();
    await service.shareFile(buildExportFile("longer contents"));
    await service.shareFile(buildExportFile("short"));
    expect(getSharedFiles()[1]?.textSync()).toBe("short");
  });

  it("keeps the files shared during this launch", async () => {
    const service = createFileService();
    await service.shareFile(buildExportFile("first", "A.json"));
    await service.shareFile(buildExportFile("second", "B.json"));
    expect(getSharedFiles().map((file) => file.exists)).toEqual([true, true]);
  });

  it("deletes the files shared during an earlier launch", async () => {
    await createFileService().shareFile(buildExportFile("first", "A.json"));
    await createFileService().shareFile(buildExportFile("second", "B.json"));
    expect(getSharedFiles().map((file) => file.exists)).toEqual([false, true]);
  });

  it("resolves without sharing when sharing is unavailable", async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);
    await createFileService().shareFile(buildExportFile());
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it("rejects instead of sharing a partly written file", async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, "write").mockImplementation(function (this: File, content) {
      write.call(this, content.slice(0, 3));
    });

    await expect(createFileService().shareFile(buildExportFile())).rejects.toThrow("3 of 8 bytes");
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe("saveFile", () => {
  function rejectPicker(code: string): void {
    jest
      .spyOn(Directory, "pickDirectoryAsync")
      .mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  beforeEach(() => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(Paths.document);
  });

  it("writes a file with the MIME type into the picked directory", async () => {
    const status = await createFileService().saveFile(buildExportFile("contents", "Hoop.json"));

    const file = new File(Paths.document, "Hoop.json");
    expect(status).toBe("saved");
    expect([file.type, file.textSync()]).toEqual(["application/json", "contents"]);
  });

  it("resolves as cancelled when the picker is cancelled", async () => {
    rejectPicker("ERR_PICKER_CANCELLED");
    await expect(createFileService().saveFile(buildExportFile())).resolves.toBe("cancelled");
  });

  it("rejects on any other picker error", async () => {
    rejectPicker("ERR_UNEXPECTED");
    await expect(createFileService().saveFile(buildExportFile())).rejects.toThrow("ERR_UNEXPECTED");
  });

  it("leaves no file when the write fails", async () => {
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error("ENOSPC");
    });
    await expect(createFileService().saveFile(buildExportFile())).rejects.toThrow("ENOSPC");
    expect(Paths.document.list()).toEqual([]);
  });
});

describe("pickFile", () => {
  let cachedCopy: File;

  beforeEach(() => {
    cachedCopy = new File(Paths.cache, "picked.json");
    cachedCopy.write(new Uint8Array([1, 2, 3]));
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: cachedCopy.uri, name: "Hoop.json", lastModified: 0 }],
    });
  });

  it("offers files of every type and asks for a copy", async () => {
    await createFileService().pickFile(3);
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
  });

  it("reads a file of exactly maxByteCount bytes", async () => {
    await expect(createFileService().pickFile(3)).resolves.toEqual({
      status: "read",
      bytes: new Uint8Array([1, 2, 3]),
    });
  });

  it("refuses a larger file without reading it", async () => {
    const readBytes = jest.spyOn(File.prototype, "bytes");
    await expect(createFileService().pickFile(2)).resolves.toEqual({ status: "tooLarge" });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ["a read", 3],
    ["a refused", 2],
  ])("deletes the copy of %s file", async (_outcome, maxByteCount) => {
    await createFileService().pickFile(maxByteCount);
    expect(cachedCopy.exists).toBe(false);
  });

  it("resolves as cancelled when the picker is cancelled", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await expect(createFileService().pickFile(3)).resolves.toEqual({ status: "cancelled" });
  });
});
