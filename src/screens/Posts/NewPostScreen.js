import PostForm from '../../components/Posts/PostForm';
import { useViewer } from '../../stores/session';
import { isLeader } from '../../utils/members';

function NewPostScreen({ route }) {
  const viewer = useViewer();
  const { scope, chapterId = viewer.chapterId } = route.params ?? {};
  const isNews = isLeader(viewer) && (scope === 'chapter' || scope === 'state');
  return <PostForm scope={isNews ? scope : 'profile'} chapterId={chapterId} />;
}

export default NewPostScreen;
