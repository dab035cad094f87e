import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRegistrations } from '../../api/registrations';
import { zRegistrationFilter } from '../../api/schemas.gen';
import { SCREEN_MARGIN } from '../../constants/layout';
import { formatPrice } from '../../utils/convention';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useWideLayout } from '../../utils/useWideLayout';
import ChipRow from '../Controls/ChipRow';
import FilterChip from '../Controls/FilterChip';
import SearchField from '../Controls/SearchField';
import RegistrationTag from '../Convention/RegistrationTag';
import MemberRow from '../Lists/MemberRow';
import RowColumns from '../Lists/RowColumns';
import EmptyState from '../Screens/EmptyState';
import PagedList from '../Screens/PagedList';
import RegistrationDialog from './RegistrationDialog';

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginTop: 12, marginBottom: 4 },
});

function describeTicket({ ticketName, priceCents }) {
  return `${ticketName} · ${formatPrice(priceCents)}`;
}

function getRowProps(registration, isWide) {
  const { chapterName } = registration;
  const ticket = describeTicket(registration);
  const tag = <RegistrationTag registration={registration} />;
  return isWide
    ? {
        subtitle: chapterName,
        accessory: <RowColumns text={ticket}>{tag}</RowColumns>,
      }
    : {
        subtitle: [ticket, chapterName].filter(Boolean).join(' · '),
        accessory: tag,
      };
}

function RegistrationList({ conventionId, initialText = '' }) {
  const isWide = useWideLayout();
  const [text, setText] = useState(initialText);
  const [status, setStatus] = useState('all');
  const [openedRegistration, setOpenedRegistration] = useState(null);
  const searchText = useDebouncedValue(text.trim());
  const query = useRegistrations(conventionId, { status, query: searchText });
  const emptyKey = `registrations.empty.${searchText ? 'search' : status}`;
  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={translate('registrations.search')}
        style={styles.search}
      />
      <ChipRow>
        {zRegistrationFilter.options.map((option) => (
          <FilterChip
            key={option}
            label={translate(`registrations.filters.${option}`)}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipRow>
      <PagedList
        query={query}
        renderItem={(registration) => (
          <MemberRow
            profile={registration.profile}
            {...getRowProps(registration, isWide)}
            onPress={() => setOpenedRegistration(registration)}
          />
        )}
        emptyState={
          <EmptyState
            icon={searchText ? 'magnify' : 'ticket-outline'}
            title={translate(`${emptyKey}.title`)}
            message={translate(`${emptyKey}.message`)}
          />
        }
      />
      {openedRegistration && (
        <RegistrationDialog
          registration={openedRegistration}
          onClose={() => setOpenedRegistration(null)}
        />
      )}
    </>
  );
}

export default RegistrationList;
