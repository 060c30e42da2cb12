import { type ComponentRef, type RefObject, useCallback, useRef } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";
import { spacing } from "../../../theme";

export type RowView = ComponentRef<typeof View>;
export type RevealRow = (row: RowView | null) => void;

interface Revealer {
  scrollProps: ScrollViewProps & {
    ref: RefObject<ComponentRef<typeof ScrollView> | null>;
  };
  /** For the one view that wraps everything in the scroll view. */
  contentRef: RefObject<RowView | null>;
  reveal: RevealRow;
}

/** Keeps the row last asked for in view, also when the keyboard or the rest bar takes part of the screen. */
export function useRevealRow(): Revealer {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<RowView>(null);
  const wanted = useRef<RowView>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback<RevealRow>((row) => {
    wanted.current = row;
    if (!row || !contentRef.current) return;
    row.measureLayout(contentRef.current, (_x, rowTop, _width, rowHeight) => {
      const { top, height } = viewport.current;
      const least = rowTop + rowHeight + spacing.sm - height;
      const y = Math.min(Math.max(top, least), rowTop - spacing.sm);
      if (height > 0 && y !== top) scrollRef.current?.scrollTo({ y });
    });
  }, []);

  return {
    contentRef,
    reveal,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        reveal(wanted.current);
      },
    },
  };
}
