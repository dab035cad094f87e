"""The toggle that controls each notification type."""

from rostrum.notifications.models import NotificationCategory, NotificationKind

TYPES_BY_CATEGORY = {
    NotificationCategory.MESSAGES: [
        NotificationKind.MENTION,
        NotificationKind.REPLY,
        NotificationKind.DIRECT_MESSAGE,
        NotificationKind.CALL,
    ],
    NotificationCategory.SOCIAL: [
        NotificationKind.FRIEND_REQUEST,
        NotificationKind.FRIEND_ACCEPTED,
        NotificationKind.POST_COMMENT,
        NotificationKind.THREAD_REPLY,
    ],
    NotificationCategory.MEMBERSHIP: [
        NotificationKind.APPLICATION_APPROVED,
        NotificationKind.APPLICATION_REJECTED,
        NotificationKind.ROLE_CHANGED,
        NotificationKind.STANDING_CHANGED,
    ],
    NotificationCategory.STATE: [
        NotificationKind.STATE_ANNOUNCEMENT,
        NotificationKind.STATE_EVENT,
        NotificationKind.CONVENTION_PUBLISHED,
    ],
    NotificationCategory.CHAPTER: [NotificationKind.CHAPTER_NEWS, NotificationKind.CHAPTER_EVENT],
    NotificationCategory.SIGN_UPS: [
        NotificationKind.EVENT_CHANGED,
        NotificationKind.EVENT_CANCELLED,
        NotificationKind.TICKET_PAID,
        NotificationKind.TICKET_REFUNDED,
    ],
    NotificationCategory.OUTCOMES: [
        NotificationKind.REPORT_OUTCOME,
        NotificationKind.SUPPORT_REPLY,
    ],
    NotificationCategory.LEADERSHIP: [
        NotificationKind.NEW_APPLICANT,
        NotificationKind.NEW_REPORT,
        NotificationKind.NEW_SUPPORT_TICKET,
    ],
}

CATEGORY_BY_TYPE = {
    notification_type: category
    for category, notification_types in TYPES_BY_CATEGORY.items()
    for notification_type in notification_types
}
