import { usePost } from '../../api/posts';
import EditorLoader from '../../components/Discussion/EditorLoader';
import PostForm from '../../components/Posts/PostForm';
import { translate } from '../../utils/translation';

function EditPostScreen({ route }) {
  const query = usePost(route.params.postId);
  return (
    <EditorLoader query={query} title={translate('posts.edit')}>
      {(post) => (
        <PostForm post={post} scope={post.scope} chapterId={post.chapterId} />
      )}
    </EditorLoader>
  );
}

export default EditPostScreen;
