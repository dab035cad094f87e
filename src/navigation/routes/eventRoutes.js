import AttendeesScreen from '../../screens/Events/AttendeesScreen';
import ChapterQrCodeScreen from '../../screens/Events/ChapterQrCodeScreen';
import EventDetailScreen from '../../screens/Events/EventDetailScreen';
import EventEditorScreen from '../../screens/Events/EventEditorScreen';
import EventsScreen from '../../screens/Events/EventsScreen';
import MyReportsScreen from '../../screens/Moderation/MyReportsScreen';
import ReportCaseScreen from '../../screens/Moderation/ReportCaseScreen';
import { ACCESS } from '../access';

export const EVENT_ROUTES = [
  { name: 'Events', component: EventsScreen, path: 'events' },
  {
    name: 'EventDetail',
    component: EventDetailScreen,
    path: 'events/:eventId',
  },
  {
    name: 'EventAttendees',
    component: AttendeesScreen,
    path: 'events/:eventId/attendees',
  },
  {
    name: 'EventEditor',
    component: EventEditorScreen,
    path: 'event-editor/:eventId?',
    access: ACCESS.leader,
  },
  {
    name: 'ChapterQrCode',
    component: ChapterQrCodeScreen,
    path: 'chapter-code/:chapterId?',
  },
  {
    name: 'MyReports',
    component: MyReportsScreen,
    path: 'me/reports',
    tabName: 'More',
  },
  {
    name: 'ReportCase',
    component: ReportCaseScreen,
    path: 'reports/:caseId',
    tabName: 'More',
    access: ACCESS.leader,
  },
];
