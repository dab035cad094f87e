import { usePosts } from '../../api/posts';
import { useViewer } from '../../stores/session';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';
import EmptyState from '../Screens/EmptyState';
import PostList from './PostList';

/** A member's posts below `header`. A pull refreshes them, and also calls `onRefresh`. */
function ProfileFeedList({ profile, onRefresh, ...props }) {
  const query = usePosts({ scope: 'profile', authorId: profile.id });
  const isOwnFeed = useViewer().id === profile.id;
  return (
    <PostList
      isSection
      query={query}
      onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
      emptyState={
        <EmptyState
          isCompact
          title={translate('posts.profileEmpty.title')}
          message={translate(
            isOwnFeed ? 'posts.profileEmpty.own' : 'posts.profileEmpty.other',
            { name: getFirstName(profile.name) }
          )}
        />
      }
      {...props}
    />
  );
}

export default ProfileFeedList;
