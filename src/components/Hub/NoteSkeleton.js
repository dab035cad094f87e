import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import SkeletonBlock from '../Screens/SkeletonBlock';
import SkeletonPulse from '../Screens/SkeletonPulse';

const LINE_WIDTHS = ['100%', '94%', '58%', '97%', '100%', '90%', '42%'];

const styles = StyleSheet.create({
  skeleton: { gap: 14, padding: SCREEN_MARGIN },
  title: { marginBottom: 20 },
});

function NoteSkeleton() {
  return (
    <SkeletonPulse style={styles.skeleton}>
      <SkeletonBlock width="45%" height={10} />
      <SkeletonBlock width="70%" height={24} style={styles.title} />
      {LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock key={index} width={width} />
      ))}
    </SkeletonPulse>
  );
}

export default NoteSkeleton;
