import PagedList from '../Screens/PagedList';
import PostCard from './PostCard';

function renderPost(post) {
  return <PostCard post={post} />;
}

/** A PagedList of a `usePosts` query. */
function PostList(props) {
  return <PagedList isCards renderItem={renderPost} {...props} />;
}

export default PostList;
