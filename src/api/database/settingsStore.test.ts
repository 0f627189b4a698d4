import { createTestDatabase } from "../../../test/support/testDatabase";
import { DEFAULT_SETTINGS, type Settings } from "../../utils/settings/schema";

describe("SettingsStore", () => {
  it("returns the defaults from a new database", async () => {
    const { database } = await createTestDatabase();
    expect(database.settings.get()).toEqual({
      units: "mm",
      inchFormat: "decimal",
      theme: "system",
      lastSort: "newest",
      lastFilters: { material: null, hasBends: false, modifiedWithinDays: null },
    });
  });

  it("keeps every setting across a restart", async () => {
    const settings: Settings = {
      units: "in",
      inchFormat: "1/32",
      theme: "dark",
      lastSort: "longest",
      lastFilters: { material: "Steel", hasBends: true, modifiedWithinDays: 30 },
    };
    const { database, exportBytes } = await createTestDatabase();
    database.settings.put(settings);

    const reopened = await createTestDatabase(exportBytes());
    expect(reopened.database.settings.get()).toEqual(settings);
  });

  it("changes only the given settings", async () => {
    const { database } = await createTestDatabase();
    database.settings.put({ units: "in", theme: "light" });
    database.settings.put({ theme: "dark" });
    database.settings.put({});
    expect(database.settings.get()).toEqual({ ...DEFAULT_SETTINGS, units: "in", theme: "dark" });
  });

  it("writes none of the changes when one of them fails", async () => {
    const { database, sql } = await createTestDatabase();
    sql.execSync(`CREATE TRIGGER fail_theme BEFORE INSERT ON settings WHEN NEW.key = 'theme'
                  BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);

    expect(() => database.settings.put({ units: "in", theme: "dark" })).toThrow("disk is full");
    expect(database.settings.get()).toEqual(DEFAULT_SETTINGS);
  });

  it.each([
    ["invalid JSON", "theme", '"da'],
    ["an unknown value", "theme", '"sepia"'],
    ["an unknown key", "language", '"de"'],
  ])("ignores a row with %s and keeps the other settings", async (_cause, key, json) => {
    const { database, sql } = await createTestDatabase();
    database.settings.put({ units: "in" });
    sql.runSync("INSERT INTO settings (key, json) VALUES (?, ?)", [key, json]);
    expect(database.settings.get()).toEqual({ ...DEFAULT_SETTINGS, units: "in" });
  });
});
