function findVerticalScroller(element) {
  if (!element) {
    return null;
  }
  const isScroller =
    element.scrollHeight > element.clientHeight &&
    getComputedStyle(element).overflowY === 'auto';
  return isScroller ? element : findVerticalScroller(element.parentElement);
}

/** Forwards wheel events from the margins of a ScreenFrame to its column, which is all that scrolls. */
export function installMarginScrolling() {
  document.addEventListener('wheel', ({ target, clientY, deltaY }) => {
    if (target.matches('[data-screen-frame]')) {
      const { left, width } = target.getBoundingClientRect();
      const columnElement = document.elementFromPoint(
        left + width / 2,
        clientY
      );
      findVerticalScroller(columnElement)?.scrollBy(0, deltaY);
    }
  });
}
