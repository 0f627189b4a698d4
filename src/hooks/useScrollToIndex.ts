import { useCallback, useEffect, useRef, type RefObject } from "react";
import type { FlatList } from "react-native";

const RETRY_DELAY_MS = 100;
const MAX_RETRY_COUNT = 40;

type ScrollableList = Pick<FlatList, "scrollToIndex" | "scrollToOffset">;

interface ScrollHandlers {
  onLayout(): void;
  /** Approaches a row that has not been measured yet, and tries again. */
  onScrollToIndexFailed(failure: { index: number; averageItemLength: number }): void;
}

/** Keeps the row at `index` centered in a list whose rows differ in height. Returns its props. */
export function useScrollToIndex(
  listRef: RefObject<ScrollableList | null>,
  index: number | null,
): ScrollHandlers {
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const retryCountRef = useRef(0);

  const centerRow = useCallback((): void => {
    if (index !== null) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [listRef, index]);

  useEffect(() => {
    retryCountRef.current = 0;
    centerRow();
    return () => clearTimeout(retryTimerRef.current);
  }, [centerRow]);

  return {
    onLayout: centerRow,
    onScrollToIndexFailed(failure) {
      listRef.current?.scrollToOffset({
        offset: failure.index * failure.averageItemLength,
        animated: false,
      });
      retryCountRef.current += 1;
      if (retryCountRef.current <= MAX_RETRY_COUNT) {
        retryTimerRef.current = setTimeout(centerRow, RETRY_DELAY_MS);
      }
    },
  };
}
