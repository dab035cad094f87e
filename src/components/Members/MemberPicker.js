import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDirectory } from '../../api/directory';
import { SCREEN_MARGIN } from '../../constants/layout';
import { showErrorSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { MAX_GROUP_SIZE } from '../../utils/channels';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import CheckboxIcon from '../Controls/CheckboxIcon';
import ChipRow from '../Controls/ChipRow';
import PillButton from '../Controls/PillButton';
import SearchField from '../Controls/SearchField';
import MemberRow from '../Lists/MemberRow';
import EmptyState from '../Screens/EmptyState';
import PagedList from '../Screens/PagedList';
import { describeMembership } from './memberText';

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
  disabled: { opacity: 0.6 },
});

/**
 * Picks members from a directory search into `selection`, a list of profiles. `memberIds` holds those
 * already in the group.
 */
function MemberPicker({ selection, onChange, memberIds }) {
  const viewer = useViewer();
  const [searchText, setSearchText] = useState('');
  const query = useDirectory({ query: useDebouncedValue(searchText.trim()) });

  function unselectProfile(profile) {
    onChange(selection.filter(({ id }) => id !== profile.id));
  }

  function selectProfile(profile) {
    if (memberIds.length + selection.length >= MAX_GROUP_SIZE) {
      showErrorSnackbar({ code: 'group_full' });
      return;
    }
    onChange([...selection, profile]);
    setSearchText('');
  }

  function renderMember(profile) {
    const isMember = memberIds.includes(profile.id);
    const isSelected = selection.some(({ id }) => id === profile.id);
    return (
      <MemberRow
        role="checkbox"
        aria-label={profile.name}
        aria-checked={isSelected || isMember}
        disabled={isMember}
        profile={profile}
        subtitle={
          isMember
            ? translate('channelDetails.alreadyMember')
            : describeMembership(profile)
        }
        trailing={<CheckboxIcon isChecked={isSelected || isMember} />}
        onPress={() => (isSelected ? unselectProfile : selectProfile)(profile)}
        style={isMember && styles.disabled}
      />
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={translate('directory.search')}
        style={styles.search}
      />
      {selection.length > 0 && (
        <ChipRow>
          {[...selection].reverse().map((profile) => (
            <PillButton
              key={profile.id}
              isSmall
              tone="tonal"
              icon="close"
              label={profile.name}
              aria-label={translate('newConversation.unselectNamed', {
                name: profile.name,
              })}
              onPress={() => unselectProfile(profile)}
            />
          ))}
        </ChipRow>
      )}
      <PagedList
        query={query}
        items={query.items.filter(({ id }) => id !== viewer.id)}
        renderItem={renderMember}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={translate('directory.emptyTitle')}
            message={translate('directory.emptyMessage')}
          />
        }
      />
    </>
  );
}

export default MemberPicker;
