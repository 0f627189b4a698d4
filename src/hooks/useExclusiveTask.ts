import { useRef, useState } from "react";

import { showToast } from "./toast";
import type { Message } from "../utils/message";

interface ExclusiveTask<Name> {
  runningName: Name | null;
  /** Does nothing while a task runs: the pickers and the share sheet throw on a second call. */
  runTask(name: Name, task: () => Promise<void> | void): Promise<void>;
}

/** Runs one task at a time, and shows `failureMessage` when it throws. */
export function useExclusiveTask<Name extends string>(
  failureMessage: Message,
): ExclusiveTask<Name> {
  const [runningName, setRunningName] = useState<Name | null>(null);
  const isRunningRef = useRef(false);

  async function runTask(name: Name, task: () => Promise<void> | void): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningName(name);
    try {
      // Lets the busy state render before synchronous database work blocks the thread.
      await new Promise(requestAnimationFrame);
      await task();
    } catch (error) {
      console.warn(`Task "${name}" failed`, error);
      showToast("error", failureMessage);
    } finally {
      isRunningRef.current = false;
      setRunningName(null);
    }
  }

  return { runningName, runTask };
}
