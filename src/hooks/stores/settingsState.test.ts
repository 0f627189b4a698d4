import Toast from "react-native-toast-message";

import { createSettingsStateStore } from "./settingsState";
import { createTestDatabase } from "../../../test/support/testDatabase";

afterEach(() => {
  jest.restoreAllMocks();
});

describe("createSettingsStateStore", () => {
  it("starts with the stored settings", async () => {
    const { database } = await createTestDatabase();
    database.settings.put({ theme: "dark" });
    expect(createSettingsStateStore(database).getState().theme).toBe("dark");
  });

  it("applies a change to the state and the database", async () => {
    const { database } = await createTestDatabase();
    const store = createSettingsStateStore(database);
    store.getState().updateSettings({ units: "in" });
    expect(store.getState().units).toBe("in");
    expect(database.settings.get().units).toBe("in");
  });

  it("reports a failed write instead of applying the change", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const showToast = jest.spyOn(Toast, "show").mockImplementation();
    const { database, failWrites } = await createTestDatabase();
    const store = createSettingsStateStore(database);
    failWrites(true);

    store.getState().updateSettings({ units: "in" });

    expect(store.getState().units).toBe("mm");
    expect(showToast.mock.calls).toMatchObject([[{ type: "error", text1: "Setting not saved" }]]);
  });
});
