import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import SurfaceCard from '../Display/SurfaceCard';
import SkeletonBlock from '../Screens/SkeletonBlock';
import SkeletonPulse from '../Screens/SkeletonPulse';

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
  },
  card: { width: '100%', maxWidth: 420, gap: 12 },
  people: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 20,
    marginVertical: 32,
  },
});

/** The loading state of LobbyCard. */
function LobbySkeleton() {
  return (
    <SkeletonPulse style={styles.frame}>
      <SurfaceCard style={styles.card}>
        <View style={styles.people}>
          {[0, 1, 2].map((index) => (
            <SkeletonBlock key={index} width={56} height={56} />
          ))}
        </View>
        <SkeletonBlock height={48} />
        <SkeletonBlock height={48} />
      </SurfaceCard>
    </SkeletonPulse>
  );
}

export default LobbySkeleton;
