// Constructing a formatter allocates a native object on Hermes, so the instances are reused.
const dateFormat = new Intl.DateTimeFormat("en-US", {
  year: "numeric",
  month: "short",
  day: "numeric",
});

const monthAndDayFormat = new Intl.DateTimeFormat("en-US", { month: "short", day: "numeric" });

/** Formats an ISO timestamp as a local date: "Jan 9, 2027". */
export function formatDate(timestamp: string): string {
  return dateFormat.format(new Date(timestamp));
}

/** Formats an ISO timestamp as "Today", "Yesterday", "Jan 4" or, in another year, "Dec 18, 2026". */
export function formatRecentDate(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return "Today";
  if (date.toDateString() === yesterday.toDateString()) return "Yesterday";
  return (date.getFullYear() === now.getFullYear() ? monthAndDayFormat : dateFormat).format(date);
}
