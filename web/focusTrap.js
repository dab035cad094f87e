const DIALOG_SELECTOR = '[aria-modal="true"]';
const FOCUSABLE_SELECTOR =
  ':is(button, a[href], input, textarea, select, [tabindex]):not([disabled], [tabindex="-1"])';

function findTopDialog() {
  return [...document.querySelectorAll(DIALOG_SELECTOR)].at(-1);
}

function handleTabKey(event) {
  const dialog = event.key === 'Tab' && findTopDialog();
  if (!dialog) {
    return;
  }
  const controls = [...dialog.querySelectorAll(FOCUSABLE_SELECTOR)];
  if (event.shiftKey) {
    controls.reverse();
  }
  const index = controls.indexOf(document.activeElement);
  if (index < 0 || index === controls.length - 1) {
    event.preventDefault();
    controls[0]?.focus();
  }
}

/** Moves the focus into a dialog that opens, and back to its opener when the last one closes. */
function watchDialogs() {
  let opener, dialog;
  document.addEventListener('focusin', ({ target }) => {
    if (!target.closest(DIALOG_SELECTOR)) {
      opener = target;
    }
  });
  new MutationObserver(() => {
    const previousDialog = dialog;
    dialog = findTopDialog();
    if (dialog === previousDialog) {
      return;
    }
    const { activeElement, body } = document;
    if (!dialog) {
      // An action of the dialog may have moved the focus on purpose.
      if (activeElement === body || previousDialog.contains(activeElement)) {
        opener?.focus({ preventScroll: true });
      }
    } else if (!dialog.contains(activeElement)) {
      dialog.tabIndex = -1;
      dialog.focus({ preventScroll: true });
    }
  }).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-modal'],
  });
}

/** Keeps the keyboard focus inside the topmost dialog or sheet. */
export function installFocusTrap() {
  // The capture phase, because react-native-web's text inputs stop the propagation of key events.
  document.addEventListener('keydown', handleTabKey, { capture: true });
  watchDialogs();
}
