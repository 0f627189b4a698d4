import { truncateText } from "../text";
import type { z } from "../zod";

const MAX_QUOTED_LENGTH = 24;

const ITEM_LABELS: Record<string, string> = {
  projects: "project",
  segments: "segment",
  benders: "bender",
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
    return typeof itemIndex === "number"
      ? `${ITEM_LABELS[key]} ${itemIndex + 1}`
      : describeKey(key);
  });
}

function describeValue(issue: z.core.$ZodIssue): string {
  const { input } = issue;
  const key = String(issue.path.at(-1));
  if (input === undefined || input === null || input === "") return "missing";
  if (typeof input === "number") {
    if (key.endsWith("Mm")) return `${input} mm`;
    return key.endsWith("Deg") ? `${input}°` : String(input);
  }
  if (typeof input !== "string") return "not valid";
  if (issue.code === "too_big") return `over ${issue.maximum} characters`;
  const quotedText = `“${truncateText(input, MAX_QUOTED_LENGTH)}”`;
  return issue.code === "invalid_type" ? `the text ${quotedText}` : quotedText;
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
