import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';

/** Absent once the viewer's address is confirmed. */
function ConfirmEmailBanner({ style }) {
  const viewer = useViewer();
  if (viewer.emailConfirmed) {
    return null;
  }
  return (
    <NoticeBanner
      tone="tonal"
      icon="email-check-outline"
      title={translate('confirmEmail.title')}
      message={translate('confirmEmail.banner')}
      action={{
        label: translate('confirmEmail.action'),
        onPress: () => openScreen('ConfirmEmail'),
      }}
      style={style}
    />
  );
}

export default ConfirmEmailBanner;
