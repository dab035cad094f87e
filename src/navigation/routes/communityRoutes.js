import EditThreadScreen from '../../screens/Forum/EditThreadScreen';
import ForumCategoriesScreen from '../../screens/Forum/ForumCategoriesScreen';
import ForumScreen from '../../screens/Forum/ForumScreen';
import NewThreadScreen from '../../screens/Forum/NewThreadScreen';
import ThreadScreen from '../../screens/Forum/ThreadScreen';
import HomeScreen from '../../screens/Home/HomeScreen';
import ChapterHubScreen from '../../screens/Hub/ChapterHubScreen';
import EditNoteScreen from '../../screens/Hub/EditNoteScreen';
import EditResourceScreen from '../../screens/Hub/EditResourceScreen';
import NewNoteScreen from '../../screens/Hub/NewNoteScreen';
import NewResourceScreen from '../../screens/Hub/NewResourceScreen';
import NoteScreen from '../../screens/Hub/NoteScreen';
import MoreScreen from '../../screens/More/MoreScreen';
import AnnouncementsScreen from '../../screens/Posts/AnnouncementsScreen';
import EditPostScreen from '../../screens/Posts/EditPostScreen';
import NewPostScreen from '../../screens/Posts/NewPostScreen';
import PostScreen from '../../screens/Posts/PostScreen';
import { ACCESS } from '../access';

export const COMMUNITY_ROUTES = [
  { name: 'Home', component: HomeScreen, path: '' },
  { name: 'More', component: MoreScreen, path: 'more' },
  {
    name: 'Announcements',
    component: AnnouncementsScreen,
    path: 'announcements',
  },
  { name: 'PostEditor', component: NewPostScreen, path: 'posts/new' },
  {
    name: 'Post',
    component: PostScreen,
    path: 'posts/:postId',
    getId: ({ params }) => params.postId,
  },
  { name: 'EditPost', component: EditPostScreen, path: 'posts/:postId/edit' },
  { name: 'ChapterHub', component: ChapterHubScreen, path: 'hub/:section?' },
  {
    name: 'NewNote',
    component: NewNoteScreen,
    path: 'notes/new/:chapterId',
    access: ACCESS.leader,
  },
  { name: 'Note', component: NoteScreen, path: 'notes/:noteId' },
  {
    name: 'EditNote',
    component: EditNoteScreen,
    path: 'notes/:noteId/edit',
    access: ACCESS.leader,
  },
  {
    name: 'NewResource',
    component: NewResourceScreen,
    path: 'resources/new/:chapterId',
    access: ACCESS.leader,
  },
  {
    name: 'EditResource',
    component: EditResourceScreen,
    path: 'resources/:resourceId/edit',
    access: ACCESS.leader,
  },
  { name: 'Forum', component: ForumScreen, path: 'forum' },
  {
    name: 'ForumCategories',
    component: ForumCategoriesScreen,
    path: 'forum/categories',
    access: ACCESS.stateOfficer,
  },
  { name: 'NewThread', component: NewThreadScreen, path: 'threads/new' },
  {
    name: 'Thread',
    component: ThreadScreen,
    path: 'threads/:threadId',
    getId: ({ params }) => params.threadId,
  },
  {
    name: 'EditThread',
    component: EditThreadScreen,
    path: 'threads/:threadId/edit',
  },
];
