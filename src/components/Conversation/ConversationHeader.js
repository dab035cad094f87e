import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { closeScreen, openScreen } from '../../navigation/navigationRef';
import {
  getChannelSubtitle,
  getChannelTitle,
  isPrivateChannel,
} from '../../utils/channels';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import ChannelIcon from '../Channels/ChannelIcon';
import IconAction from '../Controls/IconAction';
import PressableSurface from '../Controls/PressableSurface';
import ThemedText from '../Display/ThemedText';
import MeetingButton from '../Meetings/MeetingButton';

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: 12,
  },
  wideHeader: { minHeight: 68, paddingLeft: 18, paddingRight: 24 },
  heading: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.input,
  },
  wideHeading: { padding: 6 },
  titles: { flex: 1 },
  lastIcon: { marginRight: 8 },
});

/** The app bar of a conversation. Its title opens the channel's details. */
function ConversationHeader({ channel }) {
  const isWide = useWideLayout();
  const title = getChannelTitle(channel);
  const params = { channelId: channel.id };
  return (
    <View style={[styles.header, isWide && styles.wideHeader]}>
      {!isWide && (
        <IconAction
          icon="arrow-left"
          label={translate('common.back')}
          onPress={() => closeScreen()}
        />
      )}
      <PressableSurface
        isRow
        accessibilityHint={translate('conversation.openDetails')}
        onPress={() => openScreen('ChannelDetails', params)}
        style={[styles.heading, isWide && styles.wideHeading]}
      >
        {isWide && <ChannelIcon channel={channel} />}
        <View style={styles.titles}>
          <ThemedText variant="titleLarge" role="heading" numberOfLines={1}>
            {isWide || isPrivateChannel(channel) ? title : `# ${title}`}
          </ThemedText>
          <ThemedText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}
          >
            {getChannelSubtitle(channel)}
          </ThemedText>
        </View>
      </PressableSurface>
      {isWide && (
        <>
          <IconAction
            icon="pin-outline"
            iconSize={22}
            color="onSurfaceVariant"
            label={translate('pinnedMessages.title')}
            onPress={() => openScreen('PinnedMessages', params)}
          />
          <IconAction
            icon="magnify"
            iconSize={22}
            color="onSurfaceVariant"
            label={translate('messageSearch.inConversation')}
            onPress={() => openScreen('MessageSearch', params)}
            style={styles.lastIcon}
          />
        </>
      )}
      <MeetingButton channel={channel} />
    </View>
  );
}

export default memo(ConversationHeader);
