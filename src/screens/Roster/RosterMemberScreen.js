import { StyleSheet, View } from 'react-native';
import { useMemberHistory, useRosterMember } from '../../api/roster';
import AuditEntryRow from '../../components/Administration/AuditEntryRow';
import PillButton from '../../components/Controls/PillButton';
import NoticeBanner from '../../components/Display/NoticeBanner';
import SectionHeader from '../../components/Display/SectionHeader';
import ThemedText from '../../components/Display/ThemedText';
import MemberActions from '../../components/Roster/MemberActions';
import MemberCard from '../../components/Roster/MemberCard';
import ListSkeleton from '../../components/Screens/ListSkeleton';
import PagedList from '../../components/Screens/PagedList';
import RequestState from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  emptyHistory: { paddingHorizontal: SCREEN_MARGIN },
});

function renderHeader(member) {
  return (
    <View style={styles.header}>
      <MemberCard member={member} />
      {member.status === 'suspended' && (
        <NoticeBanner
          tone="error"
          icon="cancel"
          title={translate('suspended.status')}
          message={member.statusReason}
        />
      )}
      <MemberActions member={member} />
      <SectionHeader title={translate('rosterMember.history')} />
    </View>
  );
}

/** A member's roster entry, with the leader's actions and the history of changes. */
function RosterMemberScreen({ navigation, route }) {
  const { profileId } = route.params;
  const memberQuery = useRosterMember(profileId);
  const history = useMemberHistory(profileId);

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={translate('rosterMember.title')}>
          {memberQuery.data?.status === 'active' && (
            <PillButton
              isSmall
              tone="link"
              label={translate('rosterMember.viewProfile')}
              onPress={() => navigation.navigate('Profile', { profileId })}
            />
          )}
        </ScreenHeader>
      }
    >
      <RequestState query={memberQuery}>
        {(member) => (
          <PagedList
            query={history}
            onRefresh={() =>
              Promise.all([memberQuery.refetch(), history.refetch()])
            }
            header={renderHeader(member)}
            skeleton={<ListSkeleton count={2} />}
            renderItem={(entry) => <AuditEntryRow entry={entry} />}
            emptyState={
              <ThemedText color="onSurfaceVariant" style={styles.emptyHistory}>
                {translate('rosterMember.emptyHistory')}
              </ThemedText>
            }
          />
        )}
      </RequestState>
    </ScreenFrame>
  );
}

export default RosterMemberScreen;
