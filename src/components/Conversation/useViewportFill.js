import { useRef, useState } from 'react';

// FlashList's default on phones. Its default in a browser is twice as large.
const DRAW_DISTANCE = 250;

/**
 * Returns the props that make the FlashList of `listRef` fill its viewport in its first frame, and
 * render the rows beyond it afterwards.
 *
 * A list that starts at its end otherwise paints only the row at `lastIndex`, and renders the others
 * on the scroll event that follows. `scrollToIndex` renders them synchronously.
 */
export function useViewportFill({ listRef, startsAtEnd, lastIndex }) {
  const isFillPendingRef = useRef(startsAtEnd);
  const [isPainted, setIsPainted] = useState(false);

  function fillViewport() {
    if (isFillPendingRef.current) {
      isFillPendingRef.current = false;
      listRef.current.scrollToIndex({ index: lastIndex, animated: false });
    }
  }

  return {
    drawDistance: isPainted ? DRAW_DISTANCE : 0,
    onCommitLayoutEffect: fillViewport,
    onLoad: () => setIsPainted(true),
  };
}
