import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { ensureConnection } from '../../realtime/socket';
import { useIsOffline } from '../../stores/connection';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';
import PinnedBar from './PinnedBar';

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
});

/** `message` replaces the default second line. */
function OfflineBanner({ message }) {
  const isOffline = useIsOffline();
  const viewer = useViewer();
  if (!isOffline) {
    return null;
  }
  return (
    <PinnedBar>
      <NoticeBanner
        icon="cloud-off-outline"
        title={translate('states.offline.title')}
        message={
          message ??
          translate(
            viewer ? 'states.offline.reconnecting' : 'states.offline.banner'
          )
        }
        action={
          viewer && {
            label: translate('common.retry'),
            onPress: ensureConnection,
          }
        }
        style={styles.banner}
      />
    </PinnedBar>
  );
}

export default OfflineBanner;
