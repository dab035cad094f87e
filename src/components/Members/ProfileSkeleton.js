import { StyleSheet, View } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import SkeletonBlock from '../Screens/SkeletonBlock';
import SkeletonPulse from '../Screens/SkeletonPulse';

const styles = StyleSheet.create({
  skeleton: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  buttons: { flexDirection: 'row', gap: 8, marginTop: 8 },
  button: { flex: 1 },
});

function ProfileSkeleton() {
  return (
    <SkeletonPulse style={styles.skeleton}>
      <SkeletonBlock height={120} radius={RADII.card} />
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
