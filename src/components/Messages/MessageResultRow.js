import { StyleSheet } from 'react-native';
import { useChannel } from '../../api/channels';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openMessage } from '../../navigation/openMessage';
import { getChannelLabel } from '../../utils/messageText';
import { formatCompactTime } from '../../utils/time';
import PressableSurface from '../Controls/PressableSurface';
import ThemedText from '../Display/ThemedText';
import MessageSummary from './MessageSummary';

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});

/** A search match or a pinned message, which opens in its conversation. */
function MessageResultRow({ message, query, showsChannel }) {
  const channel = useChannel(message.channelId);
  return (
    <PressableSurface
      isRow
      onPress={() => openMessage(message)}
      style={styles.row}
    >
      {showsChannel && channel && (
        <ThemedText variant="labelMedium" color="primary" numberOfLines={1}>
          {getChannelLabel(channel)}
        </ThemedText>
      )}
      <MessageSummary
        message={message}
        query={query}
        numberOfLines={4}
        formatSentAt={formatCompactTime}
      />
    </PressableSurface>
  );
}

export default MessageResultRow;
