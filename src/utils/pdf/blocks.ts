import { createElement, type Markup } from "./html";
import type { Block } from "./paginate";
import { CONTENT_WIDTH, TEXT_FONT_SIZE } from "./stylesheet";
import { wrapText } from "./wrapText";

const HEADING_HEIGHT = 30;
const COLUMN_HEADINGS_HEIGHT = 20;
const TEXT_LINE_HEIGHT = 17;

export interface Column<Row> {
  heading: string;
  /** Relative to the widths of the other columns. */
  width: number;
  className?: "left" | "strong" | "left strong";
  getCell(row: Row): Markup | string;
}

export function createBlock(
  className: string,
  height: number,
  ...children: (Markup | string)[]
): Block {
  return {
    height,
    markup: createElement(
      "div",
      { class: className, style: `min-height:${height}px` },
      ...children,
    ),
  };
}

export function createHeadingBlock(text: string): Block {
  return createBlock("heading", HEADING_HEIGHT, text);
}

/** One block for each wrapped line of `text`. */
export function createTextBlocks(text: string): Block[] {
  return wrapText(text, TEXT_FONT_SIZE, CONTENT_WIDTH).map((line) =>
    createBlock("text", TEXT_LINE_HEIGHT, line),
  );
}

function createCell<Row>({ className, width }: Column<Row>, content: Markup | string): Markup {
  return createElement("div", { class: className, style: `flex:${width} 1 0` }, content);
}

export function createColumnHeadingsBlock<Row>(columns: readonly Column<Row>[]): Block {
  return createBlock(
    "row columns",
    COLUMN_HEADINGS_HEIGHT,
    ...columns.map((column) => createCell(column, column.heading)),
  );
}

export function createRowCells<Row>(columns: readonly Column<Row>[], row: Row): Markup[] {
  return columns.map((column) => createCell(column, column.getCell(row)));
}
