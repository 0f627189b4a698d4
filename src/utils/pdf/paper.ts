import type { Units } from "../units/units";

export interface Paper {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

const A4: Paper = { widthPt: 595, heightPt: 842, marginPt: 36 };
const LETTER: Paper = { widthPt: 612, heightPt: 792, marginPt: 36 };

export function getPaper(units: Units): Paper {
  return units === "mm" ? A4 : LETTER;
}
