import { Pressable, StyleSheet, View } from 'react-native';
import { useDeletePost, usePostLike } from '../../api/posts';
import { closeScreen, openScreen } from '../../navigation/navigationRef';
import { showActionSheet } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import AuthorLine from '../Discussion/AuthorLine';
import { listEntryDetails } from '../Discussion/entryDetails';
import {
  buildDeleteAction,
  buildEditAction,
  useEntryActions,
} from '../Discussion/useEntryActions';
import SurfaceCard from '../Display/SurfaceCard';
import LinkedText from '../Media/LinkedText';
import TappableImage from '../Media/TappableImage';
import CountButton from './CountButton';

const FEED_LINE_COUNT = 8;

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 2 },
  body: { gap: 12, marginTop: 8 },
  counts: { flexDirection: 'row', marginLeft: -8, marginTop: 2 },
});

/** A post in a feed, where it opens its own screen, or with `isDetail` on that screen. */
function PostCard({ post, isDetail }) {
  const { liked, likeCount, toggleLike } = usePostLike(post);
  const deletion = useDeletePost();
  const { buildCopyAction, buildShareAction, buildReportAction } =
    useEntryActions();
  const openPost = () => openScreen('Post', { postId: post.id });
  const Container = isDetail ? View : Pressable;

  async function deletePost() {
    await deletion.mutateAsync(post.id);
    if (isDetail) {
      closeScreen();
    }
  }

  function showOptions() {
    showActionSheet({
      actions: [
        post.canEdit &&
          buildEditAction(() => openScreen('EditPost', { postId: post.id })),
        buildCopyAction(post.text),
        buildShareAction(`posts/${post.id}`),
        buildReportAction('post', post, isDetail ? closeScreen : undefined),
        post.canDelete && buildDeleteAction('posts.deletion', deletePost),
      ],
    });
  }

  return (
    <SurfaceCard isPadded={false}>
      {/* Screen readers and keyboards open the post through its comment button. */}
      <Container
        {...(!isDetail && {
          accessible: false,
          tabIndex: -1,
          onPress: openPost,
        })}
        style={styles.content}
      >
        <AuthorLine
          author={post.author}
          details={listEntryDetails(post)}
          optionsLabel={translate('posts.options')}
          onShowOptions={showOptions}
        />
        <View style={styles.body}>
          {post.text !== '' && (
            <LinkedText
              text={post.text}
              numberOfLines={isDetail ? undefined : FEED_LINE_COUNT}
            />
          )}
          {post.image && <TappableImage isFullSize image={post.image} />}
        </View>
        <View style={styles.counts}>
          <CountButton
            icon={liked ? 'heart' : 'heart-outline'}
            color={liked ? 'primary' : 'onSurfaceVariant'}
            count={likeCount}
            aria-label={translate(liked ? 'posts.unlike' : 'posts.like', {
              count: likeCount,
            })}
            onPress={toggleLike}
          />
          <CountButton
            icon="comment-outline"
            count={post.commentCount}
            aria-label={translate('posts.commentCount', {
              count: post.commentCount,
            })}
            disabled={isDetail}
            onPress={openPost}
          />
        </View>
      </Container>
    </SurfaceCard>
  );
}

export default PostCard;
