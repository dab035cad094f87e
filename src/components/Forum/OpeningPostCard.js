import { StyleSheet } from 'react-native';
import { useDeleteThread, useModerateThread } from '../../api/forum';
import { closeScreen, openScreen } from '../../navigation/navigationRef';
import { showActionSheet, showErrorSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import AuthorLine from '../Discussion/AuthorLine';
import { listEntryDetails } from '../Discussion/entryDetails';
import {
  buildDeleteAction,
  buildEditAction,
  useEntryActions,
} from '../Discussion/useEntryActions';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import LinkedText from '../Media/LinkedText';
import ThreadTags from './ThreadTags';

const styles = StyleSheet.create({ card: { gap: 10 } });

/** The title and body of a thread, above its replies. */
function OpeningPostCard({ thread }) {
  const canModerate = isStateOfficer(useViewer());
  const moderation = useModerateThread(thread.id);
  const deletion = useDeleteThread(thread.id);
  const { buildCopyAction, buildShareAction, buildReportAction } =
    useEntryActions();

  function moderateThread(values) {
    moderation.mutate(values, { onError: showErrorSnackbar });
  }

  async function deleteThread() {
    await deletion.mutateAsync();
    closeScreen();
  }

  function showOptions() {
    showActionSheet({
      actions: [
        thread.canEdit &&
          buildEditAction(() =>
            openScreen('EditThread', { threadId: thread.id })
          ),
        canModerate && {
          icon: thread.pinned ? 'pin-off-outline' : 'pin-outline',
          label: translate(thread.pinned ? 'forum.unpin' : 'forum.pin'),
          onPress: () => moderateThread({ pinned: !thread.pinned }),
        },
        canModerate && {
          icon: thread.locked ? 'lock-open-variant-outline' : 'lock-outline',
          label: translate(thread.locked ? 'forum.unlock' : 'forum.lock'),
          onPress: () => moderateThread({ locked: !thread.locked }),
        },
        buildCopyAction(thread.body),
        buildShareAction(`threads/${thread.id}`),
        buildReportAction('thread', thread, closeScreen),
        thread.canDelete &&
          buildDeleteAction('forum.threadDeletion', deleteThread),
      ],
    });
  }

  return (
    <SurfaceCard style={styles.card}>
      <ThreadTags thread={thread} />
      <ThemedText variant="headlineSmall" role="heading">
        {thread.title}
      </ThemedText>
      <AuthorLine
        author={thread.author}
        details={listEntryDetails(thread)}
        optionsLabel={translate('forum.threadOptions')}
        onShowOptions={showOptions}
      />
      <LinkedText selectable text={thread.body} />
    </SurfaceCard>
  );
}

export default OpeningPostCard;
