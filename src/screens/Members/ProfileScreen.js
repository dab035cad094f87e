import { StyleSheet } from 'react-native';
import { buildApiUrl } from '../../api/client';
import { useProfile } from '../../api/directory';
import SectionHeader from '../../components/Display/SectionHeader';
import { useShareActions } from '../../components/Media/useShareActions';
import {
  confirmBlock,
  confirmFriendRemoval,
  getBlockAction,
} from '../../components/Members/memberActions';
import MemberProfileActions from '../../components/Members/MemberProfileActions';
import OwnProfileActions from '../../components/Members/OwnProfileActions';
import OwnProfileCards from '../../components/Members/OwnProfileCards';
import ProfileHeader from '../../components/Members/ProfileHeader';
import ProfileSkeleton from '../../components/Members/ProfileSkeleton';
import ProfileToolbar from '../../components/Members/ProfileToolbar';
import { openReportSheet } from '../../components/Moderation/reportSheet';
import ProfileFeedList from '../../components/Posts/ProfileFeedList';
import LoadedScreen from '../../components/Screens/LoadedScreen';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import { SCREEN_MARGIN } from '../../constants/layout';
import { closeScreen, openScreen } from '../../navigation/navigationRef';
import { showActionSheet } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { canLeadChapter } from '../../utils/members';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';

const styles = StyleSheet.create({
  postsHeader: { paddingHorizontal: SCREEN_MARGIN, marginTop: 4 },
});

function listOwnActions() {
  return [
    {
      icon: 'cog-outline',
      label: translate('profile.settings'),
      onPress: () => openScreen('Settings'),
    },
  ];
}

/** The report hides the profile and its Block action from the viewer, so blocking is offered now. */
function closeReportedProfile(member) {
  closeScreen();
  if (!member.blocked) {
    confirmBlock(member);
  }
}

function listMemberActions(member, viewer) {
  return [
    canLeadChapter(viewer, member.chapterId) && {
      icon: 'clipboard-account-outline',
      label: translate('profile.rosterEntry'),
      onPress: () => openScreen('RosterMember', { profileId: member.id }),
    },
    member.friendship === 'friends' && {
      icon: 'account-minus-outline',
      label: translate('friends.remove'),
      onPress: () => confirmFriendRemoval(member),
    },
    {
      icon: 'flag-outline',
      label: translate('profile.report'),
      onPress: () =>
        openReportSheet({
          targetType: 'profile',
          targetId: member.id,
          onReported: () => closeReportedProfile(member),
        }),
    },
    getBlockAction(member, member.blocked),
  ];
}

/** A member's profile and feed. The viewer's own comes from the session, so it opens offline. */
function ProfileScreen({ route }) {
  const { profileId } = route.params;
  const viewer = useViewer();
  const isWide = useWideLayout();
  const { copyText } = useShareActions();
  const isOwn = profileId === viewer.id;
  const query = useProfile(profileId, { enabled: !isOwn });

  function showMenu(profile) {
    showActionSheet({
      title: profile.name,
      actions: [
        {
          icon: 'link-variant',
          label: translate('profile.copyLink'),
          onPress: () => copyText(buildApiUrl(`/app/members/${profile.id}`)),
        },
        ...(isOwn ? listOwnActions() : listMemberActions(profile, viewer)),
      ],
    });
  }

  function renderProfile(profile) {
    const header = (
      <>
        <ProfileHeader profile={profile}>
          {isOwn ? (
            <OwnProfileActions />
          ) : (
            <MemberProfileActions member={profile} />
          )}
        </ProfileHeader>
        {isOwn && <OwnProfileCards profile={profile} />}
        <SectionHeader
          title={translate('profile.posts')}
          style={styles.postsHeader}
        />
      </>
    );
    return (
      <ScreenFrame key={profile.id} hasArtworkTop={!isWide}>
        <ProfileFeedList
          profile={profile}
          header={header}
          onRefresh={isOwn ? undefined : query.refetch}
        />
        <ProfileToolbar onMenuPress={() => showMenu(profile)} />
      </ScreenFrame>
    );
  }

  return isOwn ? (
    renderProfile(viewer)
  ) : (
    <LoadedScreen
      query={query}
      title={translate('profile.title')}
      skeleton={<ProfileSkeleton />}
    >
      {renderProfile}
    </LoadedScreen>
  );
}

export default ProfileScreen;
