import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/servicesContext';
import { getCurrentCall, useMeetingStore } from '../../stores/meeting';
import { translate } from '../../utils/translation';
import ControlButton from './ControlButton';

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

function MeetingControls() {
  const { audioRouting } = useServices();
  const microphoneOn = useMeetingStore((state) => state.microphoneOn);
  const cameraOn = useMeetingStore((state) => state.cameraOn);
  const speakerOn = useMeetingStore((state) => state.speakerOn);
  const isJoining = useMeetingStore((state) => state.meeting === null);
  const speakerOff = audioRouting.hasEarpiece
    ? { icon: 'phone-in-talk-outline', caption: translate('meetings.earpiece') }
    : { icon: 'volume-off', caption: translate('meetings.soundOff') };

  return (
    <View style={styles.row}>
      <ControlButton
        label={translate('meetings.microphone')}
        icon={microphoneOn ? 'microphone' : 'microphone-off'}
        caption={translate(
          microphoneOn ? 'meetings.microphoneOn' : 'meetings.microphoneOff'
        )}
        isOn={microphoneOn}
        disabled={isJoining}
        onPress={() =>
          getCurrentCall().localMedia.setMicrophoneOn(!microphoneOn)
        }
      />
      <ControlButton
        label={translate('meetings.camera')}
        icon={cameraOn ? 'video' : 'video-off-outline'}
        caption={translate(
          cameraOn ? 'meetings.cameraOn' : 'meetings.cameraOff'
        )}
        isOn={cameraOn}
        disabled={isJoining}
        onPress={() => getCurrentCall().localMedia.setCameraOn(!cameraOn)}
      />
      <ControlButton
        label={translate('meetings.speaker')}
        icon="volume-high"
        {...(!speakerOn && speakerOff)}
        isOn={speakerOn}
        disabled={isJoining}
        onPress={() => getCurrentCall().setSpeakerOn(!speakerOn)}
      />
      <ControlButton
        label={translate('meetings.leave')}
        icon="phone-hangup"
        isDestructive
        onPress={() => getCurrentCall()?.leave()}
      />
    </View>
  );
}

export default MeetingControls;
