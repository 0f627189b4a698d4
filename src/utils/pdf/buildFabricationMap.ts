import { createBlock, createHeadingBlock, createTextBlocks } from "./blocks";
import { createDiv, createElement, type Markup } from "./html";
import { buildMarksSection } from "./marksSection";
import { buildOverviewSection } from "./overviewSection";
import { computeUnbrokenHeight, paginateSections, type Block, type Section } from "./paginate";
import { getPaper } from "./paper";
import { buildSegmentsSection } from "./segmentsSection";
import { buildStylesheet, getPageHeight } from "./stylesheet";
import { computeLayout } from "../geometry/computeLayout";
import { computeBendPlan, type BendPlan } from "../marks/bendPlan";
import { describeCorrections, DISCLAIMER } from "../marks/describePlan";
import { describeWarnings } from "../marks/describeWarning";
import type { Project } from "../project/schema";
import { formatLengthWithUnit } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

const RUNNING_TITLE_HEIGHT = 32;
const FOOTER_HEIGHT = 30;
const FOOTER_GAP = 6;
/** The schematic takes the first of these heights at which the whole map fits one page. */
const SINGLE_PAGE_SCHEMATIC_HEIGHTS = [360, 330, 300, 270, 240, 205];
/** Leaves page 1 room for four bends under the tallest title block. */
const MULTI_PAGE_SCHEMATIC_HEIGHT = 250;

function getBodyHeight({ units }: LengthFormat): number {
  return getPageHeight(getPaper(units)) - FOOTER_HEIGHT;
}

function buildTextSection(heading: string, paragraphs: readonly string[]): Section {
  return { heading: [createHeadingBlock(heading)], rows: paragraphs.flatMap(createTextBlocks) };
}

function buildPages(plan: BendPlan, format: LengthFormat): Block[][] {
  const warnings = describeWarnings(plan.warnings, plan.project, format).map(({ text }) => text);
  const notes = plan.project.notes.trim();
  const detailSections = [
    buildMarksSection(plan, format),
    buildTextSection("(!) Warnings", warnings),
    buildSegmentsSection(plan, format),
    buildTextSection("Notes", notes === "" ? [] : [notes]),
  ];

  const pageHeight = getBodyHeight(format) - FOOTER_GAP;
  const multiPageOverview = buildOverviewSection(plan, format, MULTI_PAGE_SCHEMATIC_HEIGHT);
  const spareHeight = pageHeight - computeUnbrokenHeight([multiPageOverview, ...detailSections]);
  const singlePageHeight = SINGLE_PAGE_SCHEMATIC_HEIGHTS.find(
    (height) => height <= MULTI_PAGE_SCHEMATIC_HEIGHT + spareHeight,
  );
  const overview =
    singlePageHeight === undefined
      ? multiPageOverview
      : buildOverviewSection(plan, format, singlePageHeight);
  return paginateSections(
    [overview, ...detailSections],
    pageHeight,
    createRunningTitle(plan, format),
  );
}

function createRunningTitle({ project, layout }: BendPlan, format: LengthFormat): Block {
  const blankLength = `Blank ${formatLengthWithUnit(layout.blankMm, format)}`;
  return createBlock(
    "running-title",
    RUNNING_TITLE_HEIGHT,
    createDiv("strong", project.name),
    createDiv("fixed", blankLength),
  );
}

function createFooter({ bender }: Project, pageIndex: number, pageCount: number): Markup {
  const disclaimer = createElement(
    "div",
    {},
    DISCLAIMER,
    bender && createDiv("strong", describeCorrections(bender)),
  );
  return createDiv(
    "footer",
    disclaimer,
    createDiv("fixed", `Bendmark · Page ${pageIndex + 1} of ${pageCount}`),
  );
}

/** Builds the static HTML of the PDF. Throws when a straight of `project` is too short. */
export function buildFabricationMap(
  project: Project,
  format: LengthFormat,
  { hasCssMargins }: { hasCssMargins: boolean },
): string {
  const plan = computeBendPlan(project, computeLayout(project));
  if (!plan) throw new Error(`project ${project.id} has a straight that is too short`);

  const paper = getPaper(format.units);
  const pages = buildPages(plan, format);
  const pageElements = pages.map((blocks, pageIndex) => {
    const body = createBlock("body", getBodyHeight(format), ...blocks.map((block) => block.markup));
    return createDiv("page", body.markup, createFooter(project, pageIndex, pages.length));
  });

  const head = createElement(
    "head",
    {},
    { source: '<meta charset="utf-8">' },
    createElement("title", {}, project.name),
    createElement("style", {}, buildStylesheet(paper, hasCssMargins)),
  );
  return `<!doctype html>${createElement("html", { lang: "en" }, head, createElement("body", {}, ...pageElements)).source}`;
}
