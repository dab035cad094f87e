import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/navigationRef';
import { formatAge } from '../../utils/time';
import { translate } from '../../utils/translation';
import MemberAvatar from '../Display/MemberAvatar';
import StatusTag from '../Display/StatusTag';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import SupportStatusTag from './SupportStatusTag';

const styles = StyleSheet.create({
  card: { gap: 4 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 4,
  },
  opener: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 6,
  },
  openerName: { flexShrink: 1 },
});

/** A ticket in a list. The officers' queue sets `showsOpener`. */
function SupportTicketCard({ ticket, showsOpener }) {
  const { opener } = ticket;
  return (
    <SurfaceCard
      style={styles.card}
      onPress={() => openScreen('SupportTicket', { ticketId: ticket.id })}
    >
      <View style={styles.header}>
        <SupportStatusTag status={ticket.status} />
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {formatAge(ticket.updatedAt)}
        </ThemedText>
      </View>
      <ThemedText variant="titleMedium" weight="bold">
        {ticket.subject}
      </ThemedText>
      <ThemedText
        variant="bodyMedium"
        color="onSurfaceVariant"
        numberOfLines={2}
      >
        {ticket.body.replace(/\s+/g, ' ')}
      </ThemedText>
      {showsOpener && (
        <View style={styles.opener}>
          <MemberAvatar profile={opener} size={24} />
          <ThemedText
            variant="labelLarge"
            numberOfLines={1}
            style={styles.openerName}
          >
            {`${opener.name} · ${opener.chapter.name}`}
          </ThemedText>
          {opener.status !== 'active' && (
            <StatusTag
              tone="neutral"
              label={translate(`support.openerStatuses.${opener.status}`)}
            />
          )}
        </View>
      )}
    </SurfaceCard>
  );
}

export default SupportTicketCard;
