/**
 * Everything that Home and More open. An entry's label is `catalog.entries.<key>`, and `isAvailable`
 * is a predicate of the viewer and the current convention. `getParams(convention, badgeCount)`
 * replaces `params` where they depend on those.
 */
import { isLeader, isStateOfficer } from '../utils/members';

function linkHubSection(section) {
  return { screenName: 'ChapterHub', params: { section } };
}

function linkConsoleTab(tab) {
  return { screenName: 'Console', params: { tab } };
}

function linkConventionManagement(screenName) {
  return {
    screenName,
    getParams: (convention) => ({ conventionId: convention.id }),
    isAvailable: (viewer, convention) =>
      isStateOfficer(viewer) && Boolean(convention),
  };
}

export const CATALOG_ENTRIES = {
  news: { icon: 'newspaper-variant-outline', ...linkHubSection('news') },
  notes: { icon: 'note-text-outline', ...linkHubSection('notes') },
  resources: { icon: 'folder-outline', ...linkHubSection('resources') },
  roster: {
    icon: 'clipboard-account-outline',
    ...linkHubSection('roster'),
    isAvailable: isLeader,
  },
  tabling: {
    icon: 'table-furniture',
    screenName: 'Events',
    params: { filter: 'tabling' },
  },
  convention: { icon: 'bank-outline', screenName: 'Convention' },
  ticket: { icon: 'ticket-confirmation-outline', screenName: 'MyTicket' },
  forum: { icon: 'forum-outline', screenName: 'Forum' },
  friends: {
    icon: 'account-heart-outline',
    screenName: 'Friends',
    getParams: (_convention, badgeCount) => ({
      tab: badgeCount > 0 ? 'incoming' : 'friends',
    }),
  },
  applicants: {
    icon: 'account-check-outline',
    ...linkConsoleTab('applicants'),
    isAvailable: isLeader,
  },
  standing: {
    icon: 'shield-check-outline',
    ...linkConsoleTab('roster'),
    isAvailable: isLeader,
  },
  reports: {
    icon: 'flag-outline',
    ...linkConsoleTab('reports'),
    isAvailable: isLeader,
  },
  newEvent: {
    icon: 'calendar-plus-outline',
    screenName: 'EventEditor',
    isAvailable: isLeader,
  },
  supportQueue: {
    icon: 'lifebuoy',
    ...linkConsoleTab('support'),
    isAvailable: isStateOfficer,
  },
  roles: {
    icon: 'account-star-outline',
    ...linkConsoleTab('roles'),
    isAvailable: isStateOfficer,
  },
  conventions: {
    icon: 'calendar-star-outline',
    screenName: 'ConventionList',
    isAvailable: isStateOfficer,
  },
  administration: {
    icon: 'tune-variant',
    screenName: 'Administration',
    isAvailable: isStateOfficer,
  },
  notifications: { icon: 'bell-outline', screenName: 'Notifications' },
  announcements: { icon: 'bullhorn-outline', screenName: 'Announcements' },
  checkIn: {
    icon: 'qrcode-scan',
    screenName: 'CheckIn',
    isAvailable: (_viewer, convention) => Boolean(convention?.canCheckIn),
  },
  agenda: {
    icon: 'calendar-text-outline',
    screenName: 'Agenda',
    isAvailable: (_viewer, convention) => Boolean(convention),
  },
  registrations: {
    icon: 'ticket-account',
    ...linkConventionManagement('Registrations'),
  },
  checkInStaff: {
    icon: 'badge-account-outline',
    ...linkConventionManagement('CheckInStaff'),
  },
  rosterImport: {
    icon: 'file-upload-outline',
    screenName: 'RosterImport',
    isAvailable: isLeader,
  },
  invitations: {
    icon: 'email-fast-outline',
    screenName: 'Invitations',
    isAvailable: isLeader,
  },
  joinCode: { icon: 'qrcode', screenName: 'ChapterQrCode' },
  myReports: { icon: 'flag-outline', screenName: 'MyReports' },
  support: { icon: 'help-circle-outline', screenName: 'Support' },
};

// Home and each section of More show as many of their available entries as fit one row.
export const SHORTCUT_COUNT = 5;
export const SECTION_ENTRY_COUNT = 4;

export const SHORTCUT_KEYS = [
  'notes',
  'resources',
  'forum',
  'tabling',
  'applicants',
  'ticket',
];

export const CATALOG_SECTIONS = [
  {
    key: 'chapter',
    tone: 'tonal',
    screenName: 'ChapterHub',
    entryKeys: ['news', 'notes', 'resources', 'roster', 'tabling'],
  },
  {
    key: 'statewide',
    tone: 'success',
    screenName: 'Directory',
    entryKeys: ['convention', 'ticket', 'forum', 'friends'],
  },
  {
    key: 'console',
    tone: 'tertiary',
    screenName: 'Console',
    entryKeys: ['applicants', 'standing', 'reports', 'newEvent'],
  },
  {
    key: 'stateOffice',
    tone: 'warning',
    screenName: 'Administration',
    entryKeys: ['supportQueue', 'roles', 'conventions', 'administration'],
  },
];

// The rows below the sections of More, one card for each group.
export const ROW_GROUPS = [
  ['notifications', 'support', 'announcements', 'myReports'],
  [
    'agenda',
    'checkIn',
    'registrations',
    'checkInStaff',
    'joinCode',
    'rosterImport',
    'invitations',
  ],
];
