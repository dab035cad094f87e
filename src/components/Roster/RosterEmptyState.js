import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import EmptyState from '../Screens/EmptyState';

/** Explains an empty roster: no match for `filter`, or a chapter with no members yet. */
function RosterEmptyState({ filter: { chapterId, ...criteria } }) {
  if (Object.values(criteria).some(Boolean)) {
    return (
      <EmptyState
        isCompact
        icon="magnify"
        title={translate('roster.noMatchTitle')}
        message={translate('roster.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      title={translate('roster.emptyTitle')}
      message={translate('roster.emptyMessage')}
      action={{
        icon: 'file-upload-outline',
        label: translate('roster.import'),
        onPress: () => openScreen('RosterImport', { chapterId }),
      }}
    />
  );
}

export default RosterEmptyState;
