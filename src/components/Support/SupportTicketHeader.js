import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import StatusTag from '../Display/StatusTag';
import ThemedText from '../Display/ThemedText';
import MemberRow from '../Lists/MemberRow';
import RowGroup from '../Lists/RowGroup';
import SupportMessage from './SupportMessage';
import SupportStatusTag from './SupportStatusTag';

const styles = StyleSheet.create({
  header: {
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: CARD_GAP,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  statusText: { flex: 1 },
});

/** A ticket's subject, status and first message. An officer also sees who opened it. */
function SupportTicketHeader({ ticket }) {
  const { opener, status } = ticket;
  const isOwn = opener.id === useViewer().id;
  const openRosterEntry =
    opener.approvedAt &&
    (() => openScreen('RosterMember', { profileId: opener.id }));

  return (
    <View style={styles.header}>
      <ThemedText variant="headlineSmall" role="heading">
        {ticket.subject}
      </ThemedText>
      <View style={styles.status}>
        <SupportStatusTag status={status} />
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          style={styles.statusText}
        >
          {translate(
            `support.${isOwn ? 'openerHints' : 'officerHints'}.${status}`
          )}
        </ThemedText>
      </View>
      {!isOwn && (
        <RowGroup>
          <MemberRow
            profile={opener}
            subtitle={`${opener.email}\n${opener.chapter.name}`}
            accessory={
              opener.status !== 'active' && (
                <StatusTag
                  tone="neutral"
                  label={translate(`support.openerStatuses.${opener.status}`)}
                />
              )
            }
            hasChevron={Boolean(openRosterEntry)}
            onPress={openRosterEntry}
          />
        </RowGroup>
      )}
      <SupportMessage
        message={{
          author: opener,
          fromOpener: true,
          text: ticket.body,
          createdAt: ticket.createdAt,
        }}
      />
    </View>
  );
}

export default SupportTicketHeader;
