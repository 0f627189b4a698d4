import { useCallback, useRef, type ReactNode } from "react";
import type { LayoutChangeEvent, ScrollView, View } from "react-native";

import { RevealFieldContext } from "./RevealFieldContext";
import { clamp } from "../../utils/clamp";
import { SPACING } from "../theme/tokens";
import { ScrollColumn } from "../ui/ScrollColumn";

/** Room under a field for its error or help text. */
const MESSAGE_HEIGHT = 84;

/** Keeps the active field visible when a keyboard or the keypad shrinks the form. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeFieldRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: Infinity });

  const revealField = useCallback((field: View | null): void => {
    activeFieldRef.current = field;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, fieldTop, _width, fieldHeight) => {
      const { top, height } = viewportRef.current;
      const y = clamp(top, fieldTop + fieldHeight + MESSAGE_HEIGHT - height, fieldTop - SPACING.xs);
      if (y !== top) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  function revealActiveField(): void {
    revealField(activeFieldRef.current);
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
    viewportRef.current.height = nativeEvent.layout.height;
    if (hasShrunk) revealActiveField();
  }

  return (
    <RevealFieldContext value={revealField}>
      <ScrollColumn
        ref={scrollRef}
        contentRef={contentRef}
        onLayout={handleLayout}
        onContentSizeChange={revealActiveField}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.top = nativeEvent.contentOffset.y;
        }}
      >
        {children}
      </ScrollColumn>
    </RevealFieldContext>
  );
}
