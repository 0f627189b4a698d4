import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "../utils/drawing/drawing";

/** The size of the view that gets `onLayout`; null until it has been laid out. */
export function useMeasuredSize(): { size: Size | null; onLayout(event: LayoutChangeEvent): void } {
  const [size, setSize] = useState<Size | null>(null);
  return {
    size,
    onLayout({
      nativeEvent: {
        layout: { width, height },
      },
    }) {
      if (width !== size?.width || height !== size.height) {
        setSize(width >= 1 ? { width, height } : null);
      }
    },
  };
}
