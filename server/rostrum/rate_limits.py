"""Fixed-window attempt counters, shared by all server processes."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.database import Model
from rostrum.errors import RateLimitError


class AttemptCounter(Model):
    __tablename__ = "attempt_counter"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta
    error_code: str = "rate_limited"

    def hash_key(self, subject: object) -> str:
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()

    def build_error(self) -> RateLimitError:
        message = f"{self.name} allows {self.max_attempts} attempts per {self.window}"
        return RateLimitError(self.error_code, message)


async def count_attempt(context: Context, limit: RateLimit, subject: object) -> None:
    """Count one attempt by `subject`, and raise `RateLimitError` past the limit.

    Commits the transaction, so that a later error cannot roll the count back. Call it before any
    other write.
    """
    now = get_current_time()
    is_expired = AttemptCounter.expires_at <= now
    result = await context.session.execute(
        insert(AttemptCounter)
        .values(key_hash=limit.hash_key(subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=AttemptCounter.expires_at
                ),
            },
        )
        .returning(AttemptCounter.attempt_count)
    )
    await context.session.commit()
    if result.scalar_one() > limit.max_attempts:
        raise limit.build_error()


async def require_remaining_attempt(context: Context, limit: RateLimit, subject: object) -> None:
    """Raise `RateLimitError` if `subject` has reached the limit, without counting an attempt."""
    attempt_count = await context.session.scalar(
        select(AttemptCounter.attempt_count).where(
            AttemptCounter.key_hash == limit.hash_key(subject),
            AttemptCounter.expires_at > get_current_time(),
        )
    )
    if (attempt_count or 0) >= limit.max_attempts:
        raise limit.build_error()


async def reset_attempts(context: Context, limit: RateLimit, subject: object) -> None:
    await context.session.execute(
        delete(AttemptCounter).where(AttemptCounter.key_hash == limit.hash_key(subject))
    )


async def delete_expired_counters(context: Context) -> None:
    await context.session.execute(
        delete(AttemptCounter).where(AttemptCounter.expires_at <= get_current_time())
    )
