import Toast from "react-native-toast-message";

import { createLibraryStore, type LibraryActions } from "./libraryState";
import { createSettingsStateStore } from "./settingsState";
import { buildBender, buildProject, generateTestId } from "../../../test/builders/project";
import { createTestDatabase, readLibrary, writeLibrary } from "../../../test/support/testDatabase";
import { DEFAULT_SETTINGS } from "../../utils/settings/schema";

const project = buildProject({ material: "Steel" });
const bender = buildBender();
const library = { projects: [project], benders: [bender], settings: DEFAULT_SETTINGS };
const backup = {
  projects: [buildProject({ material: "Copper" })],
  settings: { ...DEFAULT_SETTINGS, units: "in" as const },
};

async function openLibrary() {
  const { database, failWrites } = await createTestDatabase();
  writeLibrary(database, library);
  const settingsStore = createSettingsStateStore(database);
  const { getState } = createLibraryStore(database, settingsStore, generateTestId);
  return { database, failWrites, settingsStore, getState, actions: getState().actions };
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe("createLibraryStore", () => {
  it("starts with a summary of the stored library", async () => {
    const { getState } = await openLibrary();
    expect(getState()).toMatchObject({
      projectCount: 1,
      materials: ["Steel"],
      benders: [{ value: bender }],
    });
  });

  it("applies the settings of a restored backup at once", async () => {
    const { actions, settingsStore } = await openLibrary();
    actions.replaceContents(backup);
    expect(settingsStore.getState().units).toBe("in");
  });
});

describe.each([
  {
    name: "saveProject",
    write: (actions: LibraryActions) => actions.saveProject(buildProject()),
    expectedState: { projectCount: 2 },
    failureTitle: "Project not saved",
  },
  {
    name: "deleteProject",
    write: (actions: LibraryActions) => actions.deleteProject(project.id),
    expectedState: { projectCount: 0, materials: [] },
    failureTitle: "Project not deleted",
  },
  {
    name: "saveBender",
    write: (actions: LibraryActions) => actions.saveBender({ ...bender, name: "Renamed" }),
    expectedState: { benders: [{ name: "Renamed" }] },
    failureTitle: "Bender not saved",
  },
  {
    name: "deleteBender",
    write: (actions: LibraryActions) => actions.deleteBender(bender.id),
    expectedState: { benders: [] },
    failureTitle: "Bender not deleted",
  },
  {
    name: "addContents",
    write: (actions: LibraryActions) => actions.addContents(backup),
    expectedState: { materials: ["Copper", "Steel"] },
    failureTitle: "Import failed",
  },
  {
    name: "replaceContents",
    write: (actions: LibraryActions) => actions.replaceContents(backup),
    expectedState: { materials: ["Copper"] },
    failureTitle: "Import failed",
  },
])("$name", ({ write, expectedState, failureTitle }) => {
  it("reloads the summary after the write", async () => {
    const { actions, getState } = await openLibrary();
    expect(write(actions)).toBe(true);
    expect(getState()).toMatchObject({ ...expectedState, revision: 1 });
  });

  it("reports a failed write, which changes nothing", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const showToast = jest.spyOn(Toast, "show").mockImplementation();
    const { actions, database, failWrites } = await openLibrary();
    failWrites(true);

    expect(write(actions)).toBe(false);
    expect(showToast.mock.calls).toMatchObject([[{ type: "error", text1: failureTitle }]]);
    expect(readLibrary(database)).toEqual(library);
  });
});
