import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useGroupMemberIds } from '../../api/channels';
import { addGroupMembers } from '../../api/channelWrites';
import LoadedScreen from '../../components/Screens/LoadedScreen';
import AsyncButton from '../../components/Controls/AsyncButton';
import MemberPicker from '../../components/Members/MemberPicker';
import ScreenFooter from '../../components/Screens/ScreenFooter';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ button: { flex: 1 } });

function AddGroupMembersScreen({ route }) {
  const { channelId } = route.params;
  const query = useGroupMemberIds(channelId);
  const [selection, setSelection] = useState([]);
  const title = translate('channelDetails.addPeople');
  const count = selection.length;

  async function addSelection() {
    await addGroupMembers(
      channelId,
      selection.map((profile) => profile.id)
    );
    showSnackbar(translate('channelDetails.added', { count }));
    closeScreen();
  }

  return (
    <LoadedScreen query={query} title={title}>
      {(memberIds) => (
        <ScreenFrame
          background="surface"
          header={
            <ScreenHeader
              title={title}
              subtitle={translate('channelDetails.addSubtitle')}
            />
          }
          footer={
            <ScreenFooter>
              <AsyncButton
                label={translate('channelDetails.add', { count })}
                disabled={count === 0}
                onPress={addSelection}
                style={styles.button}
              />
            </ScreenFooter>
          }
        >
          <MemberPicker
            selection={selection}
            onChange={setSelection}
            memberIds={memberIds}
          />
        </ScreenFrame>
      )}
    </LoadedScreen>
  );
}

export default AddGroupMembersScreen;
