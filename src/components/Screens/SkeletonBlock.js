import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';

/** One gray shape of a skeleton. */
function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = RADII.pill,
  style,
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.outlineVariant,
        },
        style,
      ]}
    />
  );
}

export default SkeletonBlock;
