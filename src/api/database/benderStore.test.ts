import type { BenderStore } from "./benderStore";
import { buildBender, buildProject } from "../../../test/builders/project";
import { createTestDatabase, type TestDatabase } from "../../../test/support/testDatabase";

describe("BenderStore", () => {
  const bender = buildBender({ name: "Die 10", markOffsetMm: -12.5 });
  let testDatabase: TestDatabase;
  let store: BenderStore;

  beforeEach(async () => {
    testDatabase = await createTestDatabase();
    store = testDatabase.database.benders;
    store.put(bender);
  });

  it("returns a stored bender", () => {
    expect(store.list()).toEqual([{ id: bender.id, name: "Die 10", value: bender }]);
  });

  it("sorts by name, ignoring case and comparing numbers by value", () => {
    store.put(buildBender({ name: "die 2" }));
    store.put(buildBender({ name: "bench" }));
    expect(store.list().map((record) => record.name)).toEqual(["bench", "die 2", "Die 10"]);
  });

  it("overwrites the bender that has the same id", () => {
    store.put({ ...bender, radiusMm: 150 });
    expect(store.list()).toMatchObject([{ value: { radiusMm: 150 } }]);
  });

  it("keeps the stored bender when its replacement is invalid", () => {
    expect(() => store.put({ ...bender, radiusMm: 0 })).toThrow("radiusMm");
    expect(store.list()).toMatchObject([{ value: bender }]);
  });

  it("deletes only the given bender", () => {
    store.put(buildBender({ name: "Other" }));
    store.delete(bender.id);
    expect(store.list()).toMatchObject([{ name: "Other" }]);
  });

  it("leaves a project's copy of a deleted bender", () => {
    const { projects } = testDatabase.database;
    projects.put(buildProject({ id: "a", bender }));
    store.delete(bender.id);
    expect(projects.get("a")?.value?.bender).toEqual(bender);
  });

  it("replaces all benders", () => {
    store.replaceAll([buildBender({ name: "New" })]);
    expect(store.list()).toMatchObject([{ name: "New" }]);
  });

  it("lists a damaged row by name", () => {
    testDatabase.damageRow("benders", bender.id);
    expect(store.list()).toEqual([{ id: bender.id, name: "Die 10", value: null }]);
  });
});
