import { useDeleteReply, useUpdateReply } from '../../api/forum';
import { zForumReplyContent } from '../../api/schemas.gen';
import { confirmAction, showActionSheet } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import ResponseCard from '../Discussion/ResponseCard';
import {
  buildDeleteAction,
  buildEditAction,
  useEntryActions,
} from '../Discussion/useEntryActions';

function ReplyCard({ reply }) {
  const update = useUpdateReply();
  const deletion = useDeleteReply();
  const { buildCopyAction, buildReportAction } = useEntryActions();

  function editReply() {
    confirmAction({
      title: translate('forum.editReply'),
      input: {
        label: translate('forum.replyField'),
        schema: zForumReplyContent.shape.body,
        defaultValue: reply.body,
        lineCount: 5,
      },
      confirmLabel: translate('common.save'),
      onConfirm: (body) => update.mutateAsync({ replyId: reply.id, body }),
    });
  }

  function showOptions() {
    showActionSheet({
      actions: [
        reply.canEdit && buildEditAction(editReply),
        buildCopyAction(reply.body),
        buildReportAction('reply', reply),
        reply.canDelete &&
          buildDeleteAction('forum.replyDeletion', () =>
            deletion.mutateAsync(reply.id)
          ),
      ],
    });
  }

  return (
    <ResponseCard
      entry={reply}
      text={reply.body}
      optionsLabel={translate('forum.replyOptions')}
      onShowOptions={showOptions}
    />
  );
}

export default ReplyCard;
