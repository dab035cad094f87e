import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { getDisplayName } from '../../utils/members';
import { formatDayAndTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import IconTile from '../Display/IconTile';
import { TONES_BY_STANDING } from '../Display/StandingTag';
import ThemedText from '../Display/ThemedText';

// Keyed by an action, or by its first word.
const TILES = {
  application: { icon: 'account-check-outline', tone: 'success' },
  application_rejected: { icon: 'account-remove-outline', tone: 'neutral' },
  chapter: { icon: 'school-outline' },
  check: { icon: 'qrcode-scan' },
  convention: { icon: 'ticket-outline' },
  email: { icon: 'email-check-outline' },
  emoji: { icon: 'emoticon-outline' },
  invitation: { icon: 'account-check-outline', tone: 'success' },
  member_moved: { icon: 'swap-horizontal' },
  member_reinstated: { icon: 'account-reactivate-outline', tone: 'success' },
  member_suspended: { icon: 'cancel', tone: 'error' },
  message: { icon: 'message-minus-outline', tone: 'warning' },
  payment: { icon: 'cash', tone: 'success' },
  presidency: { icon: 'gavel', tone: 'tertiary' },
  report: { icon: 'flag-outline', tone: 'warning' },
  role: { icon: 'account-star-outline', tone: 'tertiary' },
  roster: { icon: 'file-upload-outline' },
};

// Actions whose `detail` is an enum value, with the scope that translates it.
const DETAIL_SCOPES = { role_changed: 'roles', standing_changed: 'standings' };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});

function getTile({ action, detail }) {
  if (action === 'standing_changed') {
    const tone = TONES_BY_STANDING[detail];
    return { icon: 'card-account-details-outline', tone };
  }
  return (
    TILES[action] ?? TILES[action.split('_')[0]] ?? { icon: 'cog-outline' }
  );
}

function describeAction({ action, detail }) {
  const scope = DETAIL_SCOPES[action];
  return translate(`audit.actions.${action}`, {
    detail: scope ? translate(`${scope}.${detail}`) : detail,
    defaultValue: action,
  });
}

/** One leader action. `showsSubject` names the member that it concerns, if they still exist. */
function AuditEntryRow({ entry, showsSubject }) {
  const description = describeAction(entry);
  const subjectName = showsSubject && entry.subject?.name;
  return (
    <View accessible style={styles.row}>
      <IconTile {...getTile(entry)} />
      <View style={styles.text}>
        <ThemedText variant="titleSmall">
          {subjectName || description}
        </ThemedText>
        {Boolean(subjectName) && (
          <ThemedText variant="bodyMedium">{description}</ThemedText>
        )}
        {entry.note !== '' && (
          <ThemedText variant="bodyMedium" color="onSurfaceVariant">
            {translate('audit.note', { note: entry.note })}
          </ThemedText>
        )}
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {translate('audit.byline', {
            name: getDisplayName(entry.actor),
            time: formatDayAndTime(entry.createdAt),
          })}
        </ThemedText>
      </View>
    </View>
  );
}

export default AuditEntryRow;
