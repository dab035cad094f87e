import { StyleSheet } from 'react-native';
import { FORM_MAX_WIDTH, RADII, SCREEN_MARGIN } from '../../constants/layout';
import SkeletonBlock from './SkeletonBlock';
import SkeletonPulse from './SkeletonPulse';

const styles = StyleSheet.create({
  form: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    gap: 22,
    padding: SCREEN_MARGIN,
  },
});

/** The loading state of a form. */
function FormSkeleton() {
  return (
    <SkeletonPulse style={styles.form}>
      <SkeletonBlock height={52} radius={RADII.input} />
      <SkeletonBlock height={168} radius={RADII.input} />
      <SkeletonBlock height={48} />
    </SkeletonPulse>
  );
}

export default FormSkeleton;
