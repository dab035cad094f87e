import { ScrollView, StyleSheet, View } from 'react-native';
import { zMeetingStartEvent } from '../../api/schemas.gen';
import { useJoinMeeting } from '../../realtime/meetings/useJoinMeeting';
import { isPrivateChannel } from '../../utils/channels';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import PillButton from '../Controls/PillButton';
import DialogFrame from '../Dialogs/DialogFrame';
import ThemedText from '../Display/ThemedText';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';

const FORM_SCHEMA = zMeetingStartEvent.pick({
  sessionName: true,
  cameraOn: true,
});

const styles = StyleSheet.create({
  content: { gap: 12, padding: 24, paddingTop: 16 },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -8 },
  title: { flex: 1 },
  closeButton: { marginRight: -12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
  button: { flexGrow: 1 },
});

/** Asks for an optional name, and whether to start with the camera on. */
function StartMeetingDialog({ channel, onClose }) {
  const joinMeeting = useJoinMeeting();
  const form = useApiForm({
    schema: FORM_SCHEMA,
    defaultValues: { sessionName: '', cameraOn: false },
    onSubmit(values) {
      onClose();
      joinMeeting({ channelId: channel.id, ...values });
    },
  });
  const title = translate('meetings.startTitle');

  function submitWithCamera(cameraOn) {
    form.setValue('cameraOn', cameraOn);
    form.submit();
  }

  return (
    <DialogFrame
      label={title}
      onDismiss={form.formState.isDirty ? undefined : onClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <ThemedText
            variant="headlineSmall"
            role="heading"
            style={styles.title}
          >
            {title}
          </ThemedText>
          <IconAction
            icon="close"
            label={translate('common.cancel')}
            color="onSurfaceVariant"
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
        <ThemedText color="onSurfaceVariant">
          {translate(
            isPrivateChannel(channel)
              ? 'meetings.startPrivateMessage'
              : 'meetings.startChannelMessage'
          )}
        </ThemedText>
        <TextField
          form={form}
          name="sessionName"
          label={translate('meetings.nameLabel')}
          onSubmitEditing={() => submitWithCamera(false)}
        />
        <View style={styles.buttons}>
          <PillButton
            tone="tonal"
            icon="microphone-outline"
            label={translate('meetings.startVoice')}
            onPress={() => submitWithCamera(false)}
            style={styles.button}
          />
          <PillButton
            icon="video-outline"
            label={translate('meetings.startVideo')}
            onPress={() => submitWithCamera(true)}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </DialogFrame>
  );
}

export default StartMeetingDialog;
