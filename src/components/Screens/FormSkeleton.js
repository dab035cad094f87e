import { StyleSheet } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import FormCard from '../Forms/FormCard';
import SkeletonBlock from './SkeletonBlock';
import SkeletonPulse from './SkeletonPulse';

const styles = StyleSheet.create({
  form: { padding: SCREEN_MARGIN },
  fields: { gap: 22 },
});

/** The loading state of a form. */
function FormSkeleton() {
  return (
    <SkeletonPulse style={styles.form}>
      <FormCard style={styles.fields}>
        <SkeletonBlock height={52} radius={RADII.input} />
        <SkeletonBlock height={168} radius={RADII.input} />
        <SkeletonBlock height={48} />
      </FormCard>
    </SkeletonPulse>
  );
}

export default FormSkeleton;
