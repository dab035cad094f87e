import { useBlockedProfiles } from '../../api/blocks';
import AsyncButton from '../../components/Controls/AsyncButton';
import MemberRow from '../../components/Lists/MemberRow';
import { unblockMember } from '../../components/Members/memberActions';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { translate } from '../../utils/translation';

function renderMember(profile) {
  return (
    <MemberRow
      profile={profile}
      accessory={
        <AsyncButton
          key={profile.id}
          isSmall
          tone="tonal"
          label={translate('blocks.unblock')}
          aria-label={translate('blocks.unblockNamed', { name: profile.name })}
          onPress={() => unblockMember(profile)}
        />
      }
    />
  );
}

function BlockedMembersScreen() {
  const query = useBlockedProfiles();
  return (
    <ScreenFrame
      background="surface"
      header={
        <ScreenHeader
          title={translate('blocks.title')}
          subtitle={translate('blocks.subtitle')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderMember}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title={translate('blocks.emptyTitle')}
            message={translate('blocks.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}

export default BlockedMembersScreen;
