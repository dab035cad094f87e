import { useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useComments, useCreateComment, useLivePost } from '../../api/posts';
import { zCommentCreate } from '../../api/schemas.gen';
import DiscussionFrame from '../../components/Discussion/DiscussionFrame';
import { useChapterName } from '../../components/Hub/useChapterName';
import CommentCard from '../../components/Posts/CommentCard';
import PostCard from '../../components/Posts/PostCard';
import EmptyState from '../../components/Screens/EmptyState';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { translate } from '../../utils/translation';

function PostScreen({ route }) {
  const { postId } = route.params;
  const [isNewestFirst, setIsNewestFirst] = useState(false);
  const isFocused = useIsFocused();
  const postQuery = useLivePost(postId, isFocused);
  const commentQuery = useComments(postId, isNewestFirst);
  const creation = useCreateComment(postId);
  const chapterName = useChapterName(postQuery.data?.chapterId);

  // Another member's comment on a statewide post refetches the comments, but not the post.
  function renderPost(post) {
    const { isSuccess, hasNextPage, items } = commentQuery;
    const commentCount =
      isSuccess && !hasNextPage ? items.length : post.commentCount;
    return <PostCard isDetail post={{ ...post, commentCount }} />;
  }

  return (
    <DiscussionFrame
      header={
        <ScreenHeader
          title={translate(
            `posts.scopes.${postQuery.data?.scope ?? 'profile'}`
          )}
          subtitle={chapterName}
        />
      }
      subjectQuery={postQuery}
      renderSubject={renderPost}
      responseQuery={commentQuery}
      responseHeading={translate('comments.title')}
      renderResponse={(comment) => <CommentCard comment={comment} />}
      emptyState={
        <EmptyState
          isCompact
          icon="comment-outline"
          title={translate('comments.empty.title')}
          message={translate('comments.empty.message')}
        />
      }
      isNewestFirst={isNewestFirst}
      onOrderChange={setIsNewestFirst}
      composerProps={{
        placeholder: translate('comments.placeholder'),
        textSchema: zCommentCreate.shape.text,
      }}
      onSend={creation.mutateAsync}
    />
  );
}

export default PostScreen;
