import { normalizeTypography } from "../normalizeTypography";
import type { Project } from "../project/schema";

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
};
const SORTED_DIGIT_COUNT = 12;

/** Removes case and accents. SQLite's own `lower` and `NOCASE` fold ASCII only. */
export function foldText(text: string): string {
  return normalizeTypography(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßæœøđłıς]/g, (letter) => LETTER_FOLDS[letter] ?? letter);
}

export function createSearchText({ name, material, notes }: Project): string {
  return foldText(`${name} ${material ?? ""} ${notes}`);
}

export function splitSearchWords(searchText: string): string[] {
  return foldText(searchText)
    .split(" ")
    .filter((word) => word !== "");
}

/** Pads digit runs, so that "Hoop 2" sorts before "Hoop 10". */
export function createNameSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, "0"));
}
