import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { closeScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: 8,
    paddingVertical: 4,
  },
  withoutBackButton: { paddingLeft: SCREEN_MARGIN },
  text: { flex: 1 },
});

/** The app bar; `children` are its actions. `isTab` gives a large title and no back button. */
function ScreenHeader({
  title,
  subtitle,
  isTab,
  hasBackButton = !isTab,
  color = 'onSurface',
  onBack = closeScreen,
  children,
}) {
  return (
    <View style={[styles.header, !hasBackButton && styles.withoutBackButton]}>
      {hasBackButton && (
        <IconAction
          icon="arrow-left"
          label={translate('common.back')}
          color={color}
          onPress={() => onBack()}
        />
      )}
      <View style={styles.text}>
        {Boolean(title) && (
          <ThemedText
            variant={isTab ? 'headlineMedium' : 'titleLarge'}
            color={color}
            role="heading"
            numberOfLines={1}
          >
            {title}
          </ThemedText>
        )}
        {Boolean(subtitle) && (
          <ThemedText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}
          >
            {subtitle}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

export default ScreenHeader;
