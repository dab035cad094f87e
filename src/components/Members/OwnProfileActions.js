import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import ButtonRow from '../Controls/ButtonRow';
import PillButton from '../Controls/PillButton';

const styles = StyleSheet.create({
  button: { paddingHorizontal: 12 },
});

function OwnProfileActions() {
  return (
    <ButtonRow>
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
    </ButtonRow>
  );
}

export default OwnProfileActions;
