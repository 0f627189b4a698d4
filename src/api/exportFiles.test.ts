import {
  createBackupExport,
  createPdfExport,
  createProjectExport,
  type ExportResult,
} from "./exportFiles";
import { buildBender, buildElbowProject, buildProject } from "../../test/builders/project";
import { unwrapValue } from "../../test/builders/unwrap";
import { createTestDatabase, writeLibrary } from "../../test/support/testDatabase";
import { DEFAULT_SETTINGS } from "../utils/settings/schema";

function parseExportedJson(result: ExportResult): unknown {
  return JSON.parse(new TextDecoder().decode(unwrapValue(result).file.bytes));
}

afterEach(() => {
  jest.useRealTimers();
});

describe("createProjectExport", () => {
  it("writes the project inside the project file envelope", () => {
    const project = buildElbowProject();
    expect(parseExportedJson(createProjectExport(project))).toEqual({
      format: "bend-layout-project",
      schemaVersion: 1,
      project,
    });
  });

  it("names the JSON file after the project", () => {
    expect(createProjectExport(buildProject({ name: "Frame [v2]" }))).toMatchObject({
      value: { file: { name: "Frame v2.json", mimeType: "application/json" } },
    });
  });
});

describe("createPdfExport", () => {
  const bytes = new Uint8Array([1, 2, 3]);
  const createPrintService = () => ({
    needsCssMargins: false,
    renderPdf: jest.fn().mockResolvedValue(bytes),
  });

  it("returns the rendered bytes under the project's name", async () => {
    const result = await createPdfExport(
      buildElbowProject(),
      { units: "mm", inchFormat: "decimal" },
      createPrintService(),
    );
    expect(result).toEqual({
      ok: true,
      value: { file: { name: "Frame A.pdf", mimeType: "application/pdf", bytes } },
    });
  });

  it.each([
    ["mm", "A4", { widthPt: 595, heightPt: 842 }],
    ["in", "Letter", { widthPt: 612, heightPt: 792 }],
  ] as const)("prints %s on %s", async (units, _paperName, expectedSize) => {
    const print = createPrintService();
    await createPdfExport(buildElbowProject(), { units, inchFormat: "decimal" }, print);
    expect(print.renderPdf).toHaveBeenCalledWith(
      expect.stringContaining("Frame A"),
      expect.objectContaining(expectedSize),
    );
  });
});

describe("createBackupExport", () => {
  it("writes the time, settings, benders and projects inside the backup envelope", async () => {
    const { database } = await createTestDatabase();
    const library = {
      settings: { ...DEFAULT_SETTINGS, units: "in" as const },
      benders: [buildBender()],
      projects: [buildElbowProject(), buildProject()],
    };
    writeLibrary(database, library);
    jest.useFakeTimers({ now: Date.parse("2027-01-09T12:00:00.000Z") });

    expect(parseExportedJson(createBackupExport(database))).toEqual({
      format: "bend-layout-backup",
      schemaVersion: 1,
      exportedAt: "2027-01-09T12:00:00.000Z",
      ...library,
    });
  });

  it("has no omission note when every row is readable", async () => {
    const { database } = await createTestDatabase();
    database.projects.put(buildProject());
    expect(createBackupExport(database)).toEqual({ ok: true, value: { file: expect.anything() } });
  });

  describe("with damaged rows", () => {
    const readableProject = buildElbowProject();
    let result: ExportResult;

    beforeEach(async () => {
      const { database, damageRow } = await createTestDatabase();
      writeLibrary(database, {
        projects: [buildProject({ id: "a", name: "Hoop" }), readableProject],
        benders: [buildBender({ id: "b", name: "Bench die" })],
      });
      damageRow("projects", "a");
      damageRow("benders", "b");
      result = createBackupExport(database);
    });

    it("backs up the readable rows", () => {
      expect(parseExportedJson(result)).toMatchObject({ projects: [readableProject], benders: [] });
    });

    it("names the rows that it left out", () => {
      expect(result).toMatchObject({
        value: { omissionNote: "Left out as damaged: “Hoop” and “Bench die”." },
      });
    });
  });

  it("refuses a backup of over 50 MB, counted in UTF-8 bytes", async () => {
    const { database } = await createTestDatabase();
    // 18,000 notes of 1,000 three-byte characters are 54 million bytes.
    const project = buildProject({ notes: "管".repeat(1000) });
    const record = { id: project.id, name: project.name, value: project };
    jest.spyOn(database.projects, "listAll").mockReturnValue(Array(18_000).fill(record));

    const result = createBackupExport(database);

    expect(result.ok ? null : result.error).toEqual({
      title: "Backup is too large",
      detail: expect.stringContaining("over 50 MB"),
    });
  });
});
