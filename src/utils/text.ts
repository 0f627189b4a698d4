/** Shortens `text` to `maxLength` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}

/** Joins items as "a", "a and b" or "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

/** Formats a count with its regular English noun: "1 bend", "3 bends". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Joins the details that are present with a middle dot. */
export function joinDetails(details: readonly (string | null)[]): string {
  return details.filter((detail) => detail !== null).join(" · ");
}
