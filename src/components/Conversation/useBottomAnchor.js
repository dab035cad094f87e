import { useRef } from 'react';

const ANCHOR_DISTANCE = 24;
const SCROLLED_UP_DISTANCE = 240;

/**
 * Keeps a list at its end as messages arrive or the keyboard opens, until the member scrolls up.
 * FlashList's own `autoscrollToBottomThreshold` loses the end when the viewport shrinks.
 *
 * `isEndLoaded` is false while newer pages remain. `listProps` go to the FlashList of `listRef`.
 */
export function useBottomAnchor({
  listRef,
  startsAtEnd,
  isEndLoaded,
  onScrolledUpChange,
}) {
  const isAnchoredRef = useRef(startsAtEnd);
  const offsetRef = useRef(0);

  function followEnd() {
    if (isAnchoredRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  // Growing content also puts distance below the viewport, so only an upward move releases the anchor.
  function handleScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) {
    const distance =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (distance <= ANCHOR_DISTANCE) {
      isAnchoredRef.current = isEndLoaded;
    } else if (contentOffset.y < offsetRef.current) {
      isAnchoredRef.current = false;
    }
    offsetRef.current = contentOffset.y;
    onScrolledUpChange(
      !isAnchoredRef.current && distance > SCROLLED_UP_DISTANCE
    );
  }

  return {
    listProps: {
      onScroll: handleScroll,
      onContentSizeChange: followEnd,
      onLayout: followEnd,
    },
    anchorToEnd() {
      isAnchoredRef.current = true;
      onScrolledUpChange(false);
      followEnd();
    },
    releaseAnchor() {
      isAnchoredRef.current = false;
    },
  };
}
