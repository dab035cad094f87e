import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import SkeletonBlock from './SkeletonBlock';
import SkeletonPulse from './SkeletonPulse';

const CODE_SIZE = 240;

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
});

/** The loading state of a screen that presents a QR code. */
function QrCodeSkeleton() {
  return (
    <SkeletonPulse style={styles.page}>
      <SkeletonBlock width={180} height={24} />
      <SkeletonBlock
        width={CODE_SIZE}
        height={CODE_SIZE}
        radius={RADII.sheet}
      />
      <SkeletonBlock width={140} />
    </SkeletonPulse>
  );
}

export default QrCodeSkeleton;
