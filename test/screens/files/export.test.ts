import { screen } from "expo-router/testing-library";

import { buildElbowProject } from "../../builders/project";
import { createDeferred } from "../../support/deferred";
import { readSavedFile } from "../../support/fileActions";
import { chooseProjectAction } from "../../support/projectList";
import { renderApp, renderEditor, type TestDevice } from "../../support/renderApp";
import { listSegmentLabels } from "../../support/segmentList";
import { silenceConsole } from "../../support/silenceConsole";
import { advanceFrame, chooseOption, pressButton } from "../../support/userActions";

const SHEET_TITLE = "Export “Frame A”";

async function renderExportSheet(): Promise<TestDevice> {
  const device = await renderApp({ projects: [buildElbowProject()] });
  await chooseProjectAction("Frame A", "Export");
  return device;
}

test("Project file saves the project in the documented format", async () => {
  const device = await renderExportSheet();

  await chooseOption("Project file");
  await pressButton("Save");

  expect(JSON.parse(readSavedFile(device))).toEqual({
    format: "bend-layout-project",
    schemaVersion: 1,
    project: device.listStoredProjects()[0],
  });
});

test("a saved file closes the sheet and is named in a toast", async () => {
  await renderExportSheet();

  await pressButton("Save");

  expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
  expect(screen.getByLabelText("Dismiss: Saved")).toHaveTextContent(/Frame A\.pdf/);
});

test("Share hands over the file and does not claim that it was saved", async () => {
  const { services } = await renderExportSheet();

  await pressButton("Share");

  expect(services.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: "Frame A.pdf", mimeType: "application/pdf" }),
  );
  expect(screen.queryByLabelText(/^Dismiss:/)).not.toBeOnTheScreen();
});

test("one button shares and saves where the share sheet can save", async () => {
  const { services } = await renderEditor(buildElbowProject());
  services.files.canSave = false;

  await pressButton("Export");

  expect(screen.getByRole("button", { name: /Share|Save/ })).toHaveAccessibleName("Share or save");
});

test.each([
  ["mm", "A4", { widthPt: 595, heightPt: 842 }],
  ["in", "Letter", { widthPt: 612, heightPt: 792 }],
] as const)("a PDF in %s is printed on %s", async (units, _paperName, expectedSize) => {
  const { services } = await renderEditor(buildElbowProject(), { settings: { units } });

  await pressButton("Export");
  await pressButton("Save");

  expect(services.print.renderPdf).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining(expectedSize),
  );
});

test("a cancelled picker returns quietly to the sheet", async () => {
  const { services } = await renderExportSheet();
  services.files.saveFile.mockResolvedValueOnce("cancelled");

  await pressButton("Save");

  expect(screen.getByRole("button", { name: "Share" })).toBeEnabled();
  expect(screen.queryByLabelText(/^Dismiss:/)).not.toBeOnTheScreen();
});

test("a running export is shown as busy and cannot be started again", async () => {
  const { services } = await renderExportSheet();
  services.files.saveFile.mockReturnValueOnce(createDeferred<"saved">().promise);

  await pressButton("Save");
  await pressButton("Save");

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
  expect(services.files.saveFile).toHaveBeenCalledTimes(1);
});

test("a failed PDF is reported and can be tried again", async () => {
  silenceConsole("warn");
  const { services } = await renderExportSheet();
  services.print.renderPdf.mockRejectedValueOnce(new Error("renderer crashed"));

  await pressButton("Save");
  expect(screen.getByText("Export failed")).toBeOnTheScreen();

  await pressButton("Save");
  expect(services.files.saveFile).toHaveBeenCalledTimes(1);
});

test("closing the sheet while the PDF renders opens no picker", async () => {
  const { services } = await renderExportSheet();
  const pdf = createDeferred<Uint8Array<ArrayBuffer>>();
  services.print.renderPdf.mockReturnValueOnce(pdf.promise);
  await pressButton("Save");

  await pressButton("Close sheet");
  pdf.resolve(new Uint8Array());
  await advanceFrame();

  expect(services.files.saveFile).not.toHaveBeenCalled();
});

test("a save that ends after the sheet was closed is reported and stays in the Editor", async () => {
  const { services } = await renderEditor(buildElbowProject());
  const save = createDeferred<"saved">();
  services.files.saveFile.mockReturnValueOnce(save.promise);
  await pressButton("Export");
  await pressButton("Save");

  await pressButton("Close sheet");
  save.resolve("saved");
  await advanceFrame();

  expect(listSegmentLabels()).toHaveLength(3);
  expect(screen.getByLabelText("Dismiss: Saved")).toBeOnTheScreen();
});

test("a share that ends after the sheet was closed stays in the Editor", async () => {
  const { services } = await renderEditor(buildElbowProject());
  const share = createDeferred<void>();
  services.files.shareFile.mockReturnValueOnce(share.promise);
  await pressButton("Export");
  await pressButton("Share");

  await pressButton("Close sheet");
  share.resolve();
  await advanceFrame();

  expect(listSegmentLabels()).toHaveLength(3);
});

describe("a project name with markup and a slash", () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderEditor(buildElbowProject({ name: "3/8 hoop <rear>" }));
    await pressButton("Export");
    await pressButton("Save");
  });

  test("is sanitized in the file name", () => {
    expect(screen.getByText("3-8 hoop rear.pdf")).toBeOnTheScreen();
  });

  test("is escaped in the PDF", () => {
    expect(readSavedFile(device)).toContain("3/8 hoop &lt;rear&gt;");
    expect(readSavedFile(device)).not.toContain("<rear>");
  });
});
