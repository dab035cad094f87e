import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, paddingHorizontal: 12 },
});

function OwnProfileActions() {
  return (
    <View style={styles.buttons}>
      <PillButton
        icon="plus"
        label={translate('profile.post')}
        onPress={() => openScreen('PostEditor', { scope: 'profile' })}
        style={styles.button}
      />
      <PillButton
        tone="tonal"
        icon="pencil-outline"
        label={translate('editProfile.title')}
        onPress={() => openScreen('EditProfile')}
        style={styles.button}
      />
    </View>
  );
}

export default OwnProfileActions;
