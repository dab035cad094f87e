"""Single-use links and codes that prove control of an email address."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from rostrum.accounts.models import ChallengePurpose, EmailChallenge
from rostrum.accounts.schemas import CodeProof, LinkProof
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ForbiddenError
from rostrum.rate_limits import RateLimit, count_attempt, reset_attempts

CHALLENGE_LIFETIME = timedelta(minutes=15)
EMAIL_REQUESTS = RateLimit("email request", max_attempts=5, window=CHALLENGE_LIFETIME)
# Counted per address, so requesting a new code gives no further attempts.
CODE_ATTEMPTS = RateLimit("email code", max_attempts=5, window=CHALLENGE_LIFETIME)
# Without it, 480 guesses a day would find a 6-digit code within months. Links stay usable.
DAILY_CODE_ATTEMPTS = RateLimit(
    "daily email code", max_attempts=15, window=timedelta(days=1), error_code="too_many_codes"
)


@dataclass(frozen=True)
class ChallengeSecrets:
    token: str
    code: str


def hash_secret(context: Context, secret: str) -> str:
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"challenge:{secret}".encode(), "sha256").hex()


def create_challenge(
    context: Context, purpose: ChallengePurpose, email: str, profile_id: UUID | None = None
) -> ChallengeSecrets:
    challenge_secrets = ChallengeSecrets(
        token=secrets.token_urlsafe(32), code=f"{secrets.randbelow(10**6):06d}"
    )
    context.session.add(
        EmailChallenge(
            purpose=purpose,
            email=email,
            profile_id=profile_id,
            token_hash=hash_secret(context, challenge_secrets.token),
            code_hash=hash_secret(context, challenge_secrets.code),
            expires_at=get_current_time() + CHALLENGE_LIFETIME,
        )
    )
    return challenge_secrets


async def get_challenge(
    context: Context, proof: LinkProof | CodeProof, profile_id: UUID | None = None
) -> EmailChallenge:
    """Return the unexpired challenge that `proof` answers, without spending it."""
    statement = select(EmailChallenge).where(
        EmailChallenge.profile_id == profile_id, EmailChallenge.expires_at > get_current_time()
    )
    if isinstance(proof, LinkProof):
        challenge = await context.session.scalar(
            statement.where(EmailChallenge.token_hash == hash_secret(context, proof.token))
        )
        if challenge is None:
            raise ForbiddenError("invalid_link", "The link is unknown, used or expired")
        return challenge

    await count_attempt(context, CODE_ATTEMPTS, proof.email)
    await count_attempt(context, DAILY_CODE_ATTEMPTS, proof.email)
    # Only the newest code is accepted, so that requesting more does not improve a guess.
    challenge = await context.session.scalar(
        statement.where(EmailChallenge.email == proof.email)
        .order_by(EmailChallenge.expires_at.desc())
        .limit(1)
    )
    if challenge is None or challenge.code_hash != hash_secret(context, proof.code):
        raise ForbiddenError("invalid_code", "The code is incorrect, used or expired")
    await reset_attempts(context, CODE_ATTEMPTS, proof.email)
    await reset_attempts(context, DAILY_CODE_ATTEMPTS, proof.email)
    return challenge


async def spend_challenge(context: Context, challenge: EmailChallenge) -> None:
    """Delete every challenge of the address. Of two concurrent calls, the second raises."""
    deleted_ids = await context.session.scalars(
        delete(EmailChallenge)
        .where(EmailChallenge.email == challenge.email)
        .returning(EmailChallenge.id)
    )
    if challenge.id not in deleted_ids.all():
        raise ForbiddenError("invalid_link", "The link was already used")


async def delete_expired_challenges(context: Context) -> None:
    await context.session.execute(
        delete(EmailChallenge).where(EmailChallenge.expires_at <= get_current_time())
    )
