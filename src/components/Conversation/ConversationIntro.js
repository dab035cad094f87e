import { StyleSheet, View } from 'react-native';
import { useChannel } from '../../api/channels';
import { SCREEN_MARGIN } from '../../constants/layout';
import { getChannelTitle, isPrivateChannel } from '../../utils/channels';
import { translate } from '../../utils/translation';
import ChannelIcon from '../Channels/ChannelIcon';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  intro: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  title: { marginTop: 8 },
});

/** What precedes the first message of a conversation. */
function ConversationIntro({ channelId }) {
  const channel = useChannel(channelId);
  if (!channel) {
    return null;
  }
  const isPrivate = isPrivateChannel(channel);
  return (
    <View style={styles.intro}>
      <ChannelIcon channel={channel} size={56} />
      <ThemedText variant="headlineSmall" style={styles.title}>
        {translate(
          `conversation.start.${isPrivate ? channel.kind : 'channel'}Title`,
          { name: getChannelTitle(channel) }
        )}
      </ThemedText>
      <ThemedText color="onSurfaceVariant">
        {channel.description ||
          translate(
            `conversation.start.${isPrivate ? channel.kind : 'channel'}`
          )}
      </ThemedText>
    </View>
  );
}

export default ConversationIntro;
