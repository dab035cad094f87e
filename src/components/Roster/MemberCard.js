import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../utils/time';
import { translate } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import MemberAvatar from '../Display/MemberAvatar';
import RoleTag from '../Display/RoleTag';
import StandingTag from '../Display/StandingTag';
import StatusTag from '../Display/StatusTag';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginBottom: 6,
  },
  identity: { flex: 1, gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  factText: { flexShrink: 1, minWidth: 0 },
});

/** What leaders know about a member: role, standing and contact details. */
function MemberCard({ member }) {
  const { gradYear } = member;
  const textsByIcon = {
    'email-outline': member.email,
    'school-outline': [
      member.chapter.name,
      gradYear && translate('members.classOf', { year: gradYear }),
    ]
      .filter(Boolean)
      .join(' · '),
    'calendar-check-outline': translate('rosterMember.since', {
      date: formatDate(member.approvedAt),
    }),
  };

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <MemberAvatar profile={member} size={56} />
        <View style={styles.identity}>
          <ThemedText variant="titleLarge">{member.name}</ThemedText>
          <View style={styles.tags}>
            <RoleTag role={member.role} />
            {member.holdsPresidency && member.role === 'state_officer' && (
              <RoleTag role="chapter_president" />
            )}
            <StandingTag standing={member.standing} />
            {!member.emailConfirmed && (
              <StatusTag
                tone="neutral"
                label={translate('rosterMember.unconfirmed')}
              />
            )}
          </View>
        </View>
      </View>
      {Object.entries(textsByIcon).map(([icon, text]) => (
        <View key={icon} style={styles.fact}>
          <GlyphIcon name={icon} size={20} />
          <ThemedText selectable variant="bodyMedium" style={styles.factText}>
            {text}
          </ThemedText>
        </View>
      ))}
    </SurfaceCard>
  );
}

export default MemberCard;
