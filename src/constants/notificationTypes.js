function openWithRef(screen, paramName) {
  return ({ refId }) => ({ screen, params: { [paramName]: refId } });
}

function openFixed(screen, params) {
  return () => ({ screen, params });
}

function openMessage({ channelId, refId }) {
  return { screen: 'Conversation', params: { channelId, messageId: refId } };
}

function openOwnProfile(_notification, viewer) {
  return { screen: 'Profile', params: { profileId: viewer.id } };
}

const openPost = openWithRef('Post', 'postId');
const openEvent = openWithRef('EventDetail', 'eventId');
const openTicket = openWithRef('MyTicket', 'registrationId');
const openSupportTicket = openWithRef('SupportTicket', 'ticketId');

/**
 * How each type looks, and `getTarget(notification, viewer)`, the screen that it opens.
 *
 * `isPersonal` shows the actor's avatar. With `hasEnumSubject`, the subject selects the title.
 */
export const NOTIFICATION_TYPES = {
  mention: { icon: 'at', isPersonal: true, getTarget: openMessage },
  reply: { icon: 'reply', isPersonal: true, getTarget: openMessage },
  direct_message: {
    icon: 'chat',
    isPersonal: true,
    getTarget: openWithRef('Conversation', 'channelId'),
  },
  call: {
    icon: 'phone',
    isPersonal: true,
    getTarget: openWithRef('Meeting', 'channelId'),
  },
  friend_request: {
    icon: 'account-plus',
    isPersonal: true,
    getTarget: openWithRef('Profile', 'profileId'),
  },
  friend_accepted: {
    icon: 'account-check',
    isPersonal: true,
    getTarget: openWithRef('Profile', 'profileId'),
  },
  post_comment: { icon: 'comment', isPersonal: true, getTarget: openPost },
  thread_reply: {
    icon: 'forum',
    isPersonal: true,
    getTarget: openWithRef('Thread', 'threadId'),
  },
  application_approved: {
    icon: 'check-decagram-outline',
    tone: 'success',
    getTarget: openFixed('Home'),
  },
  application_rejected: {
    icon: 'account-cancel-outline',
    tone: 'neutral',
    getTarget: openFixed('Home'),
  },
  role_changed: {
    icon: 'shield-account-outline',
    hasEnumSubject: true,
    getTarget: openOwnProfile,
  },
  standing_changed: {
    icon: 'card-account-details-outline',
    hasEnumSubject: true,
    getTarget: openOwnProfile,
  },
  state_announcement: {
    icon: 'bullhorn-outline',
    tone: 'tertiary',
    getTarget: openPost,
  },
  state_event: {
    icon: 'calendar-star',
    tone: 'tertiary',
    getTarget: openEvent,
  },
  convention_published: {
    icon: 'podium',
    tone: 'tertiary',
    getTarget: openWithRef('Convention', 'conventionId'),
  },
  chapter_news: { icon: 'newspaper-variant-outline', getTarget: openPost },
  chapter_event: { icon: 'calendar-outline', getTarget: openEvent },
  event_changed: {
    icon: 'calendar-edit-outline',
    tone: 'warning',
    getTarget: openEvent,
  },
  event_cancelled: {
    icon: 'calendar-remove-outline',
    tone: 'error',
    getTarget: openEvent,
  },
  ticket_paid: {
    icon: 'ticket-confirmation-outline',
    tone: 'success',
    getTarget: openTicket,
  },
  ticket_refunded: {
    icon: 'cash-refund',
    tone: 'neutral',
    getTarget: openTicket,
  },
  report_outcome: {
    icon: 'flag-checkered',
    tone: 'neutral',
    hasEnumSubject: true,
    getTarget: openFixed('MyReports'),
  },
  support_reply: { icon: 'lifebuoy', getTarget: openSupportTicket },
  new_applicant: {
    icon: 'account-clock',
    isPersonal: true,
    getTarget: openFixed('Console', { tab: 'applicants' }),
  },
  new_report: {
    icon: 'flag-outline',
    tone: 'warning',
    getTarget: openWithRef('ReportCase', 'caseId'),
  },
  new_support_ticket: {
    icon: 'lifebuoy',
    isPersonal: true,
    getTarget: openSupportTicket,
  },
};
