import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useServices } from '../../context/servicesContext';
import { getCurrentCall, useMeetingStore } from '../../stores/meeting';
import { translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
});

/** Says why the microphone or camera is off, and how to fix it. */
function DeviceProblemNotice() {
  const { openSettings } = useServices().permissions;
  const { microphone, camera } = useMeetingStore(
    (state) => state.deviceProblems
  );
  const problem = microphone ?? camera;
  if (!problem) {
    return null;
  }

  const firstDevice = microphone ? 'microphone' : 'camera';
  const devices = microphone === camera ? 'both' : firstDevice;
  const permissionAdvice = openSettings ? 'allowInSettings' : 'allowInBrowser';
  const advice = problem === 'denied' ? permissionAdvice : 'checkDevice';
  const action =
    advice === 'allowInSettings'
      ? {
          label: translate('meetings.problems.openSettings'),
          onPress: () => openSettings(),
        }
      : {
          label: translate('meetings.problems.dismiss'),
          onPress: () => getCurrentCall().localMedia.dismissProblems(),
        };

  return (
    <NoticeBanner
      icon={microphone ? 'microphone-off' : 'video-off-outline'}
      title={translate(`meetings.problems.${problem}.${devices}`)}
      message={translate(`meetings.problems.${advice}`)}
      action={action}
      style={styles.notice}
    />
  );
}

export default DeviceProblemNotice;
