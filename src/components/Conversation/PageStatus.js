import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';

// The height is the same in every state, so that the messages below do not move.
const styles = StyleSheet.create({
  status: { minHeight: 40, alignItems: 'center', justifyContent: 'center' },
});

/** The end of the loaded messages: a spinner, or a button that loads the next page. */
function PageStatus({ loader: { hasPage, status, loadPage } }) {
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      {hasPage && status === 'loading' && (
        <ActivityIndicator
          color={colors.primary}
          aria-label={translate('common.loading')}
        />
      )}
      {hasPage && status !== 'loading' && (
        <PillButton
          isSmall
          tone="link"
          label={translate(
            status === 'failed' ? 'conversation.loadFailed' : 'common.loadMore'
          )}
          onPress={loadPage}
        />
      )}
    </View>
  );
}

export default PageStatus;
