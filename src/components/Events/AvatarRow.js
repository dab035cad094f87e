import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import MemberAvatar from '../Display/MemberAvatar';

const MAX_CIRCLE_COUNT = 3;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  overlapping: { marginLeft: -8 },
  vacancy: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADII.pill },
});

/** Up to three circles: `profiles`, then a dashed one for each of `vacancyCount`. */
function AvatarRow({ profiles, vacancyCount = 0, size = 24, isOverlapping }) {
  const { colors } = useTheme();
  const ring = { boxShadow: `0 0 0 2px ${colors.surface}` };
  const shownProfiles = profiles.slice(
    0,
    MAX_CIRCLE_COUNT - Math.min(vacancyCount, 1)
  );
  const dashedCount = Math.min(
    vacancyCount,
    MAX_CIRCLE_COUNT - shownProfiles.length
  );
  return (
    <View aria-hidden style={styles.row}>
      {shownProfiles.map((profile, index) => (
        <MemberAvatar
          key={profile.id}
          profile={profile}
          size={size}
          style={isOverlapping && index > 0 && [styles.overlapping, ring]}
        />
      ))}
      {Array.from({ length: dashedCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.vacancy,
            { width: size, height: size, borderColor: colors.outline },
          ]}
        />
      ))}
    </View>
  );
}

export default AvatarRow;
