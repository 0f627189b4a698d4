// Neither phone's renderer repeats table headings or numbers pages, so pages are filled in code.

import type { Markup } from "./html";

/** Markup of a known height in CSS pixels, which is never split across pages. */
export interface Block {
  height: number;
  markup: Markup;
}

export interface Section {
  /** Repeated on every page that holds rows of the section. */
  heading: Block[];
  rows: Block[];
}

function sumHeights(blocks: readonly Block[]): number {
  return blocks.reduce((total, block) => total + block.height, 0);
}

/** The height of `sections` without a page break. A section without rows is not printed. */
export function computeUnbrokenHeight(sections: readonly Section[]): number {
  return sumHeights(
    sections.flatMap(({ heading, rows }) => (rows.length > 0 ? [...heading, ...rows] : [])),
  );
}

/** Returns the blocks of each page. `runningTitle` starts every page after the first. */
export function paginateSections(
  sections: readonly Section[],
  pageHeight: number,
  runningTitle: Block,
): Block[][] {
  let page: Block[] = [];
  const pages = [page];
  for (const { heading, rows } of sections) {
    rows.forEach((row, index) => {
      const blocks = index === 0 ? [...heading, row] : [row];
      if (sumHeights(page) + sumHeights(blocks) <= pageHeight) {
        page.push(...blocks);
      } else {
        page = [runningTitle, ...heading, row];
        pages.push(page);
      }
    });
  }
  return pages;
}
