import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import SkeletonBlock from '../Screens/SkeletonBlock';
import SkeletonPulse from '../Screens/SkeletonPulse';

const styles = StyleSheet.create({
  skeleton: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  avatar: { marginTop: -56, marginLeft: 12, borderWidth: 4 },
  buttons: { flexDirection: 'row', gap: 8, marginTop: 8 },
  button: { flex: 1 },
});

function ProfileSkeleton() {
  const { colors } = useTheme();
  return (
    <SkeletonPulse style={styles.skeleton}>
      <SkeletonBlock height={120} radius={RADII.card} />
      <SkeletonBlock
        width={88}
        height={88}
        style={[styles.avatar, { borderColor: colors.surface }]}
      />
      <SkeletonBlock width="55%" height={22} />
      <SkeletonBlock width="70%" />
      <SkeletonBlock width="90%" />
      <View style={styles.buttons}>
        <SkeletonBlock height={48} style={styles.button} />
        <SkeletonBlock height={48} style={styles.button} />
      </View>
    </SkeletonPulse>
  );
}

export default ProfileSkeleton;
