import { useAnnouncement } from '../../utils/useAnnouncement';
import NoticeBanner from '../Display/NoticeBanner';

/** The error of a failed submission that belongs to no field. */
function FormError({ form }) {
  const message = form.formState.errors.root?.message;
  useAnnouncement(message);
  return message ? (
    <NoticeBanner tone="error" icon="alert-circle-outline" message={message} />
  ) : null;
}

export default FormError;
