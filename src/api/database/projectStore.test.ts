import type { ProjectStore } from "./projectStore";
import {
  buildBend,
  buildElbowProject,
  buildProject,
  buildStraight,
} from "../../../test/builders/project";
import { createMemoryProjectStore } from "../../../test/fakes/memoryProjectStore";
import { createTestDatabase } from "../../../test/support/testDatabase";
import type { ProjectQuery } from "../../utils/library/projectQuery";
import type { Project } from "../../utils/project/schema";
import { NO_FILTERS, PROJECT_SORTS, type ProjectFilters } from "../../utils/settings/schema";

const DEFAULT_QUERY: ProjectQuery = {
  searchText: "",
  filters: NO_FILTERS,
  sort: "nameAscending",
  offset: 0,
  limit: 100,
};

describe.each([
  ["SQLite", async () => (await createTestDatabase()).database.projects],
  ["the in-memory fake", async () => createMemoryProjectStore()],
])("ProjectStore contract on %s", (_name, createStore) => {
  let store: ProjectStore;

  beforeEach(async () => {
    store = await createStore();
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  function putProjects(...overrides: Partial<Project>[]): void {
    for (const override of overrides) store.put(buildProject(override));
  }

  function listNames(query: Partial<ProjectQuery> = {}): string[] {
    return store.list({ ...DEFAULT_QUERY, ...query }).map((record) => record.name);
  }

  function listFilteredNames(filters: Partial<ProjectFilters>): string[] {
    return listNames({ filters: { ...NO_FILTERS, ...filters } });
  }

  describe("reading and writing", () => {
    it("starts empty", () => {
      expect(store.count()).toBe(0);
      expect(store.listAll()).toEqual([]);
    });

    it("returns a stored project by id", () => {
      const project = buildElbowProject();
      store.put(project);
      expect(store.get(project.id)).toEqual({ id: project.id, name: "Frame A", value: project });
    });

    it("returns null for an unknown id", () => {
      expect(store.get("unknown")).toBeNull();
      expect(store.getJson("unknown")).toBeNull();
    });

    it("returns the stored JSON text", () => {
      const project = buildElbowProject();
      store.put(project);
      expect(JSON.parse(store.getJson(project.id) ?? "")).toEqual(project);
    });

    it("overwrites the project that has the same id", () => {
      putProjects({ id: "a", name: "Old" }, { id: "a", name: "New" });
      expect(listNames()).toEqual(["New"]);
    });

    it("keeps the stored project when its replacement is invalid", () => {
      putProjects({ id: "a", name: "Valid" });
      expect(() => putProjects({ id: "a", segments: [buildBend(100, 200)] })).toThrow("angleDeg");
      expect(listNames()).toEqual(["Valid"]);
    });

    it("deletes only the given project", () => {
      putProjects({ id: "a", name: "A" }, { id: "b", name: "B" });
      store.delete("a");
      expect(listNames()).toEqual(["B"]);
    });

    it("replaces all projects, keeping their order", () => {
      putProjects({ name: "Old" });
      const projects = [buildProject({ id: "z", name: "Z" }), buildProject({ id: "a", name: "A" })];
      store.replaceAll(projects);
      expect(store.listAll().map((record) => record.value)).toEqual(projects);
    });

    it("lists one spelling of each material, sorted", () => {
      putProjects(
        { material: "steel" },
        { material: " Steel " },
        { material: "alu" },
        { material: null },
      );
      expect(store.listMaterials()).toEqual(["alu", "Steel"]);
    });
  });

  describe("search", () => {
    it.each(["name", "material", "notes"])("matches part of the %s", (field) => {
      putProjects({ id: "match", [field]: "Stainless" }, { id: "other" });
      expect(store.list({ ...DEFAULT_QUERY, searchText: "inles" })).toMatchObject([
        { id: "match" },
      ]);
    });

    it.each([
      ["FRAME", "frame"],
      ["рама", "Рама"],
      ["bugel", "Bügel"],
      ["BÜGEL", "Bugel"],
      ["3/8”", '3/8" line'],
      ["o'neil", "O'Neil rail"],
    ])("for %s finds %s", (searchText, name) => {
      putProjects({ name }, { name: "Other" });
      expect(listNames({ searchText })).toEqual([name]);
    });

    it.each([
      ["50%", "500"],
      ["a_b", "axb"],
      ["a*", "ab"],
    ])("takes %s literally and does not find %s", (searchText, otherName) => {
      putProjects({ name: searchText }, { name: otherName });
      expect(listNames({ searchText })).toEqual([searchText]);
    });

    it("requires every word, in any order and any field", () => {
      putProjects({ name: "Rear hoop", material: "Steel" }, { name: "Front hoop" });
      expect(listNames({ searchText: "steel  hoop" })).toEqual(["Rear hoop"]);
    });

    it("matches everything for blank text", () => {
      putProjects({ name: "A" }, { name: "B" });
      expect(listNames({ searchText: "  " })).toEqual(["A", "B"]);
    });

    it("does not match the former name of a renamed project", () => {
      putProjects({ id: "a", name: "Hoop" }, { id: "a", name: "Rail" });
      expect(listNames({ searchText: "hoop" })).toEqual([]);
    });
  });

  describe("filters", () => {
    it("matches the whole material tag, ignoring case and accents", () => {
      putProjects(
        { name: "A", material: "Stål" },
        { name: "B", material: "Stål 304" },
        { name: "C" },
      );
      expect(listFilteredNames({ material: "STAL" })).toEqual(["A"]);
    });

    it("keeps only projects that have a bend", () => {
      putProjects(
        { name: "Bent", segments: [buildBend(100, 90)] },
        { name: "Straight", segments: [buildStraight(100)] },
        { name: "Empty" },
      );
      expect(listFilteredNames({ hasBends: true })).toEqual(["Bent"]);
    });

    it.each([
      [7, "2027-01-24T12:00:00.000Z", "2027-01-24T11:59:59.999Z"],
      [30, "2027-01-01T12:00:00.000Z", "2027-01-01T11:59:59.999Z"],
    ] as const)(
      "keeps projects modified at most %i days ago",
      (dayCount, boundaryTime, earlierTime) => {
        jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-01-31T12:00:00.000Z"));
        putProjects(
          { name: "Recent", updatedAt: boundaryTime },
          { name: "Old", updatedAt: earlierTime },
        );
        expect(listFilteredNames({ modifiedWithinDays: dayCount })).toEqual(["Recent"]);
      },
    );

    it("combines the search text with every filter", () => {
      const match = {
        name: "Hoop",
        material: "Steel",
        segments: [buildBend(100, 90)],
        updatedAt: new Date().toISOString(),
      };
      putProjects(
        match,
        { ...match, name: "Rail" },
        { ...match, material: "Copper" },
        { ...match, segments: [] },
        { ...match, updatedAt: "2000-01-01T00:00:00Z" },
      );
      const filters: ProjectFilters = { material: "Steel", hasBends: true, modifiedWithinDays: 7 };
      expect(listNames({ searchText: "hoop", filters })).toEqual(["Hoop"]);
    });
  });

  describe("sorting", () => {
    it.each([
      ["nameAscending", ["arch", "Hoop 2", "Hoop 10"]],
      ["nameDescending", ["Hoop 10", "Hoop 2", "arch"]],
      ["oldest", ["Hoop 2", "arch", "Hoop 10"]],
      ["newest", ["Hoop 10", "arch", "Hoop 2"]],
      ["shortest", ["Hoop 2", "Hoop 10", "arch"]],
      ["longest", ["arch", "Hoop 10", "Hoop 2"]],
    ] as const)("orders by %s", (sort, expectedNames) => {
      putProjects(
        { name: "Hoop 10", updatedAt: "2027-01-03T00:00:00Z", segments: [buildStraight(200)] },
        { name: "Hoop 2", updatedAt: "2027-01-01T00:00:00Z", segments: [buildStraight(90)] },
        { name: "arch", updatedAt: "2027-01-02T00:00:00Z", endAllowanceMm: 1000 },
      );
      expect(listNames({ sort })).toEqual(expectedNames);
    });

    it("compares timestamps across UTC offsets", () => {
      putProjects(
        { name: "09:00 UTC", updatedAt: "2027-01-01T09:00:00Z" },
        { name: "08:00 UTC", updatedAt: "2027-01-01T10:00:00+02:00" },
      );
      expect(listNames({ sort: "oldest" })).toEqual(["08:00 UTC", "09:00 UTC"]);
    });

    it.each(["shortest", "longest"] as const)(
      "puts a project without a blank length last in %s",
      (sort) => {
        putProjects(
          { name: "Too short", segments: [buildStraight(50, "apex"), buildBend(100, 90)] },
          { name: "Short", segments: [buildStraight(1)] },
          { name: "Long", segments: [buildStraight(5000)] },
        );
        expect(listNames({ sort }).at(-1)).toBe("Too short");
      },
    );
  });

  describe("paging", () => {
    it("returns up to limit rows from offset", () => {
      putProjects({ name: "A" }, { name: "B" }, { name: "C" }, { name: "D" });
      expect(listNames({ offset: 1, limit: 2 })).toEqual(["B", "C"]);
    });

    it.each(PROJECT_SORTS)("neither repeats nor skips equal rows in %s", (sort) => {
      putProjects({ id: "c" }, { id: "a" }, { id: "e" }, { id: "b" }, { id: "d" });
      const records = [0, 2, 4, 6].flatMap((offset) =>
        store.list({ ...DEFAULT_QUERY, sort, offset, limit: 2 }),
      );
      expect(records.map((record) => record.id).sort()).toEqual(["a", "b", "c", "d", "e"]);
    });
  });
});

describe("the in-memory fake", () => {
  it("fails one write after failNextWrite", () => {
    const store = createMemoryProjectStore();
    store.failNextWrite();
    expect(() => store.put(buildProject({ name: "First" }))).toThrow("disk is full");
    store.put(buildProject({ name: "Second" }));
    expect(store.listAll()).toMatchObject([{ name: "Second" }]);
  });
});

describe("a damaged project row", () => {
  it.each([
    ["truncated JSON", '{"id":"a","na'],
    [
      "an invalid segment",
      JSON.stringify(buildProject({ id: "a", segments: [buildBend(1, 200)] })),
    ],
  ])("with %s is listed by name beside the readable rows", async (_cause, json) => {
    const { database, sql } = await createTestDatabase();
    const readableProject = buildProject({ id: "b", name: "Readable" });
    database.projects.put(buildProject({ id: "a", name: "Damaged" }));
    database.projects.put(readableProject);
    sql.runSync("UPDATE projects SET json = ? WHERE id = 'a'", [json]);

    expect(database.projects.list(DEFAULT_QUERY)).toEqual([
      { id: "a", name: "Damaged", value: null },
      { id: "b", name: "Readable", value: readableProject },
    ]);
  });

  it("is not rewritten by reading it", async () => {
    const { database, damageRow, getWriteCount } = await createTestDatabase();
    database.projects.put(buildProject({ id: "a" }));
    damageRow("projects", "a");
    const writeCount = getWriteCount();

    database.projects.get("a");
    database.projects.list(DEFAULT_QUERY);
    database.projects.listAll();

    expect(getWriteCount()).toBe(writeCount);
  });

  it("can be deleted", async () => {
    const { database, damageRow } = await createTestDatabase();
    database.projects.put(buildProject({ id: "a" }));
    damageRow("projects", "a");
    database.projects.delete("a");
    expect(database.projects.count()).toBe(0);
  });
});
