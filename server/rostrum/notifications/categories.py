"""The toggle that controls each notification type."""

from rostrum.notifications.models import NotificationCategory, NotificationType

TYPES_BY_CATEGORY = {
    NotificationCategory.MESSAGES: [
        NotificationType.MENTION,
        NotificationType.REPLY,
        NotificationType.DIRECT_MESSAGE,
        NotificationType.CALL,
    ],
    NotificationCategory.SOCIAL: [
        NotificationType.FRIEND_REQUEST,
        NotificationType.FRIEND_ACCEPTED,
        NotificationType.POST_COMMENT,
        NotificationType.THREAD_REPLY,
    ],
    NotificationCategory.MEMBERSHIP: [
        NotificationType.APPLICATION_APPROVED,
        NotificationType.APPLICATION_REJECTED,
        NotificationType.ROLE_CHANGED,
        NotificationType.STANDING_CHANGED,
    ],
    NotificationCategory.STATE: [
        NotificationType.STATE_ANNOUNCEMENT,
        NotificationType.STATE_EVENT,
        NotificationType.CONVENTION_PUBLISHED,
    ],
    NotificationCategory.CHAPTER: [NotificationType.CHAPTER_NEWS, NotificationType.CHAPTER_EVENT],
    NotificationCategory.SIGN_UPS: [
        NotificationType.EVENT_CHANGED,
        NotificationType.EVENT_CANCELLED,
        NotificationType.TICKET_PAID,
        NotificationType.TICKET_REFUNDED,
    ],
    NotificationCategory.OUTCOMES: [
        NotificationType.REPORT_OUTCOME,
        NotificationType.SUPPORT_REPLY,
    ],
    NotificationCategory.LEADERSHIP: [
        NotificationType.NEW_APPLICANT,
        NotificationType.NEW_REPORT,
        NotificationType.NEW_SUPPORT_TICKET,
    ],
}

CATEGORY_BY_TYPE = {
    notification_type: category
    for category, notification_types in TYPES_BY_CATEGORY.items()
    for notification_type in notification_types
}
