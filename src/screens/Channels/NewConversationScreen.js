import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createGroup, openDirectMessage } from '../../api/channelWrites';
import { zGroupUpdate } from '../../api/schemas.gen';
import PillButton from '../../components/Controls/PillButton';
import FormError from '../../components/Forms/FormError';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import { useDiscardGuard } from '../../components/Forms/useDiscardGuard';
import MemberPicker from '../../components/Members/MemberPicker';
import ScreenFooter from '../../components/Screens/ScreenFooter';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { useViewer } from '../../stores/session';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ form: { flex: 1, gap: 12 } });

function getSubmitLabel(selection) {
  if (selection.length > 1) {
    return translate('newConversation.createGroup', {
      count: selection.length + 1,
    });
  }
  return selection.length === 1
    ? translate('newConversation.messageNamed', {
        name: getFirstName(selection[0].name),
      })
    : translate('newConversation.pickSomeone');
}

/** Opens the DM with one picked member, or creates a group of several. */
function NewConversationScreen({ navigation }) {
  const viewer = useViewer();
  const [selection, setSelection] = useState([]);
  const isGroup = selection.length > 1;
  const form = useApiForm({
    schema: zGroupUpdate,
    defaultValues: { name: '' },
    async onSubmit({ name }) {
      const profileIds = selection.map((profile) => profile.id);
      const channel = isGroup
        ? await createGroup({ name, profileIds })
        : await openDirectMessage(profileIds[0]);
      navigation.replace('Conversation', { channelId: channel.id });
    },
  });
  useDiscardGuard(form, isGroup);

  function changeSelection(profiles) {
    form.clearErrors();
    if (profiles.length === 0) {
      form.reset();
    }
    setSelection(profiles);
  }

  const footer = (
    <ScreenFooter>
      <View style={styles.form}>
        {(isGroup || form.formState.errors.name) && (
          <TextField
            form={form}
            name="name"
            label={translate('newConversation.groupName')}
          />
        )}
        <FormError form={form} />
        <PillButton
          label={getSubmitLabel(selection)}
          disabled={selection.length === 0}
          isBusy={form.formState.isSubmitting}
          onPress={form.submit}
        />
      </View>
    </ScreenFooter>
  );

  return (
    <ScreenFrame
      background="surface"
      header={
        <ScreenHeader
          title={translate('channels.newMessage')}
          subtitle={translate('newConversation.subtitle')}
        />
      }
      footer={footer}
    >
      <MemberPicker
        selection={selection}
        onChange={changeSelection}
        memberIds={[viewer.id]}
      />
    </ScreenFrame>
  );
}

export default NewConversationScreen;
