import { useRosterSummary } from '../../api/roster';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import EmptyState from '../Screens/EmptyState';

/** Explains an empty roster: no match for `filter`, or a chapter with no members yet. */
function RosterEmptyState({ filter: { chapterId, ...criteria } }) {
  const invitedCount = useRosterSummary({ chapterId }).data?.invited;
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
  if (invitedCount > 0) {
    return (
      <EmptyState
        isCompact
        icon="email-fast-outline"
        title={translate('roster.awaitingTitle')}
        message={translate('roster.awaitingMessage', { count: invitedCount })}
        action={{
          label: translate('roster.viewInvitations'),
          onPress: () => openScreen('Invitations', { chapterId }),
        }}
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
