import { useMutation } from '@tanstack/react-query';
import { showErrorSnackbar } from '../../stores/overlays';
import PillButton from './PillButton';

/**
 * A PillButton that is busy until the promise of `onPress` settles, and shows its error. In a
 * recycled row, give it the item's id as `key`.
 */
function AsyncButton({ onPress, ...props }) {
  const { mutate, isPending } = useMutation({
    mutationFn: async () => onPress(),
    onError: showErrorSnackbar,
  });
  return <PillButton isBusy={isPending} onPress={() => mutate()} {...props} />;
}

export default AsyncButton;
