/** The app-wide snackbar, confirmation dialog and action sheet, which `OverlayHost` renders. */
import { describeError } from '../utils/translation';
import { createAccountStore } from './accountStore';

export const useOverlayStore = createAccountStore({
  snackbar: null,
  confirmation: null,
  actionSheet: null,
});

let overlayCount = 0;

function showOverlay(name, options) {
  overlayCount += 1;
  useOverlayStore.setState({ [name]: { ...options, id: overlayCount } });
}

/** Hides the overlay `id`, unless another has replaced it. */
export function hideOverlay(name, id) {
  if (useOverlayStore.getState()[name]?.id === id) {
    useOverlayStore.setState({ [name]: null });
  }
}

/** `action` is an optional `{label, onPress}`. */
export function showSnackbar(message, action) {
  showOverlay('snackbar', { message, action });
}

export function showErrorSnackbar(error) {
  showOverlay('snackbar', { message: describeError(error), isError: true });
}

/**
 * Opens a dialog of `{title, message, confirmLabel, cancelLabel, isDestructive, onConfirm}`. It stays
 * locked until `onConfirm` settles, and shows the error if it rejects. With `input`, a
 * `{label, schema}`, it also asks for a text and passes that to `onConfirm`.
 */
export function confirmAction(options) {
  showOverlay('confirmation', options);
}

/** `actions` holds `{icon, label, detail, isDestructive, onPress}`; falsy elements are skipped. */
export function showActionSheet({ title, actions }) {
  showOverlay('actionSheet', { title, actions: actions.filter(Boolean) });
}
