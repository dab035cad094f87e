import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../constants/layout';
import { useMeetingStore } from '../../stores/meeting';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import PinnedBar from '../Screens/PinnedBar';
import ScreenFrame from '../Screens/ScreenFrame';
import DeviceProblemNotice from './DeviceProblemNotice';
import MeetingControls from './MeetingControls';
import MeetingHeader from './MeetingHeader';
import ParticipantGrid from './ParticipantGrid';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tray: {
    marginTop: 12,
    paddingHorizontal: 12,
    paddingTop: 14,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  wideTray: { width: 420, alignSelf: 'center' },
});

function getStatus({ meeting, isReconnecting }) {
  if (!meeting) {
    return translate('meetings.joining');
  }
  return isReconnecting ? translate('meetings.reconnecting') : null;
}

/** The meeting that this device is in: its participants and controls. */
function MeetingRoom() {
  const { colors } = useTheme();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const isWide = useWideLayout();
  const channelId = useMeetingStore((state) => state.channelId);
  const meeting = useMeetingStore((state) => state.meeting);
  const status = useMeetingStore(getStatus);

  return (
    <ScreenFrame
      maxWidth="100%"
      hasCallBar={false}
      header={
        <MeetingHeader
          channelId={channelId}
          meeting={meeting}
          status={status}
          closeLabel={translate('meetings.minimize')}
        />
      }
    >
      <PinnedBar style={styles.fill}>
        <DeviceProblemNotice />
        <ParticipantGrid />
        <View
          style={[
            styles.tray,
            isWide && styles.wideTray,
            {
              backgroundColor: colors.surface,
              // Extends the tray under the home indicator.
              marginBottom: -bottomInset,
              paddingBottom: bottomInset + 12,
            },
          ]}
        >
          <MeetingControls />
        </View>
      </PinnedBar>
    </ScreenFrame>
  );
}

export default MeetingRoom;
