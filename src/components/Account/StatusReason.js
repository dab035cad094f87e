import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import ThemedText from '../Display/ThemedText';

/** The leader's reason for the viewer's rejection or suspension. */
function StatusReason() {
  return (
    <>
      <ThemedText variant="labelSmall" color="onSurfaceVariant">
        {translate('rejected.reason')}
      </ThemedText>
      <ThemedText selectable>{useViewer().statusReason}</ThemedText>
    </>
  );
}

export default StatusReason;
