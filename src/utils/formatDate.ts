// Constructing a formatter allocates a native object on Hermes, so one instance is reused.
const dateFormat = new Intl.DateTimeFormat("en-US", {
  year: "numeric",
  month: "short",
  day: "numeric",
});

/** Formats an ISO timestamp as a local date: "Jan 9, 2027". */
export function formatDate(timestamp: string): string {
  return dateFormat.format(new Date(timestamp));
}
