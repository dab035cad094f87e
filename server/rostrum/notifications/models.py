from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Uuid, func, text
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Model, Record


class NotificationKind(StrEnum):
    NEW_APPLICANT = "new_applicant"
    APPLICATION_APPROVED = "application_approved"
    APPLICATION_REJECTED = "application_rejected"
    ROLE_CHANGED = "role_changed"
    STANDING_CHANGED = "standing_changed"
    MENTION = "mention"
    REPLY = "reply"
    DIRECT_MESSAGE = "direct_message"
    CALL = "call"
    FRIEND_REQUEST = "friend_request"
    FRIEND_ACCEPTED = "friend_accepted"
    POST_COMMENT = "post_comment"
    THREAD_REPLY = "thread_reply"
    STATE_ANNOUNCEMENT = "state_announcement"
    STATE_EVENT = "state_event"
    CONVENTION_PUBLISHED = "convention_published"
    CHAPTER_NEWS = "chapter_news"
    CHAPTER_EVENT = "chapter_event"
    EVENT_CHANGED = "event_changed"
    EVENT_CANCELLED = "event_cancelled"
    TICKET_PAID = "ticket_paid"
    TICKET_REFUNDED = "ticket_refunded"
    REPORT_OUTCOME = "report_outcome"
    SUPPORT_REPLY = "support_reply"
    NEW_REPORT = "new_report"
    NEW_SUPPORT_TICKET = "new_support_ticket"


class NotificationCategory(StrEnum):
    """One toggle in the member's settings."""

    MESSAGES = "messages"
    SOCIAL = "social"
    MEMBERSHIP = "membership"
    STATE = "state"
    CHAPTER = "chapter"
    SIGN_UPS = "sign_ups"
    OUTCOMES = "outcomes"
    LEADERSHIP = "leadership"


IS_DIRECT_MESSAGE = text("type = 'direct_message'")


class Notification(Record):
    """An inbox row. The app builds its text from `type`, the actor's name and `subject`."""

    __tablename__ = "notification"
    __table_args__ = (
        Index(None, "profile_id", "created_at", "id"),
        Index(None, "profile_id", "channel_id", postgresql_where=text("NOT read")),
        Index(None, "profile_id", "ref_id", unique=True, postgresql_where=IS_DIRECT_MESSAGE),
        Index(None, "created_at"),
        # Partial, so that a notification to a whole chapter does not write to them.
        Index(None, "channel_id", postgresql_where=text("channel_id IS NOT NULL")),
        Index(None, "source_id", postgresql_where=text("source_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    # Null in a broadcast, which is for the members approved by `created_at`, except `excluded_ids`.
    profile_id: Mapped[UUID | None] = mapped_column(ForeignKey("profile.id", ondelete="CASCADE"))
    excluded_ids: Mapped[list[UUID] | None] = mapped_column(
        ARRAY(Uuid), deferred=True, deferred_raiseload=True
    )
    type: Mapped[NotificationKind]
    # The id of what the notification opens; its table depends on `type`.
    ref_id: Mapped[UUID] = mapped_column(index=True)
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), index=True
    )
    subject: Mapped[str]
    # The conversation of a message or call.
    channel_id: Mapped[UUID | None] = mapped_column(ForeignKey("channel.id", ondelete="CASCADE"))
    # The message, comment or reply that `subject` quotes.
    source_id: Mapped[UUID | None]
    # How many direct messages share this row.
    item_count: Mapped[int] = mapped_column(server_default="1")
    read: Mapped[bool] = mapped_column(default=False)


class BroadcastReceipt(Model):
    """Records that a member has read a broadcast."""

    __tablename__ = "broadcast_receipt"

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True
    )
    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notification.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class DisabledCategory(Model):
    """A toggle that a member turned off."""

    __tablename__ = "disabled_notification_category"

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)


class PushToken(Model):
    """A device's push address. It belongs to a session, so signing out removes it."""

    __tablename__ = "push_token"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_session.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[str]
