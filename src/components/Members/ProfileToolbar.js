import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '../../constants/layout';
import { closeScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import IconAction from '../Controls/IconAction';

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', top: 0, left: 0, right: 0 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingTop: 10,
  },
  wideButtons: { paddingHorizontal: 28, paddingTop: 28 },
});

/** Back and the menu, fixed above a profile. A scrim keeps the status bar legible on any banner. */
function ProfileToolbar({ onMenuPress }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useWideLayout();
  const buttonProps = { fill: 'surface', size: 40, style: FLOATING_SHADOW };
  return (
    <View pointerEvents="box-none" style={styles.toolbar}>
      {!isWide && (
        <View
          style={{ height: insets.top, backgroundColor: colors.backdrop }}
        />
      )}
      <View
        pointerEvents="box-none"
        style={[styles.buttons, isWide && styles.wideButtons]}
      >
        <IconAction
          {...buttonProps}
          icon="arrow-left"
          label={translate('common.back')}
          onPress={() => closeScreen()}
        />
        <IconAction
          {...buttonProps}
          icon="dots-horizontal"
          label={translate('profile.options')}
          onPress={onMenuPress}
        />
      </View>
    </View>
  );
}

export default ProfileToolbar;
