const CONTROL_SELECTOR =
  'div:is([role="checkbox"], [role="radio"], [role="switch"], [role="tab"])';

/** Makes Space press checkboxes, radios, switches and tabs. react-native-web does so only for buttons. */
export function installSpaceKeyHandler() {
  document.addEventListener('keydown', (event) => {
    if (event.key === ' ' && event.target.matches(CONTROL_SELECTOR)) {
      event.preventDefault();
      if (!event.repeat) {
        event.target.click();
      }
    }
  });
}
