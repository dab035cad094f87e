const FOCUSABLE_SELECTOR =
  ':is(button, a[href], input, textarea, select, [tabindex]):not([disabled], [tabindex="-1"])';

function handleTabKey(event) {
  const dialog = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
  if (event.key !== 'Tab' || !dialog) {
    return;
  }
  const controls = [...dialog.querySelectorAll(FOCUSABLE_SELECTOR)];
  if (event.shiftKey) {
    controls.reverse();
  }
  const { activeElement } = document;
  if (!dialog.contains(activeElement) || activeElement === controls.at(-1)) {
    event.preventDefault();
    controls[0]?.focus();
  }
}

/** Keeps the Tab key inside the topmost dialog. */
export function installFocusTrap() {
  // The capture phase, because react-native-web's text inputs stop the propagation of key events.
  document.addEventListener('keydown', handleTabKey, { capture: true });
}
