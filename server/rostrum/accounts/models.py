from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Record


class AuthSession(Record):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_session"

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), index=True
    )
    device_name: Mapped[str]
    # Until this time the session may set a password without the current one.
    password_reset_until: Mapped[datetime | None]


class ChallengePurpose(StrEnum):
    SIGN_IN = "sign_in"
    RESET_PASSWORD = "reset_password"
    CONFIRM_EMAIL = "confirm_email"


class EmailChallenge(Record):
    """A single-use link and code sent to an address. Using it deletes the row."""

    __tablename__ = "email_challenge"

    purpose: Mapped[ChallengePurpose]
    email: Mapped[str] = mapped_column(index=True)
    # The account that asked to confirm `email`. Null for a magic link.
    profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), index=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
