import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useChannelMembers } from '../../api/channels';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { getChannelTitle, isPrivateChannel } from '../../utils/channels';
import { translate } from '../../utils/translation';
import CoverArt from '../Brand/CoverArt';
import IconAction from '../Controls/IconAction';
import PillButton from '../Controls/PillButton';
import PressableSurface from '../Controls/PressableSurface';
import MemberAvatar from '../Display/MemberAvatar';
import RoleTag from '../Display/RoleTag';
import ThemedText from '../Display/ThemedText';
import NextUpList from '../Events/NextUpList';
import ListSkeleton from '../Screens/ListSkeleton';
import RequestState from '../Screens/RequestState';
import SectionLabel from './SectionLabel';

const MAX_MEMBER_COUNT = 8;
// The cover that an applicant saw for the chapter.
const CHAPTER_COVER = { pattern: 'arches', palette: 'plum' };

const styles = StyleSheet.create({
  panel: { width: 288, borderLeftWidth: 1 },
  content: { paddingBottom: SCREEN_MARGIN },
  heading: {
    flexDirection: 'row',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    paddingTop: 12,
  },
  titles: { flex: 1, gap: 2, paddingTop: 4 },
  member: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  events: { marginTop: 14 },
  name: { flex: 1 },
  link: { alignSelf: 'flex-start', marginLeft: 2, marginTop: 4 },
});

function renderMember(profile) {
  return (
    <PressableSurface
      key={profile.id}
      isRow
      onPress={() => openScreen('Profile', { profileId: profile.id })}
      style={styles.member}
    >
      <MemberAvatar profile={profile} size={32} />
      <ThemedText weight="medium" numberOfLines={1} style={styles.name}>
        {profile.name}
      </ThemedText>
      <RoleTag role={profile.role} />
    </PressableSurface>
  );
}

/** The column beside a conversation on a laptop. */
function ChannelDetailsPanel({ channel }) {
  const { colors } = useTheme();
  const members = useChannelMembers(channel.id);

  function openDetails() {
    openScreen('ChannelDetails', { channelId: channel.id });
  }

  return (
    <View
      role="complementary"
      aria-label={translate('channelDetails.title')}
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <CoverArt
          id={channel.id}
          height={116}
          {...(channel.chapterId && CHAPTER_COVER)}
        />
        <View style={styles.heading}>
          <View style={styles.titles}>
            <ThemedText variant="titleLarge">
              {channel.chapterName ?? getChannelTitle(channel)}
            </ThemedText>
            <ThemedText variant="bodyMedium" color="onSurfaceVariant">
              {channel.description ||
                translate(`channels.kinds.${channel.kind}`)}
            </ThemedText>
          </View>
          <IconAction
            icon="cog-outline"
            iconSize={20}
            color="onSurfaceVariant"
            label={translate('channelDetails.settings')}
            onPress={openDetails}
          />
        </View>
        {!isPrivateChannel(channel) && (
          <NextUpList chapterId={channel.chapterId} style={styles.events} />
        )}
        <SectionLabel>
          {translate('channelDetails.membersHeading', {
            total: channel.memberCount.toLocaleString(),
          })}
        </SectionLabel>
        <RequestState
          isCompact
          query={members}
          skeleton={<ListSkeleton count={4} />}
        >
          {() => members.items.slice(0, MAX_MEMBER_COUNT).map(renderMember)}
        </RequestState>
        {channel.memberCount > MAX_MEMBER_COUNT && (
          <PillButton
            isSmall
            tone="link"
            label={translate('channelDetails.seeAllMembers')}
            onPress={openDetails}
            style={styles.link}
          />
        )}
      </ScrollView>
    </View>
  );
}

export default ChannelDetailsPanel;
