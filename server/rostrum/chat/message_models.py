from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.clock import get_current_time
from rostrum.database import Model

# ASCII punctuation. PostgreSQL's parser would read "pizza/drinks" as one file name.
WORD_SEPARATORS = "[!-/:-@[-`{-~]"

# Mentions are left out, so that a search for "face" does not match inside a profile id.
WORD_VECTOR = (
    "to_tsvector('simple', regexp_replace(normalize_search_text(text), "
    f"'<@[0-9a-f-]{{36}}>|{WORD_SEPARATORS}', ' ', 'g'))"
)
# One lexeme `@<profile id>` per mention. No searched word can match it, since "@" is a separator.
MENTION_VECTOR = (
    "array_to_tsvector(array_remove(string_to_array("
    r"regexp_replace(text, '<(@[0-9a-f-]{36})>|[^<]+|<', '\1 ', 'g'), ' '), ''))"
)
SEARCH_VECTOR = f"{WORD_VECTOR} || {MENTION_VECTOR}"


def create_partial_index(name: str, column_name: str, *index_columns: str) -> Index:
    """Index only rows whose `column_name` is set, so that a plain message writes no entry."""
    return Index(name, *index_columns, postgresql_where=text(f"{column_name} IS NOT NULL"))


class Message(Model):
    __tablename__ = "message"
    __table_args__ = (
        UniqueConstraint("channel_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "search_vector", postgresql_using="gin"),
        Index(None, "sent_at"),
        create_partial_index("ix_message_image_id", "image_id", "image_id"),
        create_partial_index("ix_message_link_preview_id", "link_preview_id", "link_preview_id"),
        create_partial_index("ix_message_reply_to_id", "reply_to_id", "reply_to_id"),
        create_partial_index("ix_message_images", "image_id", "channel_id", "sequence"),
        create_partial_index("ix_message_pins", "pinned_at", "channel_id", "pinned_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channel.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("profile.id", ondelete="SET NULL"))
    # Chosen by the sending device, so that a retry finds the original.
    client_id: Mapped[str]
    # Starts at 1 in each channel and has no gaps.
    sequence: Mapped[int] = mapped_column(BigInteger)
    # The channel's revision at this message's latest change.
    revision: Mapped[int] = mapped_column(BigInteger)
    # A mention is written `<@profile id>`.
    text: Mapped[str]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR, persisted=True), deferred=True, deferred_raiseload=True
    )
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    link_preview_id: Mapped[UUID | None] = mapped_column(ForeignKey("link_preview.id"))
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("message.id", ondelete="SET NULL"))
    deleted: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]
    pinned_at: Mapped[datetime | None]


class Reaction(Model):
    __tablename__ = "reaction"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("message.id", ondelete="CASCADE"), primary_key=True
    )
    # A Unicode emoji, or the `:shortcode:` of a custom one.
    emoji: Mapped[str] = mapped_column(primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
