import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { ExportFile, FileService, PickedFile } from "../services";

const IOS_TYPE_IDENTIFIERS: Record<ExportFile["mimeType"], string> = {
  "application/pdf": "com.adobe.pdf",
  "application/json": "public.json",
};

/** Returns an empty cache directory, deleting the files that an earlier launch shared. */
function createShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, "exports");
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

/** Android's directory picker reports cancellation by rejecting. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED") {
      return null;
    }
    throw error;
  }
}

async function saveFile({ name, mimeType, bytes }: ExportFile): Promise<"saved" | "cancelled"> {
  const directory = await pickDirectory();
  if (!directory) return "cancelled";
  // Always a new file: an existing document is opened without truncation.
  const file = directory.createFile(name, mimeType);
  try {
    await file.write(bytes);
  } catch (error) {
    // A partial file would pass for a backup.
    file.delete();
    throw error;
  }
  return "saved";
}

async function pickFile(maxByteCount: number): Promise<PickedFile> {
  // Android can label JSON as application/octet-stream, which a JSON filter would disable.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return { status: "cancelled" };
  const cachedCopy = new File(asset.uri);
  try {
    // `asset.size` can be null on Android.
    if (cachedCopy.size > maxByteCount) return { status: "tooLarge" };
    return { status: "read", bytes: await cachedCopy.bytes() };
  } finally {
    cachedCopy.delete();
  }
}

export function createFileService(): FileService {
  // Shared files stay until a later launch, since the receiving app may still be reading them.
  let shareDirectory: Directory | undefined;

  async function shareFile({ name, mimeType, bytes }: ExportFile): Promise<void> {
    if (!(await isAvailableAsync())) return;
    shareDirectory ??= createShareDirectory();
    const file = new File(shareDirectory, name);
    file.create({ overwrite: true, intermediates: true });
    await file.write(bytes);
    // Android ignores the byte count of `FileChannel.write`, which can be short on a full disk.
    if (file.size !== bytes.length) {
      throw new Error(`wrote ${file.size} of ${bytes.length} bytes to ${file.uri}`);
    }
    await shareAsync(file.uri, {
      mimeType,
      UTI: IOS_TYPE_IDENTIFIERS[mimeType],
      dialogTitle: name,
    });
  }

  return { canSave: Platform.OS === "android", shareFile, saveFile, pickFile };
}
