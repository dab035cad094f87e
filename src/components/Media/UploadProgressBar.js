import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';

const MIN_VISIBLE_PERCENT = 4;

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});

/** `progress` runs from 0 to 1. */
function UploadProgressBar({ progress, style }) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('media.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.outlineVariant }, style]}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%`,
            backgroundColor: colors.primary,
          },
        ]}
      />
    </View>
  );
}

export default UploadProgressBar;
