import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChannelMembers } from '../../api/channels';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import IconAction from '../Controls/IconAction';
import SearchField from '../Controls/SearchField';
import MemberRow from '../Lists/MemberRow';
import RowWithActions from '../Lists/RowWithActions';
import EmptyState from '../Screens/EmptyState';
import PagedList from '../Screens/PagedList';
import { confirmMemberRemoval } from './channelActions';
import SectionLabel from './SectionLabel';

const MIN_SEARCHABLE_COUNT = 10;

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
});

/** The searchable members of `channel`, below `header`. A group's creator can remove them. */
function ChannelMemberList({ channel, header }) {
  const viewer = useViewer();
  const [searchText, setSearchText] = useState('');
  const query = useChannelMembers(
    channel.id,
    useDebouncedValue(searchText.trim())
  );
  const creatorId = channel.kind === 'group' ? channel.createdBy : null;

  function renderMember(profile) {
    const { id, name } = profile;
    const removeButton = creatorId === viewer.id && id !== viewer.id && (
      <IconAction
        icon="account-minus-outline"
        color="onSurfaceVariant"
        size={40}
        label={translate('channelDetails.removeNamed', { name })}
        onPress={() => confirmMemberRemoval(channel, profile)}
      />
    );
    return (
      <RowWithActions actions={removeButton}>
        <MemberRow
          profile={profile}
          subtitle={id === creatorId && translate('channelDetails.creator')}
          onPress={() => openScreen('Profile', { profileId: id })}
        />
      </RowWithActions>
    );
  }

  return (
    <PagedList
      isSection
      query={query}
      renderItem={renderMember}
      header={
        <>
          {header}
          <SectionLabel>
            {translate('channelDetails.membersHeading', {
              total: channel.memberCount.toLocaleString(),
            })}
          </SectionLabel>
          {(channel.memberCount >= MIN_SEARCHABLE_COUNT ||
            searchText !== '') && (
            <SearchField
              isOutlined
              value={searchText}
              onChangeText={setSearchText}
              placeholder={translate('channelDetails.searchMembers')}
              style={styles.search}
            />
          )}
        </>
      }
      emptyState={
        <EmptyState
          isCompact
          icon="account-search-outline"
          title={translate('directory.emptyTitle')}
          message={translate('directory.emptyMessage')}
        />
      }
    />
  );
}

export default ChannelMemberList;
