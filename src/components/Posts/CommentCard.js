import { useDeleteComment } from '../../api/posts';
import { showActionSheet } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import ResponseCard from '../Discussion/ResponseCard';
import {
  buildDeleteAction,
  useEntryActions,
} from '../Discussion/useEntryActions';

function CommentCard({ comment }) {
  const deletion = useDeleteComment();
  const { buildCopyAction, buildReportAction } = useEntryActions();

  function showOptions() {
    showActionSheet({
      actions: [
        buildCopyAction(comment.text),
        buildReportAction('comment', comment),
        comment.canDelete &&
          buildDeleteAction('comments.deletion', () =>
            deletion.mutateAsync(comment.id)
          ),
      ],
    });
  }

  return (
    <ResponseCard
      entry={comment}
      text={comment.text}
      optionsLabel={translate('comments.options')}
      onShowOptions={showOptions}
    />
  );
}

export default CommentCard;
