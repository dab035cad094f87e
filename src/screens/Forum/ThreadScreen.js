import { useState } from 'react';
import {
  useCreateReply,
  useReplies,
  useThread,
  useThreadVisit,
} from '../../api/forum';
import { zForumReplyContent } from '../../api/schemas.gen';
import DiscussionFrame from '../../components/Discussion/DiscussionFrame';
import OpeningPostCard from '../../components/Forum/OpeningPostCard';
import ReplyCard from '../../components/Forum/ReplyCard';
import EmptyState from '../../components/Screens/EmptyState';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { translate } from '../../utils/translation';

function ThreadScreen({ route }) {
  const { threadId } = route.params;
  const [isNewestFirst, setIsNewestFirst] = useState(false);
  const threadQuery = useThread(threadId);
  const replyQuery = useReplies(threadId, isNewestFirst);
  const creation = useCreateReply(threadId);
  const { canReply, replyCount } = threadQuery.data ?? {};
  useThreadVisit(threadId);

  return (
    <DiscussionFrame
      header={
        <ScreenHeader
          title={translate('forum.thread')}
          subtitle={translate('forum.title')}
        />
      }
      subjectQuery={threadQuery}
      renderSubject={(thread) => <OpeningPostCard thread={thread} />}
      responseQuery={replyQuery}
      responseHeading={
        replyCount
          ? translate('forum.replyCount', { count: replyCount })
          : translate('forum.replies')
      }
      renderResponse={(reply) => <ReplyCard reply={reply} />}
      emptyState={
        <EmptyState
          isCompact
          icon="forum-outline"
          title={translate('forum.noReplies.title')}
          message={translate(
            canReply ? 'forum.noReplies.message' : 'forum.noReplies.locked'
          )}
        />
      }
      isNewestFirst={isNewestFirst}
      onOrderChange={setIsNewestFirst}
      composerProps={{
        placeholder: translate('forum.replyPlaceholder'),
        textSchema: zForumReplyContent.shape.body,
        closedMessage: canReply ? undefined : translate('errors.thread_locked'),
      }}
      onSend={creation.mutateAsync}
    />
  );
}

export default ThreadScreen;
