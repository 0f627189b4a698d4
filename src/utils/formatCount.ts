/** Formats a count with its regular English noun: "1 bend", "3 bends". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}
