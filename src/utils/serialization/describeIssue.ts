import { truncateText } from "../text";
import type { z } from "../zod";

const MAX_QUOTED_LENGTH = 32;

const ITEM_LABELS: Record<string, string> = {
  projects: "project",
  segments: "segment",
  benders: "bender",
};

/** Keys whose own words do not form the singular subject of "… is missing". */
const KEY_LABELS: Record<string, string> = {
  projects: "project list",
  segments: "segment list",
  benders: "bender list",
  settings: "settings section",
  units: "unit",
  notes: "notes text",
  createdAt: "created date",
  updatedAt: "modified date",
  exportedAt: "backup date",
};

/** Turns a key into words: "startAllowanceMm" becomes "start allowance". */
function describeKey(key: string): string {
  return key.replace(/(Mm|Deg)$/, "").replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

/** Turns ["projects", 2, "segments", 1, "angleDeg"] into ["project 3", "segment 2", "angle"]. */
function describePath(path: readonly PropertyKey[]): string[] {
  return path.flatMap((key, keyIndex) => {
    if (typeof key !== "string") return [];
    const itemIndex = path[keyIndex + 1];
    if (typeof itemIndex === "number") return `${ITEM_LABELS[key]} ${itemIndex + 1}`;
    return itemIndex === undefined ? (KEY_LABELS[key] ?? describeKey(key)) : describeKey(key);
  });
}

function quoteText(text: string): string {
  const excerpt = truncateText(text, MAX_QUOTED_LENGTH);
  return excerpt === text ? `“${text}”` : `“${excerpt.trimEnd()}…”`;
}

function describeText(text: string, issue: z.core.$ZodIssue): string {
  if (issue.code === "too_big") return `over ${issue.maximum} characters`;
  if (issue.code === "invalid_format") {
    return `${quoteText(text)}, not a date like 2027-01-31T14:30:00Z`;
  }
  if (issue.code === "invalid_type" && issue.expected === "number") {
    return `the text ${quoteText(text)}, not a number`;
  }
  return quoteText(text);
}

function describeNumber(value: number, issue: z.core.$ZodIssue): string {
  if (issue.code === "invalid_type" && issue.expected === "string") {
    return `the number ${value}, not text`;
  }
  const key = String(issue.path.at(-1));
  if (key.endsWith("Mm")) return `${value} mm`;
  return key.endsWith("Deg") ? `${value}°` : String(value);
}

/** For an unknown segment `type`, zod reports the whole segment as the input. */
function getInvalidValue({ code, input }: z.core.$ZodIssue): unknown {
  return code === "invalid_union" ? (input as { type?: unknown }).type : input;
}

function describeValue(issue: z.core.$ZodIssue): string {
  const value = getInvalidValue(issue);
  if (value === undefined || value === "") return "missing";
  if (typeof value === "string") return describeText(value, issue);
  if (typeof value === "number") return describeNumber(value, issue);
  return value === null ? "null" : "not valid";
}

/** Describes an issue parsed with `reportInput`: "Project 3, segment 2: angle is 200°". */
export function describeIssue(issue: z.core.$ZodIssue): string {
  const labels = describePath(issue.path);
  const location = labels.slice(0, -1).join(", ");
  const cause =
    issue.code === "custom" ? issue.message : `${labels.at(-1)} is ${describeValue(issue)}`;
  const description = location === "" ? cause : `${location}: ${cause}`;
  return description.charAt(0).toUpperCase() + description.slice(1);
}
