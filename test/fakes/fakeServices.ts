import type { Database } from "../../src/api/database/database";
import type {
  FileService,
  HapticsService,
  PrintService,
  Services,
  SystemService,
} from "../../src/api/services";
import { generateTestId } from "../builders/project";

interface FakeSystemService extends SystemService {
  awakeTags: Set<string>;
  backButtonListeners: Set<() => void>;
  inactiveListeners: Set<() => void>;
}

export interface FakeServices extends Services {
  openDatabase: jest.Mock<Database, []>;
  files: jest.Mocked<FileService>;
  print: jest.Mocked<PrintService>;
  haptics: jest.Mocked<HapticsService>;
  system: FakeSystemService;
}

/** Adds `entry` to `entries` and returns the function that removes it. */
function registerEntry<Entry>(entries: Set<Entry>, entry: Entry): () => void {
  entries.add(entry);
  return () => {
    entries.delete(entry);
  };
}

function createFakeSystemService(): FakeSystemService {
  const awakeTags = new Set<string>();
  const backButtonListeners = new Set<() => void>();
  const inactiveListeners = new Set<() => void>();
  return {
    awakeTags,
    backButtonListeners,
    inactiveListeners,
    setTheme: jest.fn(),
    setWindowColor: jest.fn(),
    keepScreenAwake: (tag) => registerEntry(awakeTags, tag),
    interceptBackButton: (listener) => registerEntry(backButtonListeners, listener),
    addInactiveListener: (listener) => registerEntry(inactiveListeners, listener),
  };
}

/** Services that record their calls. The bytes of a rendered PDF are its HTML source. */
export function createFakeServices(database: Database): FakeServices {
  return {
    openDatabase: jest.fn(() => database),
    generateId: generateTestId,
    files: {
      canSave: true,
      shareFile: jest.fn().mockResolvedValue(undefined),
      saveFile: jest.fn().mockResolvedValue("saved"),
      pickFile: jest.fn().mockResolvedValue({ status: "cancelled" }),
    },
    print: {
      needsCssMargins: true,
      renderPdf: jest.fn(async (html, _paper) => new TextEncoder().encode(html)),
    },
    haptics: { playTap: jest.fn() },
    system: createFakeSystemService(),
  };
}
