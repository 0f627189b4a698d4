import { createBlock, createTextBlocks } from "./blocks";
import { createDiv, createElement, type Markup } from "./html";
import type { Block, Section } from "./paginate";
import { renderSvg } from "./renderSvg";
import { CONTENT_WIDTH, TEXT_FONT_SIZE } from "./stylesheet";
import { wrapText } from "./wrapText";
import type { Drawing } from "../drawing/drawing";
import { buildSchematic } from "../drawing/schematic";
import { buildTapeStrip } from "../drawing/tapeStrip";
import { formatDate } from "../formatDate";
import type { BendPlan } from "../marks/bendPlan";
import { describeAllowances, describeTube } from "../project/describeProject";
import { describeEndGap, describeOverallSize } from "../project/describeSize";
import { joinDetails } from "../text";
import { formatLengthWithUnit } from "../units/formatLength";
import type { LengthFormat } from "../units/units";

/** The padding, borders and label of a cell of the title block. */
const CELL_BASE_HEIGHT = 26;
const LINE_HEIGHT_RATIO = 1.2;
const NAME_WIDTH = 345;
const MATERIAL_WIDTH = 120;

function createTitleCell(label: string, value: string, fontSize?: number): Markup {
  const style = fontSize === undefined ? undefined : `font-size:${fontSize}px`;
  return createElement(
    "div",
    {},
    createDiv("label", label),
    createElement("div", { class: "strong", style }, value),
  );
}

function computeCellHeight(text: string, fontSize: number, width: number): number {
  return (
    CELL_BASE_HEIGHT +
    Math.ceil(wrapText(text, fontSize, width).length * fontSize * LINE_HEIGHT_RATIO)
  );
}

function createTitleBlocks({ project, layout, warnings }: BendPlan, format: LengthFormat): Block[] {
  const nameFontSize = wrapText(project.name, 28, NAME_WIDTH).length === 1 ? 28 : 16;
  const titleHeight = Math.max(computeCellHeight(project.name, nameFontSize, NAME_WIDTH), 60);
  const material = project.material ?? "–";
  return [
    createBlock(
      "title",
      titleHeight,
      createTitleCell("Fabrication map", project.name, nameFontSize),
      createTitleCell(
        warnings.length > 0 ? "(!) Read the warnings, then cut blank to" : "Cut blank to",
        formatLengthWithUnit(layout.blankMm, format),
      ),
    ),
    createBlock(
      "facts",
      computeCellHeight(material, TEXT_FONT_SIZE, MATERIAL_WIDTH),
      createTitleCell("Material", material),
      createTitleCell("Tube", describeTube(project, format) ?? "–"),
      createTitleCell("Developed", formatLengthWithUnit(layout.developedMm, format)),
      createTitleCell("Allowances", `${describeAllowances(project, format)} ${format.units}`),
      createTitleCell("Modified", formatDate(project.updatedAt)),
    ),
  ];
}

function createDrawingBlock(drawing: Drawing): Block {
  return createBlock("drawing", drawing.height, renderSvg(drawing));
}

/** The top of page 1: title block, schematic and tape strip. */
export function buildOverviewSection(
  plan: BendPlan,
  format: LengthFormat,
  schematicHeight: number,
): Section {
  const { project, layout } = plan;
  const titleBlocks = createTitleBlocks(plan, format);
  if (project.segments.length === 0) return { heading: [], rows: titleBlocks };

  const caption = joinDetails([
    "Not to scale",
    `Overall ${describeOverallSize(project, layout, format)}`,
    describeEndGap(layout, format),
  ]);
  const schematic = buildSchematic({
    part: project,
    layout,
    format,
    size: { width: CONTENT_WIDTH, height: schematicHeight },
    selectedIndex: null,
    showsSegmentNumbers: true,
    showsOverallSize: true,
  });
  const strip = buildTapeStrip(
    plan,
    { stripWidth: CONTENT_WIDTH, windowLeft: 0, windowWidth: CONTENT_WIDTH },
    format.units,
    null,
  );
  return {
    heading: [],
    rows: [
      ...titleBlocks,
      ...createTextBlocks(caption),
      createDrawingBlock(schematic),
      createDrawingBlock(strip),
    ],
  };
}
