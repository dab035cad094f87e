import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAuditLog } from '../../api/administration';
import AuditEntryRow from '../../components/Administration/AuditEntryRow';
import ChipRow from '../../components/Controls/ChipRow';
import FilterChip from '../../components/Controls/FilterChip';
import SearchField from '../../components/Controls/SearchField';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const CATEGORIES = [
  null,
  'members',
  'roles',
  'moderation',
  'convention',
  'settings',
];

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
});

/** Every leader action, newest first. */
function AuditLogScreen() {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(null);
  const query = useDebouncedValue(searchText.trim());
  const log = useAuditLog({ query, category });
  const emptyScope = query || category ? 'audit.noMatch' : 'audit.empty';

  return (
    <ScreenFrame
      background="surface"
      header={
        <ScreenHeader
          title={translate('audit.title')}
          subtitle={translate('audit.subtitle')}
        />
      }
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={translate('audit.search')}
        style={styles.search}
      />
      <ChipRow>
        {CATEGORIES.map((option) => (
          <FilterChip
            key={String(option)}
            label={translate(`audit.categories.${option ?? 'all'}`)}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipRow>
      <PagedList
        query={log}
        renderItem={(entry) => <AuditEntryRow showsSubject entry={entry} />}
        emptyState={
          <EmptyState
            icon="history"
            title={translate(`${emptyScope}.title`)}
            message={translate(`${emptyScope}.message`)}
          />
        }
      />
    </ScreenFrame>
  );
}

export default AuditLogScreen;
