import { StyleSheet, View } from 'react-native';
import { buildApiUrl } from '../../api/client';
import { closeScreen } from '../../navigation/navigationRef';
import { formatDateRangeWithYear } from '../../utils/convention';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import { useShareActions } from '../Media/useShareActions';

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});

/** Back and Share, over the convention's hero. */
function ConventionToolbar({ convention, style }) {
  const { shareText } = useShareActions();

  function shareConvention() {
    const url = buildApiUrl('/app/convention', { conventionId: convention.id });
    shareText(
      `${convention.title}\n${formatDateRangeWithYear(convention)} · ${convention.location}\n${url}`
    );
  }

  return (
    <View pointerEvents="box-none" style={[styles.toolbar, style]}>
      <IconAction
        icon="arrow-left"
        label={translate('common.back')}
        fill="surface"
        size={40}
        onPress={() => closeScreen()}
      />
      {convention.published && (
        <IconAction
          icon="share-variant-outline"
          label={translate('convention.share')}
          fill="surface"
          size={40}
          iconSize={22}
          onPress={shareConvention}
        />
      )}
    </View>
  );
}

export default ConventionToolbar;
