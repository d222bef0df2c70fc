import { useRef } from 'react';
import type { FocusEvent, LayoutChangeEvent, ScrollView, View } from 'react-native';

/** Leaves room for the error message below a focused field. */
const FIELD_MARGIN = 32;

/** Keeps the focused field in view while the keyboard shrinks a scroll view, as iOS does not. */
export function useFocusedFieldScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<FocusEvent['target']>(undefined);
  const previousHeightRef = useRef(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { height } = nativeEvent.layout;
    const hasShrunk = height < previousHeightRef.current;
    previousHeightRef.current = height;
    if (!hasShrunk || !contentRef.current) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
      const offset = Math.min(top + fieldHeight + FIELD_MARGIN - height, top);
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return {
    scrollViewProps: { ref: scrollRef, onLayout: handleLayout },
    /** For the view that wraps the content. Focus events bubble to it. */
    contentProps: {
      ref: contentRef,
      onFocus: ({ target }: FocusEvent) => void (fieldRef.current = target),
      onBlur: () => void (fieldRef.current = undefined),
    },
  };
}
