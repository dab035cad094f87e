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
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });

  function getDistanceToEnd() {
    const { offset, contentHeight, viewportHeight } = metricsRef.current;
    return contentHeight - offset - viewportHeight;
  }

  function reportPosition() {
    onScrolledUpChange(
      !isAnchoredRef.current && getDistanceToEnd() > SCROLLED_UP_DISTANCE
    );
  }

  function anchorIfAtEnd() {
    if (getDistanceToEnd() <= ANCHOR_DISTANCE) {
      isAnchoredRef.current = isEndLoaded;
    }
  }

  function handleResize(sizes) {
    Object.assign(metricsRef.current, sizes);
    if (isAnchoredRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
    reportPosition();
  }

  // Growing content also puts distance below the viewport, so only an upward move releases the anchor.
  function handleScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) {
    if (contentOffset.y < metricsRef.current.offset) {
      isAnchoredRef.current = false;
    }
    metricsRef.current = {
      offset: contentOffset.y,
      contentHeight: contentSize.height,
      viewportHeight: layoutMeasurement.height,
    };
    anchorIfAtEnd();
    reportPosition();
  }

  return {
    listProps: {
      onScroll: handleScroll,
      onContentSizeChange: (_width, contentHeight) =>
        handleResize({ contentHeight }),
      onLayout: ({ nativeEvent }) =>
        handleResize({ viewportHeight: nativeEvent.layout.height }),
    },
    anchorIfAtEnd,
    anchorToEnd() {
      isAnchoredRef.current = true;
      handleResize({});
    },
    releaseAnchor() {
      isAnchoredRef.current = false;
    },
  };
}
