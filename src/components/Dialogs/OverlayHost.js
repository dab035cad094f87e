import { hideOverlay, useOverlayStore } from '../../stores/overlays';
import ThemedSnackbar from '../Overrides/ThemedSnackbar';
import ActionSheet from './ActionSheet';
import ConfirmationDialog from './ConfirmationDialog';

const COMPONENTS_BY_NAME = {
  actionSheet: ActionSheet,
  confirmation: ConfirmationDialog,
  snackbar: ThemedSnackbar,
};

/** Renders the overlays of the overlay store. */
function OverlayHost() {
  const overlays = useOverlayStore();
  return Object.entries(COMPONENTS_BY_NAME).map(([name, Overlay]) => {
    const overlay = overlays[name];
    return (
      overlay && (
        <Overlay
          key={overlay.id}
          {...overlay}
          onClose={() => hideOverlay(name, overlay.id)}
        />
      )
    );
  });
}

export default OverlayHost;
