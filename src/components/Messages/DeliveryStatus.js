import { StyleSheet, View } from 'react-native';
import { retryMessage } from '../../realtime/outboxSender';
import { useConnectionStore } from '../../stores/connection';
import { removeOutboxItem } from '../../stores/outbox';
import { describeError, translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginVertical: 4,
  },
});

function renderStatus(icon, color, text) {
  return (
    <View aria-live="polite" style={styles.status}>
      <GlyphIcon name={icon} size={14} color={color} />
      <ThemedText variant="labelMedium" color={color} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

/** Why an outbox item has not been delivered. While connected, its dimmed text is the only mark. */
function DeliveryStatus({ item: { clientId, errorCode } }) {
  const isConnected = useConnectionStore(
    (state) => state.socketStatus === 'connected'
  );
  if (!errorCode) {
    return isConnected
      ? null
      : renderStatus('clock-outline', 'warning', translate('messages.waiting'));
  }
  return (
    <>
      {renderStatus(
        'alert-circle-outline',
        'error',
        describeError({ code: errorCode })
      )}
      <View style={styles.actions}>
        <PillButton
          isSmall
          tone="tonal"
          icon="refresh"
          label={translate('common.retry')}
          onPress={() => retryMessage(clientId)}
        />
        <PillButton
          isSmall
          tone="neutral"
          label={translate('messages.discard')}
          onPress={() => removeOutboxItem(clientId)}
        />
      </View>
    </>
  );
}

export default DeliveryStatus;
