import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { useServices } from '../../context/servicesContext';
import { getCurrentCall, useMeetingStore } from '../../stores/meeting';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import NoticeBanner from '../Display/NoticeBanner';

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 4,
    borderRadius: RADII.card,
  },
  notice: { flex: 1, paddingRight: 12 },
});

/** Says why the microphone or camera is off, and how to fix it. */
function DeviceProblemNotice() {
  const { colors } = useTheme();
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
  const settingsAction = advice === 'allowInSettings' && {
    label: translate('meetings.problems.openSettings'),
    onPress: () => openSettings(),
  };

  return (
    <View style={[styles.frame, { backgroundColor: colors.warningContainer }]}>
      <NoticeBanner
        icon={microphone ? 'microphone-off' : 'video-off-outline'}
        title={translate(`meetings.problems.${problem}.${devices}`)}
        message={translate(`meetings.problems.${advice}`)}
        action={settingsAction}
        style={styles.notice}
      />
      <IconAction
        icon="close"
        label={translate('meetings.problems.dismiss')}
        color="warning"
        iconSize={20}
        onPress={() => getCurrentCall().localMedia.dismissProblems()}
      />
    </View>
  );
}

export default DeviceProblemNotice;
