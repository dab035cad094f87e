import AdministrationScreen from '../../screens/Administration/AdministrationScreen';
import AuditLogScreen from '../../screens/Administration/AuditLogScreen';
import ChapterEditorScreen from '../../screens/Administration/ChapterEditorScreen';
import ChapterListScreen from '../../screens/Administration/ChapterListScreen';
import FederationSettingsScreen from '../../screens/Administration/FederationSettingsScreen';
import ConsoleScreen from '../../screens/Console/ConsoleScreen';
import InvitationsScreen from '../../screens/Roster/InvitationsScreen';
import RosterImportScreen from '../../screens/Roster/RosterImportScreen';
import RosterMemberScreen from '../../screens/Roster/RosterMemberScreen';
import NewSupportTicketScreen from '../../screens/Support/NewSupportTicketScreen';
import SupportScreen from '../../screens/Support/SupportScreen';
import SupportTicketScreen from '../../screens/Support/SupportTicketScreen';
import { ACCESS } from '../access';

export const CONSOLE_ROUTES = [
  {
    name: 'Console',
    component: ConsoleScreen,
    path: 'console/:tab?',
    access: ACCESS.leader,
  },
  {
    name: 'RosterMember',
    component: RosterMemberScreen,
    path: 'roster/members/:profileId',
    access: ACCESS.leader,
  },
  {
    name: 'RosterImport',
    component: RosterImportScreen,
    path: 'roster/import',
    access: ACCESS.leader,
  },
  {
    name: 'Invitations',
    component: InvitationsScreen,
    path: 'roster/invitations',
    access: ACCESS.leader,
  },
  {
    name: 'Support',
    component: SupportScreen,
    path: 'support',
    access: ACCESS.signedIn,
  },
  {
    name: 'NewSupportTicket',
    component: NewSupportTicketScreen,
    path: 'support/new',
    access: ACCESS.signedIn,
  },
  {
    name: 'SupportTicket',
    component: SupportTicketScreen,
    path: 'support/:ticketId',
    access: ACCESS.signedIn,
  },
  {
    name: 'Administration',
    component: AdministrationScreen,
    path: 'administration',
    access: ACCESS.stateOfficer,
  },
  {
    name: 'FederationSettings',
    component: FederationSettingsScreen,
    path: 'administration/settings',
    access: ACCESS.stateOfficer,
  },
  {
    name: 'ChapterList',
    component: ChapterListScreen,
    path: 'administration/chapters',
    access: ACCESS.stateOfficer,
  },
  {
    name: 'ChapterEditor',
    component: ChapterEditorScreen,
    path: 'administration/chapter/:chapterId?',
    access: ACCESS.stateOfficer,
  },
  {
    name: 'AuditLog',
    component: AuditLogScreen,
    path: 'administration/audit-log',
    access: ACCESS.stateOfficer,
  },
];
