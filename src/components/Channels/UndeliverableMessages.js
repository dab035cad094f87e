import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { useOutboxStore } from '../../stores/outbox';
import { getProfileSummary } from '../../stores/profiles';
import { formatPlainText } from '../../utils/messageText';
import { translate } from '../../utils/translation';
import ListRow from '../Lists/ListRow';
import UnsentActionSheet from '../Messages/UnsentActionSheet';

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
  },
});

/** Refused messages whose conversation is no longer among `channels`, so no other screen shows them. */
function UndeliverableMessages({ channels }) {
  const { colors } = useTheme();
  const [selectedItem, setSelectedItem] = useState(null);
  const refusedItems = useOutboxStore(
    useShallow(({ items }) =>
      items.filter(
        ({ errorCode, channelId }) =>
          errorCode && !channels.some(({ id }) => id === channelId)
      )
    )
  );
  return (
    <>
      {refusedItems.map((item) => (
        <ListRow
          key={item.clientId}
          isDestructive
          hasChevron
          icon="alert-circle-outline"
          title={translate('messages.undeliverable')}
          subtitle={
            formatPlainText(item.text, getProfileSummary) ||
            translate('messages.photo')
          }
          onPress={() => setSelectedItem(item)}
          style={[styles.row, { backgroundColor: colors.errorContainer }]}
        />
      ))}
      {selectedItem && (
        <UnsentActionSheet
          item={selectedItem}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </>
  );
}

export default UndeliverableMessages;
