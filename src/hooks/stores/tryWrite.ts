import { showToast } from "../toast";

/** Runs a database write. On failure it shows `failureTitle` in a toast and returns false. */
export function tryWrite(failureTitle: string, write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    console.warn("Database write failed", error);
    showToast("error", {
      title: failureTitle,
      detail: "Nothing was changed. Free some storage and try again.",
    });
    return false;
  }
}
