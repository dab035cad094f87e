import { StyleSheet } from 'react-native';
import { useInvitations, useRevokeInvitation } from '../../api/roster';
import IconAction from '../../components/Controls/IconAction';
import MemberRow from '../../components/Lists/MemberRow';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { confirmAction, showSnackbar } from '../../stores/overlays';
import { formatDate } from '../../utils/time';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ list: { paddingTop: 8 } });

function describeInvitation({ email, chapterName, createdAt }) {
  const date = formatDate(createdAt);
  return `${email}\n${translate('invitations.detail', { chapterName, date })}`;
}

/** The imported people who have not signed up yet. */
function InvitationsScreen({ navigation, route }) {
  const chapterId = route.params?.chapterId;
  const query = useInvitations(chapterId);
  const revocation = useRevokeInvitation();

  function confirmRevocation({ id, name }) {
    confirmAction({
      title: translate('invitations.revokeTitle', { name }),
      message: translate('invitations.revokeMessage'),
      confirmLabel: translate('invitations.revoke'),
      isDestructive: true,
      async onConfirm() {
        await revocation.mutateAsync(id);
        showSnackbar(translate('invitations.revoked'));
      },
    });
  }

  return (
    <ScreenFrame
      background="surface"
      header={
        <ScreenHeader
          title={translate('invitations.title')}
          subtitle={translate('invitations.subtitle')}
        />
      }
    >
      <PagedList
        query={query}
        contentContainerStyle={styles.list}
        renderItem={(invitation) => (
          <MemberRow
            profile={invitation}
            subtitle={describeInvitation(invitation)}
            trailing={
              <IconAction
                icon="close"
                color="onSurfaceVariant"
                label={translate('invitations.revokeNamed', {
                  name: invitation.name,
                })}
                onPress={() => confirmRevocation(invitation)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="email-fast-outline"
            title={translate('invitations.emptyTitle')}
            message={translate('invitations.emptyMessage')}
            action={{
              icon: 'file-upload-outline',
              label: translate('roster.import'),
              onPress: () => navigation.navigate('RosterImport', { chapterId }),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}

export default InvitationsScreen;
