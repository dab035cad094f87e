import { StyleSheet } from 'react-native';
import { useChannel } from '../../api/channels';
import { openMessage } from '../../navigation/openMessage';
import { getChannelLabel } from '../../utils/messageText';
import { formatCompactTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import MessageSummary from './MessageSummary';

const styles = StyleSheet.create({
  card: { gap: 10 },
});

/** A search match or a pinned message, which opens in its conversation. */
function MessageResultRow({ message, query, showsChannel }) {
  const channel = useChannel(message.channelId);
  return (
    <SurfaceCard onPress={() => openMessage(message)} style={styles.card}>
      {showsChannel && channel && (
        <ThemedText variant="labelMedium" color="primary" numberOfLines={1}>
          {channel.kind === 'dm'
            ? translate('messageSearch.directMessage', {
                name: getChannelLabel(channel),
              })
            : getChannelLabel(channel)}
        </ThemedText>
      )}
      <MessageSummary
        message={message}
        query={query}
        numberOfLines={4}
        formatSentAt={formatCompactTime}
      />
    </SurfaceCard>
  );
}

export default MessageResultRow;
