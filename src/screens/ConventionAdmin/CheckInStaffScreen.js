import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCheckInStaff, useSetCheckInStaff } from '../../api/checkIn';
import { useDirectory } from '../../api/directory';
import PillButton from '../../components/Controls/PillButton';
import SearchField from '../../components/Controls/SearchField';
import MemberRow from '../../components/Lists/MemberRow';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { SCREEN_MARGIN } from '../../constants/layout';
import { showErrorSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 8 },
});

/** Lists the staff, or while searching the members who can be added. */
function CheckInStaffScreen({ route }) {
  const { conventionId } = route.params;
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const directoryQuery = useDirectory({ query: searchText });
  const staffQuery = useCheckInStaff(conventionId);
  const setStaff = useSetCheckInStaff(conventionId);
  const staff = staffQuery.data?.items ?? [];
  const emptyKey = `checkInStaff.${searchText ? 'noMatch' : 'empty'}`;

  function renderMember(profile) {
    const isStaff = staff.some(({ id }) => id === profile.id);
    const action = isStaff ? 'remove' : 'add';
    return (
      <MemberRow
        profile={profile}
        subtitle={profile.chapter?.name}
        accessory={
          <PillButton
            isSmall
            tone={isStaff ? 'neutral' : 'tonal'}
            label={translate(`checkInStaff.${action}`)}
            aria-label={translate(`checkInStaff.${action}Member`, profile)}
            isBusy={
              setStaff.isPending && setStaff.variables.profileId === profile.id
            }
            onPress={() =>
              setStaff.mutate(
                { profileId: profile.id, isStaff: !isStaff },
                { onSuccess: () => setText(''), onError: showErrorSnackbar }
              )
            }
          />
        }
      />
    );
  }

  return (
    <ScreenFrame
      background="surface"
      header={
        <ScreenHeader
          title={translate('checkInStaff.title')}
          subtitle={translate('checkInStaff.subtitle')}
        />
      }
    >
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={translate('checkInStaff.search')}
        style={styles.search}
      />
      <PagedList
        query={searchText ? directoryQuery : staffQuery}
        items={searchText ? directoryQuery.items : staff}
        renderItem={renderMember}
        emptyState={
          <EmptyState
            icon={searchText ? 'magnify' : 'badge-account-outline'}
            title={translate(`${emptyKey}.title`)}
            message={translate(`${emptyKey}.message`)}
          />
        }
      />
    </ScreenFrame>
  );
}

export default CheckInStaffScreen;
