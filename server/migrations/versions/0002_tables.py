"""Create every table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "attempt_counter",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_attempt_counter")),
    )
    op.create_index(
        op.f("ix_attempt_counter_expires_at"), "attempt_counter", ["expires_at"], unique=False
    )
    op.create_table(
        "chapter",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("campus", sa.Text(), nullable=False),
        sa.Column("president_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chapter")),
        sa.UniqueConstraint("president_id", name=op.f("uq_chapter_president_id")),
    )
    op.create_table(
        "federation",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("code_of_conduct", sa.Text(), nullable=False),
        sa.Column("payment_instructions", sa.Text(), nullable=False),
        sa.Column("checklist_dismissed", sa.Boolean(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_federation_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_federation")),
    )
    op.create_table(
        "forum_category",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("normalize_search_text(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forum_category")),
        sa.UniqueConstraint("search_name", name=op.f("uq_forum_category_search_name")),
    )
    op.create_table(
        "queued_email",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_email")),
    )
    op.create_index(
        op.f("ix_queued_email_next_attempt_at"), "queued_email", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_queued_email_recipient"), "queued_email", ["recipient"], unique=False)
    op.create_table(
        "realtime_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_realtime_event")),
    )
    op.create_table(
        "event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "chapter",
                "state",
                "tabling",
                "convention",
                name="eventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("chapter_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("cancelled", sa.Boolean(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("week_index", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_event_ends_after_start")),
        sa.ForeignKeyConstraint(["chapter_id"], ["chapter.id"], name=op.f("fk_event_chapter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event")),
    )
    op.create_index(
        op.f("ix_event_chapter_id_ends_at"), "event", ["chapter_id", "ends_at"], unique=False
    )
    op.create_index(op.f("ix_event_ends_at"), "event", ["ends_at"], unique=False)
    op.create_index(op.f("ix_event_series_id"), "event", ["series_id"], unique=False)
    op.create_index(op.f("ix_event_starts_at_id"), "event", ["starts_at", "id"], unique=False)
    op.create_table(
        "profile",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(collation="C"),
            sa.Computed("normalize_search_text(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_confirmed", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("chapter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "member",
                "chapter_officer",
                "chapter_president",
                "state_officer",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "role_rank",
            sa.Integer(),
            sa.Computed(
                "CASE role WHEN 'state_officer' THEN 0 WHEN 'chapter_president' THEN 1 WHEN 'chapter_officer' THEN 2 ELSE 3 END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "rejected",
                "suspended",
                name="status",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sa.Text(), nullable=True),
        sa.Column(
            "standing",
            sa.Enum("good", "lapsed", "probation", name="standing", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("grad_year", sa.Integer(), nullable=True),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column("banner_id", sa.Uuid(), nullable=True),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["chapter_id"], ["chapter.id"], name=op.f("fk_profile_chapter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile")),
        sa.UniqueConstraint("email", name=op.f("uq_profile_email")),
    )
    op.create_index(op.f("ix_profile_avatar_id"), "profile", ["avatar_id"], unique=False)
    op.create_index(op.f("ix_profile_banner_id"), "profile", ["banner_id"], unique=False)
    op.create_index(
        op.f("ix_profile_chapter_id_status"), "profile", ["chapter_id", "status"], unique=False
    )
    op.create_index(
        "ix_profile_email_trigram",
        "profile",
        ["email"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"email": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_profile_role"), "profile", ["role"], unique=False)
    op.create_index(
        op.f("ix_profile_role_rank_search_name_id"),
        "profile",
        ["role_rank", "search_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_profile_search_name_id"), "profile", ["search_name", "id"], unique=False
    )
    op.create_index(
        "ix_profile_search_name_trigram",
        "profile",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_profile_standing"), "profile", ["standing"], unique=False)
    op.create_index(
        op.f("ix_profile_status_applied_at_id"),
        "profile",
        ["status", "applied_at", "id"],
        unique=False,
    )
    op.create_table(
        "agenda_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_agenda_item_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_agenda_item_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agenda_item")),
    )
    op.create_index(op.f("ix_agenda_item_event_id"), "agenda_item", ["event_id"], unique=False)
    op.create_table(
        "audit_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["profile.id"], name=op.f("fk_audit_entry_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"],
            ["profile.id"],
            name=op.f("fk_audit_entry_subject_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entry")),
    )
    op.create_index(
        op.f("ix_audit_entry_action_created_at_id"),
        "audit_entry",
        ["action", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_audit_entry_actor_id"), "audit_entry", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entry_created_at_id"), "audit_entry", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_audit_entry_subject_id"), "audit_entry", ["subject_id"], unique=False)
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("password_reset_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_auth_session_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_profile_id"), "auth_session", ["profile_id"], unique=False
    )
    op.create_table(
        "block",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_block_distinct_profiles")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["profile.id"], name=op.f("fk_block_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["profile.id"], name=op.f("fk_block_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_block")),
    )
    op.create_index(op.f("ix_block_blocked_id"), "block", ["blocked_id"], unique=False)
    op.create_table(
        "channel",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "chapter",
                "state_board",
                "statewide",
                "committee",
                "dm",
                "group",
                name="channelkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("chapter_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("public", sa.Boolean(), nullable=False),
        sa.Column("read_only", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("pair_key", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["chapter_id"], ["chapter.id"], name=op.f("fk_channel_chapter_id")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["profile.id"], name=op.f("fk_channel_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channel")),
        sa.UniqueConstraint("chapter_id", "name", name=op.f("uq_channel_chapter_id_name")),
        sa.UniqueConstraint("pair_key", name=op.f("uq_channel_pair_key")),
    )
    op.create_index(op.f("ix_channel_created_by"), "channel", ["created_by"], unique=False)
    op.create_index(op.f("ix_channel_kind"), "channel", ["kind"], unique=False)
    op.create_index(
        "uq_channel_public_name",
        "channel",
        ["name"],
        unique=True,
        postgresql_where=sa.text("public"),
    )
    op.create_table(
        "check_in_staff",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_check_in_staff_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_check_in_staff_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", "profile_id", name=op.f("pk_check_in_staff")),
    )
    op.create_index(
        op.f("ix_check_in_staff_profile_id"), "check_in_staff", ["profile_id"], unique=False
    )
    op.create_table(
        "disabled_notification_category",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "messages",
                "social",
                "membership",
                "state",
                "chapter",
                "sign_ups",
                "outcomes",
                "leadership",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_disabled_notification_category_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "profile_id", "category", name=op.f("pk_disabled_notification_category")
        ),
    )
    op.create_table(
        "email_challenge",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_in",
                "reset_password",
                "confirm_email",
                name="challengepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_email_challenge_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_challenge")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_email_challenge_token_hash")),
    )
    op.create_index(op.f("ix_email_challenge_email"), "email_challenge", ["email"], unique=False)
    op.create_index(
        op.f("ix_email_challenge_profile_id"), "email_challenge", ["profile_id"], unique=False
    )
    op.create_table(
        "forum_thread",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_search_text(title || ' ' || body)", persisted=True),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("pinned", sa.Boolean(), nullable=False),
        sa.Column("locked", sa.Boolean(), nullable=False),
        sa.Column("last_reply_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["profile.id"],
            name=op.f("fk_forum_thread_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["category_id"], ["forum_category.id"], name=op.f("fk_forum_thread_category_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forum_thread")),
    )
    op.create_index(op.f("ix_forum_thread_author_id"), "forum_thread", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_forum_thread_category_id_pinned_last_reply_at_id"),
        "forum_thread",
        ["category_id", "pinned", "last_reply_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_forum_thread_last_reply_at"), "forum_thread", ["last_reply_at"], unique=False
    )
    op.create_index(
        op.f("ix_forum_thread_pinned_last_reply_at_id"),
        "forum_thread",
        ["pinned", "last_reply_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_forum_thread_search_text_trigram",
        "forum_thread",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "forum_visit",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("visited_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_forum_visit_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_forum_visit")),
    )
    op.create_table(
        "friendship",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("pair_key", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="friendshipstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("from_id <> to_id", name=op.f("ck_friendship_distinct_profiles")),
        sa.ForeignKeyConstraint(
            ["from_id"], ["profile.id"], name=op.f("fk_friendship_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_id"], ["profile.id"], name=op.f("fk_friendship_to_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friendship")),
        sa.UniqueConstraint("pair_key", name=op.f("uq_friendship_pair_key")),
    )
    op.create_index(op.f("ix_friendship_from_id"), "friendship", ["from_id"], unique=False)
    op.create_index(op.f("ix_friendship_to_id"), "friendship", ["to_id"], unique=False)
    op.create_table(
        "invitation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("chapter_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("grad_year", sa.Integer(), nullable=True),
        sa.Column(
            "standing",
            sa.Enum("good", "lapsed", "probation", name="standing", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["chapter_id"], ["chapter.id"], name=op.f("fk_invitation_chapter_id")
        ),
        sa.ForeignKeyConstraint(
            ["invited_by"],
            ["profile.id"],
            name=op.f("fk_invitation_invited_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitation")),
        sa.UniqueConstraint("email", name=op.f("uq_invitation_email")),
    )
    op.create_index(
        op.f("ix_invitation_chapter_id_name_id"),
        "invitation",
        ["chapter_id", "name", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_invitation_invited_by"), "invitation", ["invited_by"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("was_attached", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["profile.id"], name=op.f("fk_media_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "meeting_note",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("chapter_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("meeting_date", sa.Date(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["profile.id"],
            name=op.f("fk_meeting_note_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["chapter_id"], ["chapter.id"], name=op.f("fk_meeting_note_chapter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meeting_note")),
    )
    op.create_index(op.f("ix_meeting_note_author_id"), "meeting_note", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_meeting_note_chapter_id_meeting_date_created_at_id"),
        "meeting_note",
        ["chapter_id", "meeting_date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "report_case",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "message",
                "post",
                "comment",
                "thread",
                "reply",
                "profile",
                name="targettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("chapter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "escalated",
                "actioned",
                "dismissed",
                name="reportstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("handled_by", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["chapter_id"], ["chapter.id"], name=op.f("fk_report_case_chapter_id")
        ),
        sa.ForeignKeyConstraint(
            ["handled_by"],
            ["profile.id"],
            name=op.f("fk_report_case_handled_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"],
            ["profile.id"],
            name=op.f("fk_report_case_subject_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_case")),
    )
    op.create_index(
        op.f("ix_report_case_chapter_id_created_at_id"),
        "report_case",
        ["chapter_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_report_case_created_at_id"), "report_case", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_report_case_handled_by"), "report_case", ["handled_by"], unique=False)
    op.create_index(op.f("ix_report_case_subject_id"), "report_case", ["subject_id"], unique=False)
    op.create_index(
        op.f("ix_report_case_target_id"),
        "report_case",
        ["target_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "rsvp",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_rsvp_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profile.id"], name=op.f("fk_rsvp_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "profile_id", name=op.f("pk_rsvp")),
    )
    op.create_index(
        op.f("ix_rsvp_event_id_created_at"), "rsvp", ["event_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_rsvp_profile_id"), "rsvp", ["profile_id"], unique=False)
    op.create_table(
        "support_ticket",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opener_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "answered", "closed", name="supportstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["opener_id"],
            ["profile.id"],
            name=op.f("fk_support_ticket_opener_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_ticket")),
    )
    op.create_index(
        op.f("ix_support_ticket_opener_id_updated_at_id"),
        "support_ticket",
        ["opener_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_ticket_status_updated_at_id"),
        "support_ticket",
        ["status", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "tabling_slot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_volunteers", sa.Integer(), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_tabling_slot_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_tabling_slot_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tabling_slot")),
    )
    op.create_index(op.f("ix_tabling_slot_event_id"), "tabling_slot", ["event_id"], unique=False)
    op.create_table(
        "ticket_type",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("sales_end", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price_cents >= 0", name=op.f("ck_ticket_type_price_not_negative")),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_ticket_type_quantity_positive")),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_ticket_type_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_type")),
    )
    op.create_index(op.f("ix_ticket_type_event_id"), "ticket_type", ["event_id"], unique=False)
    op.create_table(
        "channel_member",
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("muted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channel.id"],
            name=op.f("fk_channel_member_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_channel_member_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("channel_id", "profile_id", name=op.f("pk_channel_member")),
    )
    op.create_index(
        op.f("ix_channel_member_profile_id"), "channel_member", ["profile_id"], unique=False
    )
    op.create_table(
        "custom_emoji",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shortcode", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["profile.id"],
            name=op.f("fk_custom_emoji_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["image_id"], ["media.id"], name=op.f("fk_custom_emoji_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_custom_emoji")),
        sa.UniqueConstraint("shortcode", name=op.f("uq_custom_emoji_shortcode")),
    )
    op.create_index(
        op.f("ix_custom_emoji_created_by"), "custom_emoji", ["created_by"], unique=False
    )
    op.create_index(op.f("ix_custom_emoji_image_id"), "custom_emoji", ["image_id"], unique=False)
    op.create_table(
        "forum_reply",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_search_text(body)", persisted=True),
            nullable=False,
        ),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["profile.id"],
            name=op.f("fk_forum_reply_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["forum_thread.id"],
            name=op.f("fk_forum_reply_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forum_reply")),
    )
    op.create_index(op.f("ix_forum_reply_author_id"), "forum_reply", ["author_id"], unique=False)
    op.create_index(
        "ix_forum_reply_search_text_trigram",
        "forum_reply",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_forum_reply_thread_id_created_at_id"),
        "forum_reply",
        ["thread_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "link_preview",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("host", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["image_id"], ["media.id"], name=op.f("fk_link_preview_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_link_preview")),
    )
    op.create_index(op.f("ix_link_preview_image_id"), "link_preview", ["image_id"], unique=False)
    op.create_index(
        op.f("ix_link_preview_url"), "link_preview", ["url"], unique=False, postgresql_using="hash"
    )
    op.create_table(
        "meeting",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("session_name", sa.Text(), nullable=False),
        sa.Column("started_by", sa.Uuid(), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channel.id"], name=op.f("fk_meeting_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["started_by"], ["profile.id"], name=op.f("fk_meeting_started_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meeting")),
    )
    op.create_index(op.f("ix_meeting_channel_id"), "meeting", ["channel_id"], unique=False)
    op.create_index(op.f("ix_meeting_started_by"), "meeting", ["started_by"], unique=False)
    op.create_index(
        "uq_meeting_live_channel_id",
        "meeting",
        ["channel_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "notification",
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column("excluded_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "new_applicant",
                "application_approved",
                "application_rejected",
                "role_changed",
                "standing_changed",
                "mention",
                "reply",
                "direct_message",
                "call",
                "friend_request",
                "friend_accepted",
                "post_comment",
                "thread_reply",
                "state_announcement",
                "state_event",
                "convention_published",
                "chapter_news",
                "chapter_event",
                "event_changed",
                "event_cancelled",
                "ticket_paid",
                "ticket_refunded",
                "report_outcome",
                "support_reply",
                "new_report",
                "new_support_ticket",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=True),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("item_count", sa.Integer(), server_default="1", nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["profile.id"], name=op.f("fk_notification_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channel.id"],
            name=op.f("fk_notification_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_notification_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_index(op.f("ix_notification_actor_id"), "notification", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notification_channel_id"),
        "notification",
        ["channel_id"],
        unique=False,
        postgresql_where=sa.text("channel_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notification_created_at"), "notification", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notification_profile_id_channel_id"),
        "notification",
        ["profile_id", "channel_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notification_profile_id_created_at_id"),
        "notification",
        ["profile_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_profile_id_ref_id"),
        "notification",
        ["profile_id", "ref_id"],
        unique=True,
        postgresql_where=sa.text("type = 'direct_message'"),
    )
    op.create_index(op.f("ix_notification_ref_id"), "notification", ["ref_id"], unique=False)
    op.create_index(
        op.f("ix_notification_source_id"),
        "notification",
        ["source_id"],
        unique=False,
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.create_table(
        "post",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("chapter", "state", "profile", name="postscope", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("chapter_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(scope = 'chapter') = (chapter_id IS NOT NULL)", name=op.f("ck_post_chapter_scope")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["profile.id"], name=op.f("fk_post_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["chapter_id"], ["chapter.id"], name=op.f("fk_post_chapter_id")),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media.id"], name=op.f("fk_post_image_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post")),
    )
    op.create_index(
        op.f("ix_post_author_id_scope_created_at_id"),
        "post",
        ["author_id", "scope", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_post_chapter_id_created_at_id"),
        "post",
        ["chapter_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_post_image_id"), "post", ["image_id"], unique=False)
    op.create_index(
        op.f("ix_post_scope_created_at_id"), "post", ["scope", "created_at", "id"], unique=False
    )
    op.create_table(
        "push_token",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_session.id"],
            name=op.f("fk_push_token_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_token")),
        sa.UniqueConstraint("session_id", name=op.f("uq_push_token_session_id")),
    )
    op.create_table(
        "registration",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_type_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "refunded",
                "cancelled",
                name="registrationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expired", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum(
                "card",
                "free",
                "cash",
                "check",
                "transfer",
                "other",
                name="paymentmethod",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("charge_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "status = 'cancelled' OR NOT expired", name=op.f("ck_registration_expired_is_cancelled")
        ),
        sa.ForeignKeyConstraint(["event_id"], ["event.id"], name=op.f("fk_registration_event_id")),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_registration_profile_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["ticket_type_id"], ["ticket_type.id"], name=op.f("fk_registration_ticket_type_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registration")),
    )
    op.create_index(
        op.f("ix_registration_charge_started_at"),
        "registration",
        ["charge_started_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_registration_event_id_created_at_id"),
        "registration",
        ["event_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_registration_profile_id"), "registration", ["profile_id"], unique=False
    )
    op.create_index(
        op.f("ix_registration_status_expires_at"),
        "registration",
        ["status", "expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_registration_ticket_type_id_status_expires_at"),
        "registration",
        ["ticket_type_id", "status", "expires_at"],
        unique=False,
    )
    op.create_index(
        "uq_registration_open",
        "registration",
        ["event_id", "profile_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending_payment', 'paid') OR expired"),
    )
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "spam",
                "impersonation",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("copy_title", sa.Text(), nullable=False),
        sa.Column("copy_text", sa.Text(), nullable=False),
        sa.Column("copy_image_id", sa.Uuid(), nullable=True),
        sa.Column("copy_banner_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["case_id"], ["report_case.id"], name=op.f("fk_report_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["copy_banner_id"],
            ["media.id"],
            name=op.f("fk_report_copy_banner_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["copy_image_id"],
            ["media.id"],
            name=op.f("fk_report_copy_image_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["profile.id"], name=op.f("fk_report_reporter_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
        sa.UniqueConstraint("case_id", "reporter_id", name=op.f("uq_report_case_id_reporter_id")),
    )
    op.create_index(op.f("ix_report_copy_banner_id"), "report", ["copy_banner_id"], unique=False)
    op.create_index(op.f("ix_report_copy_image_id"), "report", ["copy_image_id"], unique=False)
    op.create_index(op.f("ix_report_reporter_id"), "report", ["reporter_id"], unique=False)
    op.create_table(
        "resource",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("chapter_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("link_url", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(file_id IS NULL) <> (link_url IS NULL)", name=op.f("ck_resource_file_or_link")
        ),
        sa.ForeignKeyConstraint(
            ["chapter_id"], ["chapter.id"], name=op.f("fk_resource_chapter_id")
        ),
        sa.ForeignKeyConstraint(["file_id"], ["media.id"], name=op.f("fk_resource_file_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resource")),
    )
    op.create_index(
        op.f("ix_resource_chapter_id_created_at_id"),
        "resource",
        ["chapter_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_resource_file_id"), "resource", ["file_id"], unique=False)
    op.create_table(
        "support_reply",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["profile.id"],
            name=op.f("fk_support_reply_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"],
            ["support_ticket.id"],
            name=op.f("fk_support_reply_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_reply")),
    )
    op.create_index(
        op.f("ix_support_reply_author_id"), "support_reply", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_support_reply_ticket_id_created_at_id"),
        "support_reply",
        ["ticket_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "thread_visit",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("visited_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_thread_visit_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["forum_thread.id"],
            name=op.f("fk_thread_visit_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "thread_id", name=op.f("pk_thread_visit")),
    )
    op.create_index(op.f("ix_thread_visit_thread_id"), "thread_visit", ["thread_id"], unique=False)
    op.create_table(
        "volunteer",
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profile.id"], name=op.f("fk_volunteer_profile_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"], ["tabling_slot.id"], name=op.f("fk_volunteer_slot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("slot_id", "profile_id", name=op.f("pk_volunteer")),
    )
    op.create_index(op.f("ix_volunteer_profile_id"), "volunteer", ["profile_id"], unique=False)
    op.create_table(
        "broadcast_receipt",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notification.id"],
            name=op.f("fk_broadcast_receipt_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_broadcast_receipt_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "notification_id", name=op.f("pk_broadcast_receipt")),
    )
    op.create_index(
        op.f("ix_broadcast_receipt_notification_id"),
        "broadcast_receipt",
        ["notification_id"],
        unique=False,
    )
    op.create_table(
        "comment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["profile.id"], name=op.f("fk_comment_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["post.id"], name=op.f("fk_comment_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comment")),
    )
    op.create_index(op.f("ix_comment_author_id"), "comment", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comment_post_id_created_at_id"),
        "comment",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "meeting_participant",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("join_revision", sa.Integer(), nullable=False),
        sa.Column("microphone_on", sa.Boolean(), nullable=False),
        sa.Column("camera_on", sa.Boolean(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meeting.id"],
            name=op.f("fk_meeting_participant_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profile.id"],
            name=op.f("fk_meeting_participant_profile_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_session.id"],
            name=op.f("fk_meeting_participant_session_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meeting_participant")),
        sa.UniqueConstraint("profile_id", name=op.f("uq_meeting_participant_profile_id")),
    )
    op.create_index(
        op.f("ix_meeting_participant_meeting_id"),
        "meeting_participant",
        ["meeting_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_meeting_participant_session_id"),
        "meeting_participant",
        ["session_id"],
        unique=False,
    )
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('simple', regexp_replace(normalize_search_text(text), '<@[0-9a-f-]{36}>|[!-/:-@[-`{-~]', ' ', 'g')) || array_to_tsvector(array_remove(string_to_array(regexp_replace(text, '<(@[0-9a-f-]{36})>|[^<]+|<', '\\1 ', 'g'), ' '), ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("link_preview_id", sa.Uuid(), nullable=True),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pinned_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channel.id"], name=op.f("fk_message_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media.id"], name=op.f("fk_message_image_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["link_preview_id"], ["link_preview.id"], name=op.f("fk_message_link_preview_id")
        ),
        sa.ForeignKeyConstraint(
            ["reply_to_id"],
            ["message.id"],
            name=op.f("fk_message_reply_to_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["profile.id"], name=op.f("fk_message_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
        sa.UniqueConstraint("channel_id", "sequence", name=op.f("uq_message_channel_id_sequence")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_message_sender_id_client_id")),
    )
    op.create_index(
        "ix_message_image_id",
        "message",
        ["image_id"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_index(
        "ix_message_images",
        "message",
        ["channel_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_index(
        "ix_message_link_preview_id",
        "message",
        ["link_preview_id"],
        unique=False,
        postgresql_where=sa.text("link_preview_id IS NOT NULL"),
    )
    op.create_index(
        "ix_message_pins",
        "message",
        ["channel_id", "pinned_at"],
        unique=False,
        postgresql_where=sa.text("pinned_at IS NOT NULL"),
    )
    op.create_index(
        "ix_message_reply_to_id",
        "message",
        ["reply_to_id"],
        unique=False,
        postgresql_where=sa.text("reply_to_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_message_search_vector"),
        "message",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_message_sent_at"), "message", ["sent_at"], unique=False)
    op.create_table(
        "post_like",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["post.id"], name=op.f("fk_post_like_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profile.id"], name=op.f("fk_post_like_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "profile_id", name=op.f("pk_post_like")),
    )
    op.create_index(op.f("ix_post_like_profile_id"), "post_like", ["profile_id"], unique=False)
    op.create_table(
        "scan",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "result",
            sa.Enum(
                "admitted",
                "already_admitted",
                "unpaid",
                "refunded",
                "suspended",
                "other_convention",
                "unknown",
                name="scanresult",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("undone", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["event.id"], name=op.f("fk_scan_event_id")),
        sa.ForeignKeyConstraint(
            ["registration_id"], ["registration.id"], name=op.f("fk_scan_registration_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["profile.id"], name=op.f("fk_scan_staff_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scan")),
    )
    op.create_index(
        op.f("ix_scan_event_id_result_scanned_at_id"),
        "scan",
        ["event_id", "result", "scanned_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_scan_registration_id"), "scan", ["registration_id"], unique=False)
    op.create_index(op.f("ix_scan_staff_id"), "scan", ["staff_id"], unique=False)
    op.create_index(
        "uq_scan_admission",
        "scan",
        ["registration_id"],
        unique=True,
        postgresql_where=sa.text("result = 'admitted' AND NOT undone"),
    )
    op.create_table(
        "reaction",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("emoji", sa.Text(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["message.id"], name=op.f("fk_reaction_message_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profile.id"], name=op.f("fk_reaction_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("message_id", "emoji", "profile_id", name=op.f("pk_reaction")),
    )
    op.create_index(op.f("ix_reaction_profile_id"), "reaction", ["profile_id"], unique=False)
    # These foreign keys form cycles, so they follow the tables.
    op.create_foreign_key(
        op.f("fk_chapter_president_id"),
        "chapter",
        "profile",
        ["president_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_foreign_key(
        op.f("fk_profile_avatar_id"), "profile", "media", ["avatar_id"], ["id"], ondelete="SET NULL"
    )
    op.create_foreign_key(
        op.f("fk_profile_banner_id"), "profile", "media", ["banner_id"], ["id"], ondelete="SET NULL"
    )
