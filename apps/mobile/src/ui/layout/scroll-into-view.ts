import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Space kept above a revealed view, so that the field above an error message is visible too. */
const TOP_MARGIN = 96;
const BOTTOM_MARGIN = 16;

/** Of the requests in one frame only the first is served. Returns whether this is that one. */
type ScrollIntoView = (view: RefObject<View | null>) => boolean;

/** Provided by `ScrollBody`. Outside one there is nothing to scroll. */
export const ScrollIntoViewContext = createContext<ScrollIntoView>(() => true);

/** Provided by `ScrollBody`. Each change reveals the first field error again. */
export const SubmitCountContext = createContext(0);

interface VerticalRange {
  top: number;
  height: number;
}

/** Returns the scroll offset at which `target` is visible: the current one if it already is. */
export function getRevealingOffset(target: VerticalRange, viewport: VerticalRange): number {
  const minimumOffset = target.top + target.height + BOTTOM_MARGIN - viewport.height;
  const preferredOffset = target.top < viewport.top ? target.top - TOP_MARGIN : viewport.top;
  return Math.max(0, minimumOffset, preferredOffset);
}

interface ScrollController {
  scrollIntoView: ScrollIntoView;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
}

export function useScrollController(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): ScrollController {
  const viewportRef = useRef<VerticalRange>({ top: 0, height: 0 });
  const targetRef = useRef<RefObject<View | null>>(null);
  const isScrollScheduledRef = useRef(false);

  const scrollToTarget = useCallback(() => {
    isScrollScheduledRef.current = false;
    if (contentRef.current === null) return;
    targetRef.current?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = getRevealingOffset({ top, height }, viewportRef.current);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, [contentRef, scrollViewRef]);

  const scrollIntoView = useCallback<ScrollIntoView>(
    (view) => {
      if (isScrollScheduledRef.current) return false;
      isScrollScheduledRef.current = true;
      targetRef.current = view;
      requestAnimationFrame(scrollToTarget);
      return true;
    },
    [scrollToTarget],
  );

  return {
    scrollIntoView,
    scrollViewProps: {
      onScroll: (event) => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      },
      // The viewport shrinks when the keyboard opens, which is after the field received focus.
      onLayout: (event) => {
        const hasShrunk = event.nativeEvent.layout.height < viewportRef.current.height;
        viewportRef.current.height = event.nativeEvent.layout.height;
        if (hasShrunk) scrollToTarget();
      },
    },
  };
}
