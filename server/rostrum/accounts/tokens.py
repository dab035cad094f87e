"""Signed session tokens. A token only names a session row, which decides whether it is valid."""

from dataclasses import dataclass
from uuid import UUID

import jwt

from rostrum.config import Settings
from rostrum.errors import UnauthorizedError

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    profile_id: UUID


def encode_token(settings: Settings, claims: TokenClaims) -> str:
    payload = {"sid": str(claims.session_id), "sub": str(claims.profile_id)}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, settings.secret_key.get_secret_value(), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("unauthorized", "The session token is invalid") from error
    return TokenClaims(session_id=UUID(payload["sid"]), profile_id=UUID(payload["sub"]))
