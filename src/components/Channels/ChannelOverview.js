import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { getChannelSubtitle, getChannelTitle } from '../../utils/channels';
import { translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';
import ThemedText from '../Display/ThemedText';
import ChannelIcon from './ChannelIcon';
import ChannelSettings from './ChannelSettings';

const styles = StyleSheet.create({
  overview: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
  identity: { alignItems: 'center', gap: 4, paddingVertical: 8 },
  tile: { borderRadius: 22 },
  title: { marginTop: 8, textAlign: 'center' },
  centered: { textAlign: 'center' },
});

/** The top of Channel details: what the channel is, and what the viewer can do with it. */
function ChannelOverview({ channel }) {
  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <ChannelIcon channel={channel} size={72} tileStyle={styles.tile} />
        <ThemedText variant="headlineSmall" role="heading" style={styles.title}>
          {getChannelTitle(channel)}
        </ThemedText>
        <ThemedText
          variant="bodyMedium"
          color="onSurfaceVariant"
          style={styles.centered}
        >
          {getChannelSubtitle(channel)}
        </ThemedText>
        {channel.description !== '' && (
          <ThemedText style={styles.centered}>{channel.description}</ThemedText>
        )}
      </View>
      {channel.archived && (
        <NoticeBanner
          icon="archive-outline"
          message={translate('channelDetails.archivedNotice')}
        />
      )}
      <ChannelSettings channel={channel} />
    </View>
  );
}

export default ChannelOverview;
